import { WAIT_SECONDS } from '@contracts/sync';
import type { MemberCall } from '../../http/serve';
import type { Services } from '../../services';
import { isCurrent, latestStamp, type Position } from './position';

/**
 * Resolves with whether the business has changed: at once for a change that concerns the caller, and otherwise when
 * the time is up. Waking all ten phones for each clock-in would be most of a server's work.
 */
export function waitForNews(
  { database, changes }: Services,
  { business, actor, reply }: MemberCall,
  position: Position,
): Promise<boolean> {
  let changed = false;
  let timer: ReturnType<typeof setTimeout>;
  let unwatch: () => void;

  return new Promise<boolean>((resolve, reject) => {
    const answer = (): void => resolve(changed);
    timer = setTimeout(answer, WAIT_SECONDS * 1_000);
    reply.raw.once('close', answer);
    // Watching begins before the stamp is read, so that no change falls between the two.
    unwatch = changes.watch(business.id, (audience) => {
      changed = true;
      if (actor.role === 'admin' || audience === 'everyone' || audience.includes(actor.id)) answer();
    });
    latestStamp(database.db, business.id).then(
      (stamp) => isCurrent(position, stamp) || resolve(true),
      reject,
    );
  }).finally(() => {
    clearTimeout(timer);
    unwatch();
  });
}
