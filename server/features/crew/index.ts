import type { Feature } from '../../services';

export const crewFeature: Feature = {};
