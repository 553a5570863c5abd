import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Card, Sheet, Text, useWhyOffline, View } from '@/components/ui';
import { invoiceMessage } from '@/domain/invoices/message';
import { payUrl } from '@/domain/invoices/sending';
import { useAction } from '@/hooks/useAction';
import { useTable } from '@/hooks/useRecords';
import { useBusiness, useWorkspace } from '@/hooks/useSession';
import { serverUrl } from '@/services/device/serverUrl';
import { copyText, shareText } from '@/services/device/shareText';
import { type Invoice, invoiceEndpoints } from '@contracts/invoices';
import { MailNotice } from './MailNotice';

/** The ways to get a sent invoice to its customer. */
export function SendSheet({ invoice, onClose }: { invoice: Invoice; onClose(): void }): ReactNode {
  const { ask } = useWorkspace();
  const business = useBusiness();
  const offline = useWhyOffline();
  const customer = useTable('customers').get(invoice.customerId);
  const url = payUrl(serverUrl, invoice);
  const email = useAction(async () => {
    await ask(invoiceEndpoints.email, { id: invoice.id });
    onClose();
  });

  function addAddress(): void {
    onClose();
    router.push(`/customers/${invoice.customerId}/edit`);
  }

  return (
    <Sheet title={`Send ${invoice.number}`} onClose={onClose}>
      <Text ink="muted">
        {!invoice.mail && `Nothing goes to ${invoice.parties?.to.name} until you share or email it. `}
        At this link they can see the invoice and {business.paymentMode ? 'pay it by card' : 'how to pay it'}.
      </Text>
      <Card look="soft">
        <Text variant="smallFigure" ink="blue" selectable>
          {url}
        </Text>
      </Card>
      <View className="flex-row flex-wrap items-center gap-2.5">
        <Button
          kind="secondary"
          icon="copy-outline"
          label="Copy link"
          onPress={() => copyText(url, 'Link')}
          className="grow"
        />
        <Button
          kind={customer?.email ? 'secondary' : 'primary'}
          icon="share-outline"
          label="Share"
          onPress={() => shareText(invoiceMessage(invoice, business, serverUrl), 'Message')}
          className="grow"
        />
      </View>
      <MailNotice mail={invoice.mail} />
      {customer?.email ? (
        <>
          <Button
            icon="mail-outline"
            label="Email with the PDF"
            busy={email.busy}
            whyNot={offline}
            onPress={email.run}
          />
          <Text variant="small" ink="grey" className="text-center">
            To {customer.email}
          </Text>
        </>
      ) : (
        customer && (
          <Button kind="plain" icon="mail-outline" label="Add an email address" onPress={addAddress} />
        )
      )}
    </Sheet>
  );
}
