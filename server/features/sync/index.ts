import { syncEndpoints } from '@contracts/sync';
import { router } from '../../http/serve';
import type { Feature } from '../../services';
import { isCurrent, positionOf } from './position';
import { readSyncPage } from './readSyncPage';
import { waitForNews } from './wait';

export const syncFeature: Feature = {
  routes(app, services) {
    const serve = router(app, services);
    const { database } = services;

    serve(syncEndpoints.pull, 'business:use', async ({ cursor }, call) => {
      const position = positionOf(cursor, call);
      const epoch = call.caller.epoch!;
      if (cursor && isCurrent(position, call.caller.stamp!)) return { rows: {}, cursor, more: false, epoch };
      return { ...(await database.snapshot((db) => readSyncPage(db, call, position))), epoch };
    });

    serve(syncEndpoints.wait, 'business:use', async ({ cursor }, call) => {
      return { changed: await waitForNews(services, call, positionOf(cursor, call)) };
    });
  },
};
