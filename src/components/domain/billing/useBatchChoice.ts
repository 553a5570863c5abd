import { useMemo, useState } from 'react';
import { CASH_TO_RECORD } from '@/domain/billing/attention';
import { isHeldBy } from '@/domain/billing/cash';
import { isReady } from '@/domain/billing/proposals';
import { customerName } from '@/domain/customers/names';
import { groupBy, toggled } from '@/domain/lists';
import { fold } from '@/domain/text/search';
import { useRecords, useTable } from '@/hooks/useRecords';
import type { CashReport, Order, Proposal } from '@contracts/billing';

export interface Reviewed extends Proposal {
  /** Its first visit's. */
  id: string;
  cash: CashReport[];
}

export interface CustomerBatch {
  id: string;
  name: string;
  folded: string;
  email?: string | null;
  invoices: Reviewed[];
}

export interface BatchChoice {
  /** By name, which is the order in which they are numbered. */
  customers: CustomerBatch[];
  chosen: Reviewed[];
  isChosen(invoice: Reviewed): boolean;
  choose(invoices: Reviewed[], on: boolean): void;
  /** It would stay a draft, for the money that was reported with it. */
  isHeld(invoice: Reviewed): boolean;
  confirmCash(invoices: Reviewed[], on: boolean): void;
  orders(): Order[];
}

/** Which of the proposed invoices to make: at first all that are ready, with no reported money confirmed. */
export function useBatchChoice(proposals: Proposal[] | undefined): BatchChoice {
  const table = useTable('customers');
  const reports = useRecords('cashReports', CASH_TO_RECORD);
  const [leftOut, setLeftOut] = useState(new Set<string>());
  const [confirmed, setConfirmed] = useState(new Set<string>());

  const customers = useMemo(() => {
    const cashAt = groupBy(reports, ({ jobId }) => jobId);
    const reviewed = (proposals ?? []).map((proposal) => ({
      ...proposal,
      id: proposal.lines[0].jobId,
      cash: proposal.lines.flatMap(({ jobId }) => cashAt.get(jobId) ?? []),
    }));
    return [...groupBy(reviewed, ({ customerId }) => customerId)]
      .map(([id, invoices]) => {
        const name = customerName(table.get(id));
        return { id, name, folded: fold(name), email: table.get(id)?.email, invoices };
      })
      .sort((a, b) => (a.folded < b.folded ? -1 : 1));
  }, [proposals, reports, table]);

  const isChosen = (invoice: Reviewed): boolean => isReady(invoice) && !leftOut.has(invoice.id);
  const confirmedOn = ({ cash }: Reviewed): string[] =>
    cash.map(({ id }) => id).filter((id) => confirmed.has(id));
  const chosen = customers.flatMap(({ invoices }) => invoices.filter(isChosen));
  return {
    customers,
    chosen,
    isChosen,
    choose: (invoices, on) => setLeftOut((ids) => toggled(ids, invoices, !on)),
    isHeld: (invoice) => isHeldBy(invoice.cash, confirmedOn(invoice), invoice),
    confirmCash: (invoices, on) =>
      setConfirmed((ids) =>
        toggled(
          ids,
          invoices.flatMap(({ cash }) => cash),
          on,
        ),
      ),
    orders: () =>
      chosen.map((invoice) => ({
        jobIds: invoice.lines.map(({ jobId }) => jobId),
        totalMinor: invoice.totalMinor,
        cashReportIds: confirmedOn(invoice),
      })),
  };
}
