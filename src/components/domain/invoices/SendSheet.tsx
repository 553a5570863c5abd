import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Card, Notice, Sheet, Text } from '@/components/ui';
import { invoiceMessage } from '@/domain/invoices/message';
import { payUrl } from '@/domain/invoices/sending';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useNow';
import { useTable } from '@/hooks/useRecords';
import { useBusiness, useFormat, useOnline, useWorkspace } from '@/hooks/useSession';
import { serverUrl } from '@/services/device/serverUrl';
import { copyText, shareText } from '@/services/device/shareText';
import type { Invoice } from '@contracts/invoices';
import { sendNow } from './sendNow';

const MAIL_STATES = {
  queued: { tone: 'blue', icon: 'time', words: 'On its way to' },
  sent: { tone: 'green', icon: 'mail', words: 'Emailed to' },
  failed: { tone: 'red', icon: 'alert-circle', words: 'Could not be emailed to' },
} as const;

export function MailNotice({ mail }: Pick<Invoice, 'mail'>): ReactNode {
  const { moment } = useFormat();
  const today = useToday();
  if (!mail) return null;
  const { words, ...look } = MAIL_STATES[mail.state];
  const detail = mail.state === 'failed' ? 'Check the address, or share the link.' : moment(mail.at, today);
  return <Notice {...look} title={`${words} ${mail.to}`} detail={detail} />;
}

/** The ways to get a sent invoice to its customer. */
export function SendSheet({ invoice, onClose }: { invoice: Invoice; onClose(): void }): ReactNode {
  const workspace = useWorkspace();
  const business = useBusiness();
  const online = useOnline();
  const customer = useTable('customers').get(invoice.customerId);
  const url = payUrl(serverUrl, invoice);
  const email = useAction(async () => {
    await sendNow(workspace, invoice.id, 'email');
    onClose();
  });

  function addAddress(): void {
    onClose();
    router.push(`/customers/${invoice.customerId}/edit`);
  }

  return (
    <Sheet title={`Send ${invoice.number}`} onClose={onClose}>
      <Text ink="muted">
        At this link {invoice.parties?.to.name} can see the invoice and{' '}
        {business.paymentMode ? 'pay it by card' : 'how to pay it'}.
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
            whyNot={!online && 'Needs a connection.'}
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
