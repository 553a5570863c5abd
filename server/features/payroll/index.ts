import { dayOf } from '@/domain/calendar/days';
import { gustoHours } from '@/domain/payroll/gusto';
import { payTotalsOf, readPay } from '@/domain/payroll/lines';
import { needPayroll, payPeriodOf } from '@/domain/payroll/periods';
import { approvePeriod, reopenPeriod } from '@/domain/payroll/runs';
import type { Occasion } from '@/domain/records/operation';
import { find } from '@/domain/records/steps';
import { type MemberPay, type PayPeriod, payrollEndpoints } from '@contracts/payroll';
import type { Day } from '@contracts/stored';
import { csvAnswer } from '../../http/csvAnswer';
import { router } from '../../http/serve';
import { readSteps } from '../../records/runSteps';
import type { Feature } from '../../services';

export const payrollFeature: Feature = {
  routes(app, services) {
    const serve = router(app, services);
    const { database, writer } = services;

    async function readPeriod(day: Day | undefined, call: Occasion): Promise<[PayPeriod, MemberPay[]]> {
      const payroll = needPayroll(call.business);
      const period = payPeriodOf(payroll, day ?? dayOf(call.now, call.business.timeZone));
      return [period, await readSteps(database, call, readPay(payroll, period))];
    }

    serve(payrollEndpoints.period, 'payroll:manage', async ({ day }, call) => {
      const [period, pay] = await readPeriod(day, call);
      return { ...period, members: pay.map((member) => ({ ...member, ...payTotalsOf(member.lines) })) };
    });

    serve(payrollEndpoints.gusto, 'payroll:manage', async ({ day }, call) => {
      const [period, pay] = await readPeriod(day, call);
      const team = await readSteps(database, call, find('members', {}));
      return csvAnswer(call.reply, gustoHours(period, pay, team, call.business).file);
    });

    serve(payrollEndpoints.approve, 'payroll:manage', (input, call) =>
      writer.asMember(call, (tx, context) => tx.run(approvePeriod(input, context))),
    );

    serve(payrollEndpoints.reopen, 'payroll:manage', (input, call) =>
      writer.asMember(call, (tx, context) => tx.run(reopenPeriod(input, context))),
    );
  },
};
