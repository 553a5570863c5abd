import type { Feature } from '../../services';

export const importsFeature: Feature = {};
