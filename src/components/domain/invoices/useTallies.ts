import { useNavigation } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { type Tallies, talliesOf } from '@/domain/invoices/tallies';
import { useRecords } from '@/hooks/useRecords';
import { useOnline, useWorkspace } from '@/hooks/useSession';
import { type ClosedTotals, invoiceEndpoints } from '@contracts/invoices';

/** Until the server has answered, the paid and void tallies are not `whole`: they count what this device holds. */
export function useTallies(): { tallies: Tallies; whole: boolean } {
  const { ask, records } = useWorkspace();
  const navigation = useNavigation();
  const online = useOnline();
  const held = useRecords('invoices');
  const [counted, setCounted] = useState<ClosedTotals>();
  const confirmed = useStore(records, ({ tables }) => tables.invoices);
  const lastChange = useMemo(
    () => [...confirmed.values()].reduce((last, { updatedAt }) => (updatedAt > last ? updatedAt : last), ''),
    [confirmed],
  );

  useEffect(() => {
    if (!online || (counted && lastChange <= (counted.upTo ?? ''))) return;
    const outdated = new AbortController();
    const count = (): void =>
      void ask(invoiceEndpoints.closedTotals, {}, { signal: outdated.signal }).then(setCounted, () => {});
    if (navigation.isFocused()) count();
    outdated.signal.addEventListener('abort', navigation.addListener('focus', count));
    return () => outdated.abort();
  }, [ask, navigation, online, counted, lastChange]);

  return { tallies: useMemo(() => talliesOf(held, counted), [held, counted]), whole: Boolean(counted) };
}
