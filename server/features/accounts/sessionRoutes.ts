import { sessionEndpoints } from '@contracts/sessions';
import type { Db } from '../../db/database';
import type { PersonCall, Serve } from '../../http/serve';
import type { Services } from '../../services';
import { endChosenSession, endOtherSessions, listSessions } from './sessions';

export function serveSessions(serve: Serve, { database, writer, changes }: Services): void {
  /** For a member it is a write, which answers every waiting sync. An ended device then asks again, and is refused. */
  async function ending(call: PersonCall, end: (db: Db) => Promise<null>): Promise<null> {
    const { business } = call.caller;
    if (!business) return end(database.db);
    await writer.inBusiness(business.id, call, ({ db }) => end(db));
    changes.announce(business.id);
    return null;
  }

  serve(sessionEndpoints.list, 'person', async (_input, { caller, now }) => ({
    items: await listSessions(database.db, caller, now),
    next: null,
  }));
  serve(sessionEndpoints.end, 'person', ({ id }, call) =>
    ending(call, (db) => endChosenSession(db, call.caller, id)),
  );
  serve(sessionEndpoints.endOthers, 'person', (_input, call) =>
    ending(call, (db) => endOtherSessions(db, call.caller)),
  );
}
