/** Online, the server takes a place's access notes back from a cleaner. Cut off from it, the device does so itself. */
import { sightOf } from '@/domain/access/roles';
import { expiredNotes } from '@/domain/places/crewNotes';
import type { Tables } from '@/domain/records/memory';
import { LIMITS } from '@contracts/limits';
import type { Member } from '@contracts/members';
import type { FetchPage } from './history';
import type { Intake } from './intake';
import type { Parts } from './parts';
import { persistentTask } from './persistentTask';

export function dropExpiredNotes(
  { records, connection, clock, closed, member, business }: Parts,
  intake: Intake,
  fetchPage: FetchPage,
): void {
  const tables = (): Tables => records.getState().tables;
  const actor = (): Member => tables().members.get(member.id)!;

  // A cleaner is never sent a place without notes. If the device's clock was wrong, this brings them back.
  const askAgain = persistentTask(async () => {
    const dropped = [...tables().places.values()].some(({ crewNotes }) => crewNotes === null);
    if (dropped) await fetchPage('places', {}, LIMITS.largestPage);
  }, closed);

  let asked = false;
  // Each try to sync ends by setting this, so offline it runs at least twice a minute.
  const stop = connection.subscribe(({ online, ailing }) => {
    if (!sightOf('places', actor().role)?.atHand) return;
    const reached = online && !ailing;
    if (reached && !asked) void askAgain();
    asked = reached;
    if (reached) return;
    const expired = expiredNotes(tables(), {
      actor: actor(),
      business: tables().businesses.get(business.id)!,
      now: clock(),
    });
    if (expired.length > 0) intake.take({ places: expired.map((place) => ({ ...place, crewNotes: null })) });
  });
  closed.addEventListener('abort', stop);
}
