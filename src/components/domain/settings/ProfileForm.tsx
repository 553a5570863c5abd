import type { ReactNode } from 'react';
import { EmailField, PhoneField, SaveFooter, Screen, TextField } from '@/components/ui';
import { useBusiness } from '@/hooks/useSession';
import { PhotoField } from '../media/PhotoField';
import { useBusinessEditor } from './useBusinessEditor';

export function ProfileForm(): ReactNode {
  const { name, address, phone, replyToEmail, logoKey } = useBusiness();
  const form = useBusinessEditor(
    { name, address, phone: phone ?? '', replyToEmail: replyToEmail ?? '', logo: logoKey ? [logoKey] : [] },
    ({ logo, ...rest }) => ({ ...rest, logoKey: logo[0] ?? null }),
    { logoKey: 'logo' },
  );

  return (
    <Screen
      title="Profile"
      subtitle="Shown on your booking form and invoices"
      back="/settings"
      footer={<SaveFooter form={form} label="Save profile" />}
    >
      <TextField form={form} name="name" label="Business name" autoCapitalize="words" />
      <TextField form={form} name="address" label="Address" multiline />
      <PhoneField form={form} name="phone" label="Phone" />
      <EmailField
        form={form}
        name="replyToEmail"
        label="Reply-to email"
        hint="Where a customer's answer to an invoice mail goes."
      />
      <PhotoField form={form} name="logo" label="Logo" most={1} />
    </Screen>
  );
}
