import { eq } from 'drizzle-orm';
import type { Member } from '@contracts/members';
import type { Versions, WriteScope } from '../../records/storage';
import { sessions } from '../accounts/tables';

export async function endSessionsOnRemoval({ db }: WriteScope, versions: Versions<Member>[]): Promise<void> {
  for (const { before, after } of versions) {
    if (before?.userId && before.active && !after?.active) {
      await db.delete(sessions).where(eq(sessions.userId, before.userId));
    }
  }
}
