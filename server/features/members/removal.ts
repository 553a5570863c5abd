import { eq } from 'drizzle-orm';
import type { Member } from '@contracts/members';
import type { WriteScope } from '../../records/storage';
import { sessions } from '../accounts/tables';

export async function endSessionsOnRemoval(
  { db }: WriteScope,
  before?: Member,
  after?: Member,
): Promise<void> {
  if (before?.userId && before.active && !after?.active) {
    await db.delete(sessions).where(eq(sessions.userId, before.userId));
  }
}
