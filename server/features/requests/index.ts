import type { Feature } from '../../services';

export const requestsFeature: Feature = {};
