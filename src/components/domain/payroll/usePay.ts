import { useMemo } from 'react';
import type { Loading } from '@/components/ui';
import { lateFor, payRule } from '@/domain/payroll/lines';
import { type Payroll, payrollOf } from '@/domain/payroll/periods';
import { useList } from '@/hooks/useFetched';
import { useByContent, useRecords } from '@/hooks/useRecords';
import { useBusiness } from '@/hooks/useSession';
import type { MemberPay, PayPeriod } from '@contracts/payroll';
import type { TimeEntry } from '@contracts/time';

export function usePayroll(): Payroll | undefined {
  const business = useBusiness();
  return useMemo(() => payrollOf(business), [business]);
}

export interface Pay extends Loading {
  /** None while payroll is off. */
  members: MemberPay[];
  /** The period's own, newest first. */
  entries: TimeEntry[];
}

/** A period's lines, for everyone or for one member, worked out from what the device holds or can fetch. */
export function usePay(literalPeriod: PayPeriod, memberId?: string): Pay {
  const payroll = usePayroll();
  const period = useByContent(literalPeriod);
  const { from, to } = period;
  const late = useRecords('timeEntries', { ...lateFor(period), memberId });
  const rule = useMemo(() => payroll && payRule(payroll, period, late), [payroll, period, late]);

  const reach = { from, to, ...rule?.reach, memberId };
  const worked = useList('timeEntries', reach);
  const payslips = useList('payslips', reach);
  const { state, retry } = rule && worked.state === 'ready' ? payslips : worked;
  const members = useMemo(() => {
    // An adjustment is a difference, so it waits for both sides: with one missing it could even be negative.
    const unsure = payroll && period.status === 'next' && state !== 'ready';
    const known = unsure ? payRule(payroll, { ...period, status: 'later' }, []) : rule;
    return known?.pay(worked.records, payslips.records) ?? [];
  }, [payroll, period, rule, state, worked.records, payslips.records]);
  return {
    members,
    entries: useMemo(() => worked.records.filter(({ day }) => day >= from), [worked.records, from]),
    state,
    retry,
  };
}
