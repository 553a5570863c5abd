import type { Feature } from '../../services';

export const jobsFeature: Feature = {};
