/** Deleting an account. Each business that the person has been in keeps their name, hours and pay, and loses their email. */
import { eq, sql } from 'drizzle-orm';
import { leaveForGood, requireFreeToLeave } from '@/domain/members/leaving';
import type { Person } from '@/domain/members/joining';
import { later } from '@/domain/records/steps';
import type { Db } from '../../db/database';
import { receipts } from '../../db/tables';
import type { PersonCall } from '../../http/serve';
import { readSteps } from '../../records/runSteps';
import { select, toConditions } from '../../records/select';
import type { Transaction } from '../../records/writer';
import type { Services } from '../../services';
import { overwrite } from '../erasure/overwrite';
import { members } from '../members/tables';
import { signInCodes, users } from './tables';

async function forgetEmail(tx: Transaction, memberId: string, email: string): Promise<void> {
  const mails = await select(tx, 'messages', {
    conditions: toConditions('messages', { recipientId: memberId }),
  });
  await overwrite(tx, 'messages', mails, (sent) =>
    sent.mail ? { ...sent, mail: { ...sent.mail, to: '' } } : sent,
  );
  await tx.run(later('eraseEmail', { memberId, email }));
}

/** Old answers to the admins hold the member's record. Searching them is too slow for a write. */
export async function eraseEmail(
  db: Db,
  { businessId, memberId, email }: Record<'businessId' | 'memberId' | 'email', string>,
): Promise<void> {
  const quoted = JSON.stringify(email);
  await db.execute(sql`update ${receipts} set outcome = replace(outcome::text, ${quoted}, '""')::json
    where business_id = ${businessId} and strpos(outcome::text, ${quoted}) > 0 and strpos(outcome::text, ${memberId}) > 0`);
}

/** Their sessions go with them. */
async function deleteUser(db: Db, { userId, email }: Person): Promise<void> {
  await db.delete(signInCodes).where(eq(signInCodes.email, email));
  await db.delete(receipts).where(eq(receipts.scope, userId));
  await db.delete(users).where(eq(users.id, userId));
}

/** The sign-in goes last, so that after a crash half-way the person is still there to ask again. */
export async function deleteAccount(
  { database, writer }: Services,
  { caller, action, now }: PersonCall,
): Promise<void> {
  const { userId, email, member, business } = caller;
  if (member) await readSteps(database, { business: business!, now }, requireFreeToLeave(member));

  const formerFirst = await database.db
    .select()
    .from(members)
    .where(eq(members.userId, userId))
    .orderBy(members.active);
  for (const { id, businessId, active } of formerFirst) {
    await writer.inBusiness(businessId, { action }, async (tx, context) => {
      await tx.run(leaveForGood(id, context));
      await forgetEmail(tx, id, email);
      // Leaving a team ends the sessions, so the two must commit together.
      if (active) await deleteUser(tx.db, caller);
    });
  }
  if (!formerFirst.some(({ active }) => active)) await deleteUser(database.db, caller);
}
