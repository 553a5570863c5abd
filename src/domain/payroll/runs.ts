/** Periods are approved in order and reopened in reverse, so the locked days are always one unbroken run. */
import equal from 'fast-deep-equal';
import type { InputOf } from '@contracts/endpoint';
import type { payrollEndpoints, PayrollSettings, PayRun } from '@contracts/payroll';
import { refusal } from '@contracts/refusal';
import type { Day } from '@contracts/stored';
import { addDays, dayOf } from '../calendar/days';
import type { MemberContext } from '../records/operation';
import { find, insert, insertMany, need, removeMany, type Steps, update } from '../records/steps';
import { formatFor } from '../text/format';
import { payTotalsOf, readPay } from './lines';
import { firstOpenDay, needPayroll, payPeriodOf, type Payroll } from './periods';

/** Notes that today's terms held up to a day. A reopened period has kept its own. */
function termsThrough(payroll: Payroll, through: Day): PayrollSettings['pastTerms'] {
  const { pastTerms, frequency, weekStartsOn, weeklyOvertimeMinutes, dailyOvertimeMinutes, overtimePercent } =
    payroll;
  const terms = { frequency, weekStartsOn, weeklyOvertimeMinutes, dailyOvertimeMinutes, overtimePercent };
  const last = pastTerms.at(-1);
  if (last && last.through >= through) return pastTerms;
  return [...(equal(last?.terms, terms) ? pastTerms.slice(0, -1) : pastTerms), { through, terms }];
}

export function* approvePeriod(
  { from, to, wageMinor: seen }: InputOf<typeof payrollEndpoints.approve>,
  { business, actor, now, newId }: MemberContext,
): Steps<PayRun> {
  const format = formatFor(business);
  const payroll = needPayroll(business);
  const period = payPeriodOf(payroll, firstOpenDay(payroll));
  if (from !== period.from || to !== period.to) {
    throw refusal('wrong_status', `The next period to approve is ${format.dayRange(period)}.`);
  }
  if (to >= dayOf(now, business.timeZone)) throw refusal('wrong_status', 'This period is not over yet.');

  const members = yield* readPay(payroll, period);
  const { wageMinor } = payTotalsOf(members.flatMap(({ lines }) => lines));
  if (seen !== undefined && seen !== wageMinor) {
    throw refusal(
      'conflict',
      `The total has changed to ${format.money(wageMinor)}. Check it, and approve again.`,
    );
  }

  const run = yield* insert('payRuns', newId(), {
    from,
    to,
    wageMinor,
    approvedBy: actor.id,
    reopenedAt: null,
    reopenedBy: null,
    reopenReason: null,
  });
  yield* insertMany(
    'payslips',
    members.map((pay) => ({ ...pay, id: newId(), payRunId: run.id, from, to })),
  );
  yield* update('businesses', business, {
    payroll: { ...business.payroll!, approvedThrough: to, pastTerms: termsThrough(payroll, to) },
  });
  return run;
}

export function* reopenPeriod(
  { id, reason }: InputOf<typeof payrollEndpoints.reopen>,
  { business, actor, now }: MemberContext,
): Steps<PayRun> {
  const run = yield* need('payRuns', id);
  if (run.reopenedAt) throw refusal('wrong_status', 'This period has been reopened already.');
  const { approvedThrough, startsOn } = needPayroll(business);
  if (run.to !== approvedThrough) throw refusal('wrong_status', 'Reopen the later periods first.');

  yield* removeMany('payslips', yield* find('payslips', { to: run.to }));
  yield* update('businesses', business, {
    payroll: { ...business.payroll!, approvedThrough: run.from === startsOn ? null : addDays(run.from, -1) },
  });
  return yield* update('payRuns', run, { reopenedAt: now, reopenedBy: actor.id, reopenReason: reason });
}
