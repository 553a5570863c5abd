import type { Feature } from '../../services';

export const mediaFeature: Feature = {};
