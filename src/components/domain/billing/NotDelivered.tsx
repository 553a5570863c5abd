import { router } from 'expo-router';
import type { ReactNode } from 'react';
import {
  Button,
  confirm,
  EmptyPanel,
  LongList,
  MoreMenu,
  Row,
  RowCard,
  Screen,
  Text,
  toast,
  View,
} from '@/components/ui';
import { CASH_TO_RECORD, NOT_DELIVERED } from '@/domain/billing/attention';
import { billedJobIds } from '@/domain/invoices/billedJob';
import { plural } from '@/domain/text/words';
import { useAction } from '@/hooks/useAction';
import { useRecords } from '@/hooks/useRecords';
import { useFormat, useWorkspace } from '@/hooks/useSession';
import type { Invoice } from '@contracts/invoices';
import { DeliveryButtons, whyUndelivered } from './DeliveryButtons';
import { usePrint } from './usePrint';

function Undelivered({ invoice, cashLeft }: { invoice: Invoice; cashLeft: boolean }): ReactNode {
  const { id, number, parties, balanceMinor } = invoice;
  return (
    <RowCard>
      <View
        role="group"
        aria-label={number!}
        className="pb-1 desk:flex-row desk:items-center desk:gap-6 desk:pb-0"
      >
        <View className="desk:flex-1">
          <Row
            title={parties!.to.name}
            detail={`${number} · ${whyUndelivered(invoice)}`}
            end={<Text variant="figure">{useFormat().money(balanceMinor)}</Text>}
            onPress={() => router.push(`/invoices/${id}`)}
          />
        </View>
        {cashLeft ? (
          <Button
            kind="plain"
            icon="cash-outline"
            label="Record the money left first"
            onPress={() => router.push(`/invoices/${id}?sheet=pay`)}
          />
        ) : (
          <DeliveryButtons invoice={invoice} />
        )}
      </View>
    </RowCard>
  );
}

export function NotDelivered(): ReactNode {
  const { change } = useWorkspace();
  const invoices = useRecords('invoices', NOT_DELIVERED, { by: 'number' });
  const withCash = new Set(useRecords('cashReports', CASH_TO_RECORD).map(({ jobId }) => jobId));
  const hasCash = (invoice: Invoice): boolean => billedJobIds(invoice).some((id) => withCash.has(id));
  const deliverable = invoices.filter((invoice) => !hasCash(invoice));
  const printAll = usePrint(deliverable);
  const markAll = useAction(async () => {
    const title = `Mark ${plural(deliverable.length, 'invoice')} as delivered?`;
    const message = 'Do this once you have texted, posted or handed over each of them.';
    if (!(await confirm({ title, message, action: 'Mark all delivered', harmless: true }))) return;
    for (const { id } of deliverable) await change('handOverInvoice', { id });
    toast.done(`${plural(deliverable.length, 'invoice')} marked as delivered`);
  });

  return (
    <Screen
      title="Not delivered"
      subtitle="No reminder goes out for these"
      back="/invoices"
      wide
      fixed
      actions={
        deliverable.length > 1 && (
          <MoreMenu
            title={plural(deliverable.length, 'invoice')}
            items={[
              { label: 'Print all', icon: 'print-outline', onPress: printAll.run },
              { label: 'Mark all as delivered', icon: 'checkmark-done-outline', onPress: markAll.run },
            ]}
          />
        )
      }
    >
      <LongList
        items={invoices}
        itemHeight={80}
        contentContainerClassName="gap-2.5 pb-4"
        draw={(item) => <Undelivered invoice={item} cashLeft={hasCash(item)} />}
        ListEmptyComponent={
          <EmptyPanel
            icon="mail-outline"
            title="Nothing to deliver"
            detail="An invoice with no email, or whose mail was refused, waits here to be texted or printed."
          />
        }
      />
    </Screen>
  );
}
