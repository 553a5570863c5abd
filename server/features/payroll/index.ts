import type { Feature } from '../../services';

export const payrollFeature: Feature = {};
