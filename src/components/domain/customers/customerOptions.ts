import type { Option } from '@/components/ui';
import { customerRules } from '@/domain/customers/kind';
import { byName, contactLine } from '@/domain/customers/names';
import type { Customer } from '@contracts/customers';

/** A picker finds a customer by whatever the list of customers does. */
export const customerOptions = (customers: Iterable<Customer>): Option[] =>
  byName(customers).map((customer) => ({
    value: customer.id,
    label: customer.name,
    detail: contactLine(customer),
    // Worked out only once the picker is opened, so that a form does not wait for it.
    get keywords() {
      return customerRules.searchText!(customer);
    },
  }));
