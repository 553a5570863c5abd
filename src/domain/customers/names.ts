import type { Customer } from '@contracts/customers';

/** Jobs and invoices outlive their customer. */
export const customerName = (customer: Pick<Customer, 'name'> | undefined): string =>
  customer?.name ?? 'Deleted customer';
