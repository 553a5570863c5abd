import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { LoadNotice, NumberField, SaveFooter, Screen, Text, toast, useWhyOffline } from '@/components/ui';
import { writtenNumber } from '@/domain/invoices/numbers';
import { useAsked } from '@/hooks/useAsked';
import { useEditor } from '@/hooks/useEditor';
import { useWorkspace } from '@/hooks/useSession';
import { goBack } from '@/utils/goBack';
import { billingEndpoints } from '@contracts/billing';

const HEADER = { title: 'Invoice numbers', back: '/settings' } as const;

function NumberForm({ initial }: { initial: { next: number } }): ReactNode {
  const { ask } = useWorkspace();
  const offline = useWhyOffline();
  const form = useEditor({
    initial,
    save: (values) => ask(billingEndpoints.setNumbering, values),
    done({ next }) {
      toast.done(`The next invoice is ${writtenNumber(next)}`);
      goBack(HEADER.back);
    },
  });
  const next = useWatch({ control: form.control, name: 'next' });
  return (
    <Screen {...HEADER} footer={<SaveFooter form={form} label="Save number" whyNot={offline} />}>
      <Text ink="grey">
        Carry on from where your old invoices stopped. The number can go up but never down again, so that none
        is used twice.
      </Text>
      <NumberField
        form={form}
        name="next"
        label="Next invoice number"
        keyboardType="number-pad"
        hint={Number.isInteger(next) && next > 0 ? `It is written ${writtenNumber(next)}.` : undefined}
      />
    </Screen>
  );
}

export function InvoiceNumbers(): ReactNode {
  const { answer, ...loading } = useAsked(billingEndpoints.numbering, {});
  if (answer) return <NumberForm initial={answer} />;
  return (
    <Screen {...HEADER}>
      <LoadNotice of={loading} />
    </Screen>
  );
}
