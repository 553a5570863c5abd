/** What a customer is billed on: their own terms, or else the business's. */
import type { Business } from '@contracts/business';
import type { Customer } from '@contracts/customers';
import type { Day } from '@contracts/stored';
import { addDays, dayOf } from '../calendar/days';
import type { Occasion } from '../records/operation';

export const isMonthly = (customer: Customer | undefined): boolean =>
  customer?.billing?.invoicePer === 'month';

export const taxRateFor = (customer: Customer | undefined, business: Business): number =>
  customer?.billing?.taxRate ?? business.defaultTaxRate!;

export const termsDaysFor = (customer: Customer | undefined, business: Business): number =>
  customer?.billing?.termsDays ?? business.paymentTermsDays!;

export const dueDateFor = (customer: Customer | undefined, { business, now }: Occasion): Day =>
  addDays(dayOf(now, business.timeZone), termsDaysFor(customer, business));
