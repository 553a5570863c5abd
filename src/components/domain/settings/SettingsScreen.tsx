import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { confirm, type IconName, MoreMenu, Row, RowCard, Screen, Section } from '@/components/ui';
import { plural } from '@/domain/text/words';
import { useAction } from '@/hooks/useAction';
import { useRecords } from '@/hooks/useRecords';
import { useBusiness, useFormat, useOnline, useWorkspace } from '@/hooks/useSession';
import { crewlark } from '@/services/crewlark';
import { businessEndpoints } from '@contracts/business';
import { RefusedNotice } from '../outbox/Unsent';

const PAYMENT_MODES = {
  live: 'Customers can pay by card',
  test: 'Stripe is in test mode',
  none: 'Cards, payment instructions and terms',
};

const link = (href: string, icon: IconName, title: string, detail: string): ReactNode => (
  <Row icon={icon} title={title} detail={detail} onPress={() => router.push(href)} />
);

export function SettingsScreen(): ReactNode {
  const business = useBusiness();
  const { name, currency, timeZone, serviceTypes, taxName, defaultTaxRate = 0, paymentMode } = business;
  const format = useFormat();
  const team = useRecords('members', { active: true });
  const alone = team.filter(({ userId }) => userId).length === 1;

  return (
    <Screen title="Settings" subtitle={name} back="/more" actions={alone && <DeleteBusinessMenu />}>
      <RefusedNotice id={business.id} />
      <Section title="Business">
        <RowCard>
          {link('/settings/profile', 'storefront-outline', 'Profile', 'Name, logo, address and contact')}
          {link(
            '/settings/region',
            'globe-outline',
            'Tax and region',
            `${taxName} ${format.number(defaultTaxRate)}% · ${currency} · ${timeZone.replace(/_/g, ' ')}`,
          )}
          {link('/settings/services', 'list-outline', 'Services', serviceTypes.join(', ') || 'None yet')}
          {link(
            '/settings/team',
            'people-outline',
            'Team',
            `${plural(team.length, 'member')} · invite code, roles and wages`,
          )}
          {link('/settings/payroll', 'cash-outline', 'Payroll', 'Pay periods, breaks and overtime')}
          {link('/imports', 'download-outline', 'Import', 'Customers, schedules and open invoices')}
        </RowCard>
      </Section>
      <Section title="For customers">
        <RowCard>
          {link('/booking-link', 'qr-code-outline', 'Booking link', 'Share it, or replace it')}
          {link(
            '/settings/payments',
            'card-outline',
            'Payments',
            business.paymentKeyRefused ? 'Stripe key not working' : PAYMENT_MODES[paymentMode ?? 'none'],
          )}
          {link(
            '/settings/invoice-numbers',
            'receipt-outline',
            'Invoice numbers',
            'Carry on from your last system',
          )}
          {link('/settings/messages', 'mail-outline', 'Messages', 'Confirmations, reminders and receipts')}
        </RowCard>
      </Section>
    </Screen>
  );
}

function DeleteBusinessMenu(): ReactNode {
  const { name } = useBusiness();
  const { ask } = useWorkspace();
  const online = useOnline();
  const remove = useAction(async () => {
    const question = {
      title: `Delete ${name}?`,
      message:
        'Its customers, jobs and files are deleted for good. You can then sign in again and join another team.',
      action: 'Delete business',
    };
    if (!(await confirm(question))) return;
    await ask(businessEndpoints.remove, {});
    await crewlark.signOut();
  });
  return (
    <MoreMenu
      title="Created by mistake?"
      items={[
        {
          label: 'Delete this business',
          icon: 'trash-outline',
          destructive: true,
          whyNot: !online && 'Needs a connection',
          onPress: remove.run,
        },
      ]}
    />
  );
}
