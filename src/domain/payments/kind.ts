import { PAYMENTS_TO_REVIEW } from '../billing/attention';
import type { KindRules } from '../records/kindRules';

export const paymentRules: KindRules<'payments'> = {
  workingSet: ({ since }) => [PAYMENTS_TO_REVIEW, { updatedAt: { gte: since } }],
};
