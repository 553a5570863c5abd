import type { Feature } from '../../services';

export const billingFeature: Feature = {};
