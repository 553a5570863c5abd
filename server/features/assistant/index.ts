import type { Feature } from '../../services';

export const assistantFeature: Feature = {};
