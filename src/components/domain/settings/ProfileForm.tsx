import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Button, EmailField, PhoneField, SaveFooter, Screen, TextField } from '@/components/ui';
import { useBusiness, useMe } from '@/hooks/useSession';
import { PhotoField } from '../media/PhotoField';
import { useBusinessEditor } from './useBusinessEditor';

export function ProfileForm(): ReactNode {
  const { name, address, phone, replyToEmail, logoKey } = useBusiness();
  const form = useBusinessEditor(
    { name, address, phone: phone ?? '', replyToEmail: replyToEmail ?? '', logo: logoKey ? [logoKey] : [] },
    ({ logo, ...rest }) => ({ ...rest, logoKey: logo[0] ?? null }),
    { logoKey: 'logo' },
  );

  const { email } = useMe();
  const unanswerable = !useWatch({ control: form.control, name: 'replyToEmail' });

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
        hint="Without one, customers cannot answer your mails."
      />
      {unanswerable && email && (
        <Button
          kind="plain"
          label="Use my own email"
          onPress={() => form.setValue('replyToEmail', email, { shouldDirty: true })}
          className="-ml-3.5 self-start"
        />
      )}
      <PhotoField form={form} name="logo" label="Logo" most={1} />
    </Screen>
  );
}
