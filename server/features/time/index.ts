import type { Feature } from '../../services';

export const timeFeature: Feature = {};
