import type { ReactNode } from 'react';
import { Button, toast, useWhyOffline, View } from '@/components/ui';
import { invoiceMessage } from '@/domain/invoices/message';
import { useAction } from '@/hooks/useAction';
import { useTable } from '@/hooks/useRecords';
import { useBusiness, useWorkspace } from '@/hooks/useSession';
import { serverUrl } from '@/services/device/serverUrl';
import { shareText } from '@/services/device/shareText';
import { writeText } from '@/services/device/writeText';
import { type Invoice, invoiceEndpoints } from '@contracts/invoices';
import { usePrint } from './usePrint';

export const whyUndelivered = ({ undelivered, mail }: Invoice): string =>
  ({
    no_email: 'No email address',
    refused: `The mail to ${mail?.to} was refused`,
    not_sent: 'Not sent since the crew’s money was recorded',
  })[undelivered!];

/** The other ways to a customer. Only the admin knows whether a text or a print got there, so they say so. */
export function DeliveryButtons({ invoice }: { invoice: Invoice }): ReactNode {
  const { id, customerId, mail } = invoice;
  const { ask, change } = useWorkspace();
  const business = useBusiness();
  const offline = useWhyOffline();
  const { phone, email } = useTable('customers').get(customerId) ?? {};
  const print = usePrint([invoice]);
  const text = useAction(() => {
    const message = invoiceMessage(invoice, business, serverUrl);
    return phone ? writeText(phone, message) : shareText(message, 'Message');
  });
  const mailIt = useAction(() =>
    ask(invoiceEndpoints.email, { id }).then(() => toast.done(`On its way to ${email}`)),
  );
  const delivered = useAction(() => change('handOverInvoice', { id }));

  return (
    <View className="flex-row flex-wrap items-start gap-2">
      <Button
        kind="secondary"
        icon="chatbubble-outline"
        label="Text link"
        onPress={text.run}
        className="grow"
      />
      <Button
        kind="secondary"
        icon="print-outline"
        label="Print"
        busy={print.busy}
        onPress={print.run}
        className="grow"
      />
      {email && email !== mail?.to ? (
        <Button
          kind="secondary"
          icon="mail-outline"
          label="Email"
          busy={mailIt.busy}
          whyNot={offline}
          onPress={mailIt.run}
          className="grow"
        />
      ) : null}
      <Button kind="plain" icon="checkmark" label="Mark delivered" onPress={delivered.run} className="grow" />
    </View>
  );
}
