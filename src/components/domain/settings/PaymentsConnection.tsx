import { type ReactNode, useState } from 'react';
import { Button, Card, confirm, Notice, Pill, type Status, Text, toast, View } from '@/components/ui';
import { stripeTakes } from '@/domain/payments/stripeAmounts';
import { useAction } from '@/hooks/useAction';
import { useBusiness, useOnline, useWorkspace } from '@/hooks/useSession';
import { checkoutEndpoints } from '@contracts/checkout';
import { PaymentsKeySheet } from './PaymentsKeySheet';

const MODES: Record<'off' | 'test' | 'live' | 'refused', Status & { meaning: string }> = {
  off: {
    label: 'Not connected',
    icon: 'unlink',
    tone: 'grey',
    meaning:
      'Let customers pay by card from the link on their invoice. The money goes straight to your own Stripe account.',
  },
  test: {
    label: 'Test mode',
    icon: 'flask',
    tone: 'amber',
    meaning:
      'No money moves, yet a test card marks an invoice paid. Change to a live key before you send real invoices.',
  },
  live: {
    label: 'Live',
    icon: 'checkmark-circle',
    tone: 'green',
    meaning:
      'Customers can pay by card, and their invoices are marked paid for you. Refunds that you make in Stripe show on the invoice.',
  },
  refused: {
    label: 'Key not working',
    icon: 'alert-circle',
    tone: 'red',
    meaning:
      'Your key has been revoked, has expired or lacks a permission. Card payments can fail until you change it for a new one.',
  },
};

export function PaymentsConnection(): ReactNode {
  const { ask } = useWorkspace();
  const { paymentMode, paymentKeyRefused, currency } = useBusiness();
  const whyNot = !useOnline() && 'Needs a connection';
  const [pasting, setPasting] = useState(false);
  const { meaning, ...status } = MODES[paymentKeyRefused ? 'refused' : (paymentMode ?? 'off')];

  const disconnect = useAction(async () => {
    const question = {
      title: 'Disconnect Stripe?',
      message:
        'Crewlark forgets your key, and customers can no longer pay by card. Payments that were made stay as they are.',
      action: 'Disconnect Stripe',
    };
    if (!(await confirm(question))) return;
    await ask(checkoutEndpoints.disconnect, {});
    toast.done('Stripe disconnected');
  });

  return (
    <>
      {!stripeTakes(currency) && (
        <Notice tone="amber" title={`Crewlark cannot take card payments in ${currency}.`} />
      )}
      <Card
        actions={
          paymentMode ? (
            <View className="flex-row flex-wrap gap-2.5">
              <Button
                className="grow"
                kind="secondary"
                label="Change key"
                icon="key-outline"
                whyNot={whyNot}
                onPress={() => setPasting(true)}
              />
              <Button
                className="grow"
                kind="destructive"
                label="Disconnect"
                whyNot={whyNot}
                busy={disconnect.busy}
                onPress={disconnect.run}
              />
            </View>
          ) : (
            <Button
              label="Connect Stripe"
              icon="card-outline"
              whyNot={whyNot}
              onPress={() => setPasting(true)}
            />
          )
        }
      >
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="title">Stripe</Text>
          <Pill {...status} />
        </View>
        <Text ink="muted">{meaning}</Text>
      </Card>
      {pasting && <PaymentsKeySheet whyNot={whyNot} onClose={() => setPasting(false)} />}
    </>
  );
}
