import { syncEndpoints, WAIT_SECONDS } from '@contracts/sync';
import { router } from '../../http/serve';
import type { Feature } from '../../services';
import { isCurrent, latestStamp, positionOf } from './position';
import { readSyncPage } from './readSyncPage';

export const syncFeature: Feature = {
  routes(app, services) {
    const serve = router(app, services);
    const { database, changes } = services;

    serve(syncEndpoints.pull, 'business:use', async ({ cursor }, call) => {
      const position = positionOf(cursor, call);
      const epoch = call.caller.epoch!;
      if (cursor && isCurrent(position, call.caller.stamp!)) return { rows: {}, cursor, more: false, epoch };
      return { ...(await database.snapshot((db) => readSyncPage(db, call, position))), epoch };
    });

    serve(syncEndpoints.wait, 'business:use', async ({ cursor }, call) => {
      const position = positionOf(cursor, call);
      const waited = new AbortController();
      const timer = setTimeout(() => waited.abort(), WAIT_SECONDS * 1_000);
      call.reply.raw.once('close', () => {
        clearTimeout(timer);
        waited.abort();
      });
      // Listening begins before the stamp is read, so that no change falls between the two.
      const change = changes.next(call.business.id, waited.signal);
      return {
        changed: !isCurrent(position, await latestStamp(database.db, call.business.id)) || (await change),
      };
    });
  },
};
