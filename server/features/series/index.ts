import type { Feature } from '../../services';

export const seriesFeature: Feature = {};
