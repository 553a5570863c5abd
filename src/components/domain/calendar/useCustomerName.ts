import { customerName } from '@/domain/customers/names';
import { useShown } from '@/hooks/useShown';
import type { Job } from '@contracts/jobs';

/** It watches the one name, so that a change to one customer does not draw a week of tiles again. */
export const useCustomerName = ({ customerId }: Job): string =>
  useShown(({ tables }) => customerName(tables.customers.get(customerId)));
