import type { KindRules } from '../records/kindRules';

export const paymentRules: KindRules<'payments'> = {
  workingSet: ({ since }) => [{ needsRefund: true }, { updatedAt: { gte: since } }],
};
