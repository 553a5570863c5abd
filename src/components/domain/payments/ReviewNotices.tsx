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

const REASONS = { unwanted: 'needs a refund', disputed: 'is disputed', restored: 'was found again' };

/** An invoice's online payments that an admin should look at. */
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
        tone={toReview === 'restored' ? 'amber' : 'red'}
        icon="flag"
        title={`A payment of ${money(amountMinor)} ${REASONS[toReview!]}`}
        detail={toReview === 'disputed' ? 'Answer the dispute in Stripe before its deadline.' : note}
      >
        <Button kind="secondary" label="Dealt with" onPress={() => dealWith.run(id)} />
      </Notice>
    ),
  );
}
