import { type Customer, customerEndpoints } from '@contracts/customers';
import type { InputOf } from '@contracts/endpoint';
import { refusal } from '@contracts/refusal';
import { openInvoicesOf } from '../invoices/status';
import { keepFirstPlace } from '../places/firstPlace';
import { type Context, operation } from '../records/operation';
import { refuseConflict } from '../records/patch';
import { exists, find, insert, later, need, notFound, remove, type Steps, update } from '../records/steps';
import { phoneKeyOf } from './matching';
import { customerNow } from './merged';
import { newCustomer } from './newCustomer';

export function* addCustomer(
  { id, ...fields }: InputOf<typeof customerEndpoints.create>,
  { business, newId }: Context,
): Steps<Customer> {
  const customer = yield* insert('customers', id ?? newId(), newCustomer(fields, business.country));
  if (customer.address) yield* keepFirstPlace(customer);
  return customer;
}

export const customerOperations = {
  createCustomer: operation(customerEndpoints.create, {
    kind: 'customers',
    permission: 'customers:manage',
    label: 'New customer',
    run: addCustomer,
  }),

  updateCustomer: operation(customerEndpoints.update, {
    kind: 'customers',
    permission: 'customers:manage',
    label: 'Customer changed',
    *run({ id, was, ...fields }, context) {
      const before = yield* customerNow(id);
      if (!before) throw notFound('customers');
      refuseConflict('customers', before, { was, ...fields }, context);
      const phoneKey =
        fields.phone === undefined ? undefined : phoneKeyOf(fields.phone, context.business.country);
      const customer = yield* update('customers', before, { ...fields, phoneKey });
      if (customer.address !== before.address) yield* keepFirstPlace(customer);
      return customer;
    },
  }),

  deleteCustomer: operation(customerEndpoints.remove, {
    kind: 'customers',
    permission: 'customers:manage',
    label: 'Customer deleted',
    *run({ id }) {
      const customer = yield* need('customers', id);
      if (yield* exists('invoices', openInvoicesOf(id))) {
        throw refusal(
          'unpaid_invoices',
          `${customer.name} has unpaid invoices. Mark them paid or void them first.`,
        );
      }
      for (const place of yield* find('places', { customerId: id })) yield* remove('places', place);
      if (yield* exists('series', { customerId: id })) yield* later('keepSeriesAhead', {});
      return yield* remove('customers', customer);
    },
  }),
};
