/** The routes that follow from declarations: two reads for each kind, and one write for each operation. */
import { OPERATIONS } from '@/domain/operations';
import { type Operation, perform } from '@/domain/records/operation';
import { KIND_NAMES } from '@contracts/kinds';
import { listEndpoint, recordEndpoint } from '@contracts/lists';
import { router } from '../../http/serve';
import { needVisible } from '../../records/visible';
import type { Feature } from '../../services';
import { readPage } from './readPage';

export const recordsFeature: Feature = {
  routes(app, services) {
    const serve = router(app, services);
    const { database, writer } = services;

    for (const kind of KIND_NAMES) {
      serve(listEndpoint(kind), 'business:use', (query, call) => readPage(database.db, call, kind, query));
      serve(recordEndpoint(kind), 'business:use', ({ id }, call) => needVisible(database.db, call, kind, id));
    }

    for (const operation of Object.values<Operation>(OPERATIONS)) {
      serve(operation.endpoint, operation.permission, (input, call) =>
        writer.asMember(call, (tx, context) => tx.run(perform(operation, input, context))),
      );
    }
  },
};
