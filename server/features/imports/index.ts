import { update } from '@/domain/records/steps';
import { fileImportEndpoints, type Import, IMPORT_SUBJECTS, importEndpoints } from '@contracts/imports';
import { mediaEndpoints } from '@contracts/media';
import { routeOptions, router } from '../../http/serve';
import { earlierAnswer } from '../../records/receipts';
import { needVisible } from '../../records/visible';
import type { Feature } from '../../services';
import { acceptFiles } from '../media/receive';
import { undoImport } from './batches';
import { takeFile } from './takeFile';
import { inImportTurn } from './turns';

export const importsFeature: Feature = {
  async routes(app, services) {
    const { database, writer } = services;
    const serve = router(app, services);
    await acceptFiles(app);

    for (const subject of IMPORT_SUBJECTS) {
      const endpoint = fileImportEndpoints[subject];
      const route = routeOptions({ ...endpoint, input: mediaEndpoints.upload.input }, 'imports:run');
      app.route({
        ...route,
        schema: { ...route.schema, querystring: endpoint.input, consumes: ['multipart/form-data'] },
        handler: (request) => takeFile(services, subject, request),
      });
    }

    serve(importEndpoints.undo, 'imports:run', ({ id }, call) =>
      inImportTurn(database, { businessId: call.business.id }, async (scope) => {
        const earlier = await earlierAnswer<Import>(scope, call.receipt);
        if (earlier) return earlier;
        const record = await needVisible(scope.db, call, 'imports', id);
        const spared = await undoImport(writer, { ...call, receipt: undefined }, scope, record);
        return writer.asMember(call, (tx) => tx.run(update('imports', record, { status: 'undone', spared })));
      }),
    );
  },
};
