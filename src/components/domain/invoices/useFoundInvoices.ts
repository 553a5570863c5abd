import { useCallback, useEffect, useState } from 'react';
import { invoiceRules } from '@/domain/invoices/kind';
import { isClosed } from '@/domain/invoices/status';
import { fold } from '@/domain/text/search';
import { useList } from '@/hooks/useFetched';
import { useTable } from '@/hooks/useRecords';
import { useSearch } from '@/hooks/useSearch';
import type { Invoice, StatusFilter } from '@contracts/invoices';
import { LIMITS } from '@contracts/limits';

const TYPING_PAUSE_MS = 350;

/** What the device holds is searched at each key, and the server's older invoices once the typing pauses. */
export function useFoundInvoices(
  status: StatusFilter | undefined,
  typed: string,
): ReturnType<typeof useList<'invoices'>> {
  const [q, setQ] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(setQ, TYPING_PAUSE_MS, typed.trim().slice(0, LIMITS.nameLength) || undefined);
    return () => clearTimeout(timer);
  }, [typed]);

  const list = useList('invoices', { status, q }, { paged: true });
  const customers = useTable('customers');
  const textOf = useCallback(
    (invoice: Invoice) =>
      `${invoiceRules.searchText!(invoice)} ${fold(customers.get(invoice.customerId)?.name ?? '')}`,
    [customers],
  );
  const records = useSearch(list.records, textOf, typed);

  // Every open invoice is on the device, so those lists are whole even offline.
  const complete = list.state === 'offline' && status && !isClosed(status);
  return { ...list, records, state: complete ? 'ready' : list.state };
}
