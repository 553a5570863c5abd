import { monthOf } from '@/domain/calendar/days';
import { archiveName } from '@/domain/exports/archive';
import { exportInvoices, markExported } from '@/domain/exports/invoices';
import type { Occasion } from '@/domain/records/operation';
import { update } from '@/domain/records/steps';
import { exportEndpoints, monthEndEndpoint, REPORT_NAMES, reportEndpoints } from '@contracts/reports';
import { csvAnswer } from '../../http/csvAnswer';
import { router } from '../../http/serve';
import { readSteps } from '../../records/runSteps';
import type { Scope } from '../../records/storage';
import type { Feature } from '../../services';
import { streamArchive } from './archive';
import { readMonthEnd } from './monthEnd';
import { readReport, readSpreadsheet } from './read';
import { needHolder, ticketFor } from './tickets';

export const reportsFeature: Feature = {
  routes(app, services) {
    const serve = router(app, services);
    const { database, writer, secret } = services;

    const atOneMoment = <T>({ business }: Occasion, read: (scope: Scope) => Promise<T>): Promise<T> =>
      database.snapshot((db) => read({ db, businessId: business.id }));

    for (const report of REPORT_NAMES) {
      serve(reportEndpoints[report], 'reports:read', (range, call) =>
        atOneMoment(call, (scope) => readReport(scope, report, range, call.business)),
      );
    }

    serve(monthEndEndpoint, 'reports:read', ({ day }, call) =>
      atOneMoment(call, (scope) => readMonthEnd(scope, monthOf(day).to, call)),
    );

    serve(exportEndpoints.spreadsheet, 'reports:read', ({ of, ...range }, call) =>
      atOneMoment(call, (scope) => readSpreadsheet(scope, of, range, call.business)),
    );

    serve(exportEndpoints.csv, 'reports:read', async ({ of, ...range }, call) => {
      const file = await atOneMoment(call, (scope) => readSpreadsheet(scope, of, range, call.business));
      return csvAnswer(call.reply, file);
    });

    serve(exportEndpoints.settings, 'business:manage', (settings, call) =>
      writer.asMember(call, async (tx, { business }) => {
        const exporting = { ...business.exporting, ...settings };
        await tx.run(update('businesses', business, { exporting }));
        return { exporting };
      }),
    );

    serve(exportEndpoints.invoices, 'reports:read', (input, call) =>
      readSteps(database, call, exportInvoices(input, call)),
    );

    serve(exportEndpoints.markExported, 'invoices:manage', ({ invoiceIds }, call) =>
      writer.asMember(call, async (tx, context) => ({
        marked: await tx.run(markExported(invoiceIds, context)),
      })),
    );

    serve(exportEndpoints.archiveLink, 'business:manage', (_input, call) => ({
      path: `/public/archive?ticket=${ticketFor(secret, call)}`,
      name: archiveName(call),
    }));

    serve(exportEndpoints.archive, 'anyone', async ({ ticket }, call) => {
      const viewer = await needHolder(services, ticket);
      call.reply
        .type('application/zip')
        .header('Content-Disposition', `attachment; filename="${archiveName(viewer)}"`);
      return streamArchive(services, viewer);
    });
  },
};
