import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Avatar, Button, confirm, Notice, Row, RowCard, Screen, toast, useWhyOffline } from '@/components/ui';
import { plural } from '@/domain/text/words';
import { useAction } from '@/hooks/useAction';
import { useAsked } from '@/hooks/useAsked';
import { useTable } from '@/hooks/useRecords';
import { useWorkspace } from '@/hooks/useSession';
import { erasureEndpoints, type Holdings } from '@contracts/erasure';
import { Consequences } from './Consequences';
import { AskedNotice } from '../AskedNotice';
import { erasureInWords, whoTheyAre } from './wording';

function Cautions({ held: { id, standing, customerId, counts } }: { held: Holdings }): ReactNode {
  const namesake = useTable('customers').get(customerId ?? '');
  return (
    <>
      {counts.unpaidInvoices > 0 && (
        <Notice
          tone="amber"
          title={`${plural(counts.unpaidInvoices, 'invoice is', 'invoices are')} unpaid`}
          detail="Record the payment, write it off or void it."
        >
          <Button kind="secondary" label="See what is owed" onPress={() => router.push(`/owed/${id}`)} />
        </Notice>
      )}
      {standing === 'customer' && counts.unbilledJobs > 0 && (
        <Notice
          tone="amber"
          title={`${plural(counts.unbilledJobs, 'visit has', 'visits have')} not been invoiced`}
          detail="You cannot invoice someone who has been erased."
        />
      )}
      {namesake && (
        <Notice
          tone="amber"
          title={`Your customer ${namesake.name} has the same email or phone`}
          detail="Erasing the request leaves the customer as they are."
        >
          <Button
            kind="secondary"
            label="Go to the customer"
            onPress={() => router.push(`/customers/${namesake.id}`)}
          />
        </Notice>
      )}
    </>
  );
}

function EraseButton({ held: { id, name, counts }, list }: { held: Holdings; list: string }): ReactNode {
  const { ask } = useWorkspace();
  const offline = useWhyOffline();
  const erase = useAction(async () => {
    const message = 'Their details are erased for the whole team. This cannot be undone.';
    if (!(await confirm({ title: `Erase ${name}?`, message, action: 'Erase' }))) return;
    await ask(erasureEndpoints.erase, { id });
    toast.done('Their details have been erased');
    router.dismissTo(list);
  });
  return (
    <Button
      kind="destructive"
      icon="trash-outline"
      label="Erase their details"
      busy={erase.busy}
      whyNot={offline || (counts.unpaidInvoices > 0 && 'First settle their unpaid invoices.')}
      onPress={erase.run}
    />
  );
}

/** `list` is where the person was found, and where erasing them leads. */
export function ErasePerson({ id, list }: { id: string; list: string }): ReactNode {
  const asked = useAsked(erasureEndpoints.preview, { id });
  const held = asked.answer;
  return (
    <Screen
      title="Erase personal details"
      back={list}
      footer={held && <EraseButton held={held} list={list} />}
    >
      {held ? (
        <>
          <RowCard>
            <Row lead={<Avatar name={held.name} />} title={held.name} detail={whoTheyAre(held)} />
          </RowCard>
          <Cautions held={held} />
          <Consequences {...erasureInWords(held)} />
        </>
      ) : (
        <AskedNotice of={asked} />
      )}
    </Screen>
  );
}
