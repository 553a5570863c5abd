import type { ReactNode } from 'react';
import { Notice, RowCard, SaveFooter, Screen, Section, TextField, useWhyOffline } from '@/components/ui';
import { namesBusiness } from '@/domain/business/deletion';
import { UNPAID } from '@/domain/invoices/status';
import { sum } from '@/domain/money/amounts';
import { plural } from '@/domain/text/words';
import { useEditor } from '@/hooks/useEditor';
import { useRecords } from '@/hooks/useRecords';
import { useBusiness, useFormat, useWorkspace } from '@/hooks/useSession';
import { businessEndpoints } from '@contracts/business';
import { ArchiveRow } from '../reports/ExportList';
import { Consequences } from './Consequences';

export function DeleteBusiness(): ReactNode {
  const business = useBusiness();
  const { ask, memberId } = useWorkspace();
  const { money } = useFormat();
  const offline = useWhyOffline();
  const others = useRecords('members', { active: true, id: { not: memberId } }).length;
  const owed = sum(
    useRecords('invoices', { status: { in: UNPAID } }).map(({ balanceMinor }) => balanceMinor),
  );
  // The sync that follows finds the business gone, and leads to the welcome screen.
  const form = useEditor({
    initial: { name: '' },
    guarded: false,
    save: (typed) => ask(businessEndpoints.remove, typed),
  });
  const named = namesBusiness(form.watch('name'), business);

  return (
    <Screen
      title="Delete this business"
      subtitle={business.name}
      back="/settings"
      footer={
        <SaveFooter
          form={form}
          kind="confirmDestructive"
          label="Delete business"
          whyNot={offline || (!named && 'First type its name, at the end of this page')}
        />
      }
    >
      <Notice
        tone="amber"
        title="This cannot be undone"
        detail="The law may require you to keep invoices and pay records for years. Download them first."
      />
      <Section title="Keep a copy">
        <RowCard>
          <ArchiveRow />
        </RowCard>
      </Section>
      <Consequences
        goes={[
          'Every customer, job, invoice, payment, photo and document',
          others > 0
            ? `All hours and pay records, also of the ${plural(others, 'other person', 'other people')} on your team`
            : 'All hours and pay records',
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
      <TextField
        form={form}
        name="name"
        label="Business name"
        hint={`Type “${business.name}” to confirm.`}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
      />
    </Screen>
  );
}
