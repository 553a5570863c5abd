import { businessEndpoints } from '@contracts/business';
import { fieldRefusal } from '@contracts/refusal';
import { operation } from '../records/operation';
import { refuseConflict } from '../records/patch';
import { exists, later, type Steps, update } from '../records/steps';
import { checkRegion } from './region';
import { distinctNames, offerServices } from './services';

function* holdsAmounts(): Steps<boolean> {
  return (
    (yield* exists('invoices', {})) ||
    (yield* exists('cashReports', {})) ||
    (yield* exists('wageRates', {})) ||
    (yield* exists('services', { priceMinor: { gt: 0 } })) ||
    (yield* exists('jobs', { priceMinor: { gt: 0 } })) ||
    (yield* exists('timeEntries', { wageRateMinor: { gt: 0 } }))
  );
}

export const businessOperations = {
  updateBusiness: operation(businessEndpoints.update, {
    kind: 'businesses',
    permission: 'business:manage',
    label: 'Settings changed',
    *run({ was, ...fields }, context) {
      const { business } = context;
      refuseConflict('businesses', business, { was, ...fields }, context);
      checkRegion(fields);
      if (fields.currency && fields.currency !== business.currency && (yield* holdsAmounts())) {
        const message = `Prices, wages or invoices are already stored in ${business.currency}, so the currency stays.`;
        throw fieldRefusal('currency', message, 'currency_locked');
      }
      const serviceTypes = fields.serviceTypes && distinctNames(fields.serviceTypes);
      if (serviceTypes) yield* offerServices(serviceTypes, context);
      if (fields.timeZone) yield* later('keepSeriesAhead', {});
      return yield* update('businesses', business, { ...fields, serviceTypes });
    },
  }),
};
