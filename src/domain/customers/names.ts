import type { Customer } from '@contracts/customers';
import { fold } from '../text/search';

/** Jobs and invoices outlive their customer. */
export const customerName = (customer: Pick<Customer, 'name'> | undefined): string =>
  customer?.name ?? 'Deleted customer';

/** What tells two customers of one name apart. */
export const contactLine = ({ address, phone, email }: Customer): string =>
  [address, phone, email].filter(Boolean).join(' · ');

/** Émile stands among the Es, and de Vries among the Ds. Folding once is far quicker on phones than Intl's collator. */
export const byName = (customers: Iterable<Customer>): Customer[] =>
  Array.from(customers, (customer) => ({ customer, key: `${fold(customer.name)}\0${customer.id}` }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ customer }) => customer);
