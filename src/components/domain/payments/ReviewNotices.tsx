import type { ReactNode } from 'react';
import { Button, confirm, Notice } from '@/components/ui';
import { PAYMENTS_TO_REVIEW } from '@/domain/billing/attention';
import { useAction } from '@/hooks/useAction';
import { useRecords } from '@/hooks/useRecords';
import { useFormat, useWorkspace } from '@/hooks/useSession';

const QUESTION = {
  title: 'Mark this payment as dealt with?',
  message: 'It stops asking for your attention. No money moves: refunds and disputes are handled in Stripe.',
  action: 'Mark dealt with',
  harmless: true,
};

/** An invoice's online payments that arrived unasked or are disputed. */
export function ReviewNotices({ invoiceId }: { invoiceId: string }): ReactNode {
  const { money } = useFormat();
  const { change } = useWorkspace();
  const dealWith = useAction(
    async (id: string) => (await confirm(QUESTION)) && change('dealWithPayment', { id }),
  );
  return useRecords('payments', { ...PAYMENTS_TO_REVIEW, invoiceId }).map(
    ({ id, amountMinor, toReview, note }) => (
      <Notice
        key={id}
        tone="red"
        icon="flag"
        title={`A payment of ${money(amountMinor)} ${toReview === 'disputed' ? 'is disputed' : 'needs a refund'}`}
        detail={toReview === 'disputed' ? 'Answer the dispute in Stripe before its deadline.' : note}
      >
        <Button kind="secondary" label="Dealt with" onPress={() => dealWith.run(id)} />
      </Notice>
    ),
  );
}
