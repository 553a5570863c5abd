import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { type IconName, Row, RowCard, Screen, Section } from '@/components/ui';
import { plural } from '@/domain/text/words';
import { useRecords } from '@/hooks/useRecords';
import { useBusiness, useFormat } from '@/hooks/useSession';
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

  return (
    <Screen title="Settings" subtitle={name} back="/more">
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
      <Section title="Privacy">
        <RowCard>
          {link(
            '/settings/erase',
            'shield-checkmark-outline',
            'Erase someone’s details',
            'When they ask to be forgotten',
          )}
          <Row
            icon="trash-outline"
            tone="red"
            title="Delete this business"
            detail="With all its records and files"
            onPress={() => router.push('/settings/delete')}
          />
        </RowCard>
      </Section>
    </Screen>
  );
}
