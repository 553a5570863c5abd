import type { Feature } from '../../services';

export const invoicesFeature: Feature = {};
