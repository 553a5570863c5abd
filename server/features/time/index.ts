import { overtimePayroll } from '@/domain/payroll/overtime';
import { timeEndpoints } from '@contracts/time';
import { csvAnswer } from '../../http/csvAnswer';
import { router } from '../../http/serve';
import { readSteps } from '../../records/runSteps';
import type { Feature } from '../../services';
import { flagLongEntries } from './longEntries';
import { readCsv, readTotals, readTotalsWithOvertime } from './timesheets';

export const timeFeature: Feature = {
  routes(app, services) {
    const serve = router(app, services);
    const { database } = services;

    serve(timeEndpoints.timesheets, 'time:manage', async (period, call) => ({
      members: await (overtimePayroll(call.business)
        ? readSteps(database, call, readTotalsWithOvertime(period, call.business))
        : readTotals({ db: database.db, businessId: call.business.id }, period)),
    }));

    serve(timeEndpoints.csv, 'time:manage', async (period, call) => {
      return csvAnswer(call.reply, await readSteps(database, call, readCsv(period, call.business)));
    });
  },

  tasks: (services) => ({ flagLongEntries: () => flagLongEntries(services) }),
  cron: ['0 * * * * flagLongEntries'],
};
