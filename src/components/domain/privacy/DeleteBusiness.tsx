import { type ReactNode, useState } from 'react';
import {
  Button,
  FormSheet,
  Notice,
  RowCard,
  Screen,
  Section,
  Text,
  TextField,
  useWhyOffline,
} from '@/components/ui';
import { namesBusiness } from '@/domain/business/deletion';
import { UNPAID } from '@/domain/invoices/status';
import { sum } from '@/domain/money/amounts';
import { useEditor } from '@/hooks/useEditor';
import { useRecords } from '@/hooks/useRecords';
import { useBusiness, useFormat, useWorkspace } from '@/hooks/useSession';
import { businessEndpoints } from '@contracts/business';
import { ArchiveRow } from '../reports/ExportList';
import { Consequences } from './Consequences';

function ConfirmSheet({ onClose }: { onClose(): void }): ReactNode {
  const business = useBusiness();
  const { ask } = useWorkspace();
  const offline = useWhyOffline();
  // The sync that follows finds the business gone, and leads to the welcome screen.
  const form = useEditor({
    initial: { name: '' },
    guarded: false,
    save: (typed) => ask(businessEndpoints.remove, typed),
  });
  return (
    <FormSheet
      title={`Delete ${business.name}?`}
      onClose={onClose}
      form={{ ...form, dirty: false }}
      kind="confirmDestructive"
      label="Delete for good"
      whyNot={offline || (!namesBusiness(form.watch('name'), business) && 'First type its name.')}
    >
      <Text ink="muted">Everyone on the team loses it at once. Type “{business.name}” to confirm.</Text>
      <TextField
        form={form}
        name="name"
        label="Business name"
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
      />
    </FormSheet>
  );
}

export function DeleteBusiness(): ReactNode {
  const business = useBusiness();
  const { money } = useFormat();
  const offline = useWhyOffline();
  const owed = sum(
    useRecords('invoices', { status: { in: UNPAID } }).map(({ balanceMinor }) => balanceMinor),
  );
  const [confirming, setConfirming] = useState(false);

  return (
    <Screen
      title="Delete this business"
      subtitle={business.name}
      back="/settings"
      footer={
        <Button
          kind="destructive"
          icon="trash-outline"
          label="Delete business"
          whyNot={offline}
          onPress={() => setConfirming(true)}
        />
      }
    >
      <Notice
        tone="amber"
        title="This cannot be undone"
        detail="The law may require you to keep invoices and pay records for years. Download them first, and let the download finish."
      />
      <Section title="Keep a copy">
        <RowCard>
          <ArchiveRow />
        </RowCard>
      </Section>
      <Consequences
        goes={[
          'Every customer, job, invoice, payment, photo and document',
          'The hours and pay records of your whole team',
          owed > 0
            ? `Your booking link, and the pages of invoices that still ask for ${money(owed)}`
            : 'Your booking link and invoice pages',
          Boolean(business.paymentMode) && 'The connection to Stripe, and any payment page that is open',
        ]}
        stays={[
          'Everyone’s sign-in, to start or join another business',
          Boolean(business.paymentMode) && 'Your Stripe account, with its payments',
          'Mail that has been delivered, and files that you have exported',
        ]}
      />
      {confirming && <ConfirmSheet onClose={() => setConfirming(false)} />}
    </Screen>
  );
}
