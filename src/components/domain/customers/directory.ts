/** Customers in order and ready to search, worked out once for all the lists and pickers. */
import { useEffect } from 'react';
import type { Option } from '@/components/ui';
import { customerRules } from '@/domain/customers/kind';
import { byName, contactLine } from '@/domain/customers/names';
import { inChunks } from '@/domain/lists';
import { useTable } from '@/hooks/useRecords';
import { remembered } from '@/utils/remembered';
import type { Customer } from '@contracts/customers';

const PAUSE_MS = 1_000;
const AT_A_TIME = 250;

export const inNameOrder = remembered((table: ReadonlyMap<string, Customer>) => byName(table.values()));

export const searchTextOf = remembered(customerRules.searchText!);

/** A picker finds a customer by whatever the list of customers does. */
const optionOf = remembered((customer: Customer): Option => ({
  value: customer.id,
  label: customer.name,
  detail: contactLine(customer),
  keywords: searchTextOf(customer),
}));

const optionsOf = remembered((customers: Customer[]) => customers.map(optionOf));

export const useCustomerOptions = (): Option[] => optionsOf(inNameOrder(useTable('customers')));

/** Does that work in small steps, before a tap needs it. */
export function DirectoryAhead(): null {
  const customers = useTable('customers');
  useEffect(() => {
    function prepare([chunk, ...rest]: Customer[][]): void {
      chunk?.forEach(optionOf);
      if (chunk) timer = setTimeout(() => prepare(rest));
    }
    let timer = setTimeout(() => prepare(inChunks(inNameOrder(customers), AT_A_TIME)), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [customers]);
  return null;
}
