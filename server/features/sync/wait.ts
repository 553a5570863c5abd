import { WAIT_SECONDS } from '@contracts/sync';
import type { MemberCall } from '../../http/serve';
import type { Services } from '../../services';
import { pauseBeforeWaking } from './pace';
import { isCurrent, latestStamp, type Position } from './position';

let waiting = 0;

/**
 * Resolves with whether the business has changed: at once for a change that concerns the caller, and otherwise when
 * the time is up. Waking all ten phones for each clock-in would be most of a server's work.
 */
export function waitForNews(
  { database, changes }: Services,
  { business, actor, caller, reply }: MemberCall,
  position: Position,
): Promise<boolean> {
  let changed = false;
  let timer: ReturnType<typeof setTimeout>;
  let waking: typeof timer | undefined;
  let unwatch: () => void;
  waiting++;

  return new Promise<boolean>((resolve, reject) => {
    const answer = (): void => resolve(changed);
    timer = setTimeout(answer, WAIT_SECONDS * 1_000);
    reply.raw.once('close', answer);
    function wake(): void {
      changed = true;
      const pause = pauseBeforeWaking(waiting);
      if (pause === 0) answer();
      else waking ??= setTimeout(answer, pause);
    }
    unwatch = changes.watch(business.id, (audience) => {
      changed = true;
      if (actor.role === 'admin' || audience === 'everyone' || audience.includes(actor.id)) wake();
    });
    if (!isCurrent(position, caller.stamp!)) return wake();
    // A change may have fallen between the caller's look-up and the watch.
    if (changes.quietFor(business.id) <= reply.elapsedTime)
      latestStamp(database.db, business.id).then((stamp) => isCurrent(position, stamp) || wake(), reject);
  }).finally(() => {
    waiting--;
    clearTimeout(timer);
    clearTimeout(waking);
    unwatch();
  });
}
