import { payrollEndpoints, type PayrollSettings } from '@contracts/payroll';
import { fieldRefusal, refusal } from '@contracts/refusal';
import { operation } from '../records/operation';
import { update } from '../records/steps';

type Approved = Pick<PayrollSettings, 'approvedThrough' | 'pastTerms'>;

/** What new settings leave alone. A reopened period gives up its old terms. */
export function approvedPart(before: Approved | null | undefined): Approved {
  if (!before?.approvedThrough) return { approvedThrough: null, pastTerms: [] };
  const { approvedThrough, pastTerms } = before;
  const ended = pastTerms.filter(({ through }) => through < approvedThrough);
  return { approvedThrough, pastTerms: [...ended, { ...pastTerms[ended.length], through: approvedThrough }] };
}

export const payrollOperations = {
  setPayroll: operation(payrollEndpoints.set, {
    kind: 'businesses',
    permission: 'payroll:manage',
    label: 'Payroll settings changed',
    *run({ weekStartsOn, ...settings }, { business }) {
      const before = business.payroll;
      if (before?.approvedThrough && settings.startsOn !== before.startsOn) {
        throw fieldRefusal(
          'startsOn',
          'A period has been approved, so the first day stays.',
          'period_locked',
        );
      }
      const payroll = { ...settings, ...approvedPart(before) };
      yield* update('businesses', business, { payroll, weekStartsOn });
      return payroll;
    },
  }),

  stopPayroll: operation(payrollEndpoints.stop, {
    kind: 'businesses',
    permission: 'payroll:manage',
    label: 'Payroll turned off',
    *run(_input, { business }) {
      if (business.payroll?.approvedThrough) {
        throw refusal('period_locked', 'A period has been approved, so payroll stays on.');
      }
      yield* update('businesses', business, { payroll: null });
      return null;
    },
  }),
};
