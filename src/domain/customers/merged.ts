/** A change that was made before a merge, offline perhaps, still names the customer who is gone. */
import type { Customer } from '@contracts/customers';
import * as field from '@contracts/fields';
import { find, get, type Steps } from '../records/steps';

/** The customer with this id, or the one that they have been merged into. */
export function* customerNow(id: string): Steps<Customer | undefined> {
  return (yield* get('customers', id)) ?? (yield* find('customers', { mergedIds: { has: id } }))[0];
}

function* withCustomerNow<Values extends object>(values: Values): Steps<Values> {
  const id = 'customerId' in values ? field.id.safeParse(values.customerId).data : undefined;
  const customer = id && (yield* customerNow(id));
  return customer ? { ...values, customerId: customer.id } : values;
}

/** The input with its `customerId`, and the one last seen, brought up to date. */
export function* followMerges(input: { was?: object }): Steps<object> {
  const followed = yield* withCustomerNow(input);
  return input.was ? { ...followed, was: yield* withCustomerNow(input.was) } : followed;
}
