/** The business's `serviceTypes` are its services' names, in the order in which they are offered. */
import type { Business } from '@contracts/business';
import { LIMITS } from '@contracts/limits';
import { fieldRefusal } from '@contracts/refusal';
import { serviceEndpoints } from '@contracts/services';
import { distinctNames } from '../business/services';
import { operation } from '../records/operation';
import { refuseConflict } from '../records/patch';
import { given, insert, need, remove, type Steps, update } from '../records/steps';
import { NO_DEFAULTS } from './defaults';

function* offer(business: Business, serviceTypes: string[]): Steps<void> {
  if (distinctNames(serviceTypes).length < serviceTypes.length) {
    throw fieldRefusal('name', 'You offer a service of that name already.', 'already_exists');
  }
  if (serviceTypes.length > LIMITS.serviceTypes) {
    throw fieldRefusal('name', `You can offer up to ${LIMITS.serviceTypes} services.`);
  }
  yield* update('businesses', business, { serviceTypes });
}

export const serviceOperations = {
  createService: operation(serviceEndpoints.create, {
    kind: 'services',
    permission: 'business:manage',
    label: 'New service',
    *run({ id, ...fields }, { business, newId }) {
      yield* offer(business, [...business.serviceTypes, fields.name]);
      return yield* insert('services', id ?? newId(), { ...NO_DEFAULTS, ...given(fields) });
    },
  }),

  updateService: operation(serviceEndpoints.update, {
    kind: 'services',
    permission: 'business:manage',
    label: 'Service changed',
    *run({ id, was, ...fields }, context) {
      const { business } = context;
      const service = yield* need('services', id);
      refuseConflict('services', service, { was, ...fields }, context);
      const { name = service.name } = fields;
      yield* offer(
        business,
        business.serviceTypes.map((known) => (known === service.name ? name : known)),
      );
      return yield* update('services', service, fields);
    },
  }),

  deleteService: operation(serviceEndpoints.remove, {
    kind: 'services',
    permission: 'business:manage',
    label: 'Service removed',
    *run({ id }, { business }) {
      const service = yield* need('services', id);
      yield* offer(
        business,
        business.serviceTypes.filter((name) => name !== service.name),
      );
      return yield* remove('services', service);
    },
  }),
};
