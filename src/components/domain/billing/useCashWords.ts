import { useTable } from '@/hooks/useRecords';
import { useBusiness, useFormat } from '@/hooks/useSession';
import type { CashReport } from '@contracts/billing';
import { paymentKinds } from '../payments/paymentWords';

/** "$80.00 cash", over who reported it and when. */
export function useCashWords(): (report: CashReport) => { title: string; detail: string } {
  const { money, shortDate } = useFormat();
  const kinds = paymentKinds(useBusiness().country);
  const members = useTable('members');
  return ({ amountMinor, kind, memberId, receivedOn, note }) => ({
    title: `${money(amountMinor)} ${kinds[kind].toLowerCase()}`,
    detail: [members.get(memberId)?.name, shortDate(receivedOn), note].filter(Boolean).join(' · '),
  });
}
