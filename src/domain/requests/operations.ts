import type { Customer } from '@contracts/customers';
import { refusal } from '@contracts/refusal';
import { type BookingRequest, requestEndpoints, type RequestInput } from '@contracts/requests';
import { matchCustomer } from '../customers/matching';
import { addCustomer } from '../customers/operations';
import { scheduleJob } from '../jobs/operations';
import { type Context, operation } from '../records/operation';
import { given, insert, need, type Steps, update } from '../records/steps';
import { repeatJob } from '../series/create';
import { jobDefaults } from './jobDefaults';

export function* addRequest(
  { id, ...input }: RequestInput,
  { business, newId }: Context,
): Steps<BookingRequest> {
  // Linked at once, so that a known customer's history also holds what is waiting or was declined.
  const customer = yield* matchCustomer(input, business.country);
  return yield* insert('requests', id ?? newId(), {
    email: null,
    phone: null,
    address: '',
    serviceType: '',
    preferredDate: null,
    timeWindow: '',
    notes: '',
    photoKeys: [],
    ...given(input),
    status: 'new',
    declineReason: null,
    jobId: null,
    customerId: customer?.id ?? null,
  });
}

function* needUnanswered(id: string): Steps<BookingRequest> {
  const request = yield* need('requests', id);
  if (request.status !== 'new')
    throw refusal('wrong_status', `This request has already been ${request.status}.`);
  return request;
}

function* customerFor(
  { name, email, phone, address }: BookingRequest,
  { customerId, newCustomerId }: { customerId?: string; newCustomerId?: string },
  context: Context,
): Steps<Customer> {
  if (customerId) return yield* need('customers', customerId, 'customerId');
  // A device's later changes may name the new customer, so no match may take their place.
  const match = newCustomerId ? undefined : yield* matchCustomer({ email, phone }, context.business.country);
  return (
    match ??
    (yield* addCustomer({ id: newCustomerId, name, email, phone, address: address || null }, context))
  );
}

export const requestOperations = {
  createRequest: operation(requestEndpoints.create, {
    kind: 'requests',
    permission: 'requests:manage',
    label: 'New request',
    run: addRequest,
  }),

  acceptRequest: operation(requestEndpoints.accept, {
    kind: 'requests',
    permission: 'requests:manage',
    label: 'Request accepted',
    *run({ id, jobId, customerId, newCustomerId, repeat, ...fields }, context) {
      const asked = yield* needUnanswered(id);
      const address = fields.address ?? asked.address;
      const customer = yield* customerFor({ ...asked, address }, { customerId, newCustomerId }, context);
      const scheduled = yield* scheduleJob(
        {
          ...jobDefaults(asked, customer),
          ...given(fields),
          id: jobId,
          customerId: customer.id,
          requestId: id,
        },
        context,
      );
      const job = repeat ? (yield* repeatJob(scheduled, repeat, context)).job : scheduled;
      const request = yield* update('requests', asked, {
        status: 'accepted',
        jobId: job.id,
        customerId: customer.id,
      });
      return { request, job, customer };
    },
  }),

  declineRequest: operation(requestEndpoints.decline, {
    kind: 'requests',
    permission: 'requests:manage',
    label: 'Request declined',
    *run({ id, reason = null }) {
      return yield* update('requests', yield* needUnanswered(id), {
        status: 'declined',
        declineReason: reason,
      });
    },
  }),

  reopenRequest: operation(requestEndpoints.reopen, {
    kind: 'requests',
    permission: 'requests:manage',
    label: 'Request reopened',
    *run({ id }) {
      const request = yield* need('requests', id);
      if (request.status === 'accepted')
        throw refusal('wrong_status', 'An accepted request cannot be reopened.');
      return yield* update('requests', request, { status: 'new', declineReason: null });
    },
  }),
};
