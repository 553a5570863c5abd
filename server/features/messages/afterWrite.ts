import type { Permission } from '@/domain/access/roles';
import { tellAdmins } from '@/domain/messages/newRequests';
import { hearOfPayments } from '@/domain/messages/receipts';
import { hearOfRequest } from '@/domain/messages/requests';
import { hearOfJobs } from '@/domain/messages/visitChanges';
import type { Written } from '../../records/storage';
import type { Cause, MemberCause, Transaction } from '../../records/writer';
import { noteScheduleChanges } from '../crew/notices';

/** Customers hear of what someone has scheduled: not of an import, a merge, or a series growing by itself. */
const SCHEDULING: Permission[] = ['jobs:manage', 'jobs:work', 'requests:manage'];

/** Runs inside every write that has changed a record. Mail that is off costs no query. */
export async function afterWrite(
  tx: Transaction,
  changes: Written[],
  cause: Cause | MemberCause,
): Promise<void> {
  const { context } = tx;
  if (!context) return;
  const jobs = changes.filter((change) => change.kind === 'jobs');
  const payments = changes.filter((change) => change.kind === 'payments');

  await noteScheduleChanges(tx, jobs, cause);
  if ('permission' in cause && SCHEDULING.includes(cause.permission)) await tx.run(hearOfJobs(jobs, context));
  await tx.run(hearOfPayments(payments, context));
  for (const change of changes) {
    if (change.kind !== 'requests') continue;
    if (!change.before) await tx.run(tellAdmins(change.after!, tx.actor?.id, context));
    await tx.run(hearOfRequest(change, context));
  }
}
