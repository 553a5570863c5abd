import type { Feature } from '../../services';

export const reportsFeature: Feature = {};
