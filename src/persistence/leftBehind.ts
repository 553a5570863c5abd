/** Notes whose unsent changes stay behind when a session ends, so that they can read them without their team. */
import type { Region } from '@/domain/text/format';
import type { Change } from '@/stores/outbox';
import type { Membership } from '@contracts/accounts';
import { type KeyValueStore, shelf } from './keyValue';
import { readOutbox, savedOutbox } from './savedOutbox';
import type { Session } from './savedSession';

interface Author {
  email: string;
  memberName: string;
  business: Region & { id: string; name: string };
}

export interface LeftBehind extends Author {
  changes: Change[];
}

export function noteAuthor(storage: KeyValueStore, email: string, membership: Membership): Promise<void> {
  const { id, name, country, currency, timeZone } = membership.business;
  const author = {
    email,
    memberName: membership.member.name,
    business: { id, name, country, currency, timeZone },
  };
  return shelf<Author>(storage, 'authors').write(membership.member.id, author);
}

/** What this person never sent to the teams that they no longer belong to. */
export async function readLeftBehind(storage: KeyValueStore, session: Session): Promise<LeftBehind[]> {
  const authors = shelf<Author>(storage, 'authors');
  const found: LeftBehind[] = [];
  for (const id of await authors.names()) {
    const author = await authors.read(id).catch(() => undefined);
    if (author?.email !== session.email || id === session.member?.id) continue;
    const { changes } = await readOutbox(savedOutbox(storage, { id, businessId: author.business.id }));
    found.push({ ...author, changes: changes.filter(({ delivered }) => !delivered) });
  }
  return found;
}
