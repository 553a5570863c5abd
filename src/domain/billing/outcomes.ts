import type { Outcome } from '@contracts/billing';
import type { Invoice } from '@contracts/invoices';
import { isUnpaid } from '../invoices/status';

export type Standing = Outcome['result'] | 'dealt_with';

/** What a batch left for the admin to do, followed as they do it. */
export function standingOf({ result }: Outcome, current: Invoice | undefined): Standing {
  if (!current || (result !== 'held' && result !== 'not_delivered')) return result;
  if (current.status === 'draft') return 'held';
  return isUnpaid(current) && current.undelivered ? 'not_delivered' : 'dealt_with';
}
