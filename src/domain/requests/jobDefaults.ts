import type { Customer } from '@contracts/customers';
import type { Job } from '@contracts/jobs';
import type { BookingRequest } from '@contracts/requests';

/** What a request fills in on its job, until the admin says otherwise. */
export const jobDefaults = (
  { serviceType, address, notes, photoKeys }: BookingRequest,
  customer?: Pick<Customer, 'address'>,
): Pick<Job, 'title' | 'serviceType' | 'address' | 'notes' | 'attachmentKeys'> => ({
  title: serviceType || 'Visit',
  serviceType,
  address: address || (customer?.address ?? ''),
  notes,
  attachmentKeys: photoKeys,
});
