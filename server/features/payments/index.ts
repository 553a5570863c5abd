import type { Feature } from '../../services';

export const paymentsFeature: Feature = {};
