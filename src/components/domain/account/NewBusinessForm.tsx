import { type ReactNode, useMemo } from 'react';
import { NumberField, SaveFooter, Screen, SelectField, TextField } from '@/components/ui';
import { countryOfZone } from '@/domain/business/region';
import { deviceZone } from '@/domain/calendar/days';
import { useEditor } from '@/hooks/useEditor';
import { crewlark } from '@/services/crewlark';
import { accountEndpoints } from '@contracts/accounts';
import { CURRENCY_OPTIONS, likelyCurrency, zoneOptions } from './regionOptions';

export function NewBusinessForm({ onBack }: { onBack(): void }): ReactNode {
  const timeZone = deviceZone();
  const zones = useMemo(() => zoneOptions(timeZone), [timeZone]);
  const form = useEditor({
    initial: {
      name: '',
      ownerName: '',
      currency: likelyCurrency(countryOfZone(timeZone)),
      defaultTaxRate: null as number | null,
      timeZone,
    },
    guarded: false,
    save: (values) =>
      crewlark.enter(accountEndpoints.createBusiness, {
        ...values,
        defaultTaxRate: values.defaultTaxRate ?? 0,
      }),
  });

  return (
    <Screen
      title="Create a business"
      subtitle="You can change these later, in Settings"
      back={onBack}
      footer={<SaveFooter form={form} label="Create business" />}
    >
      <TextField form={form} name="name" label="Business name" autoCapitalize="words" />
      <TextField form={form} name="ownerName" label="Your name" autoComplete="name" autoCapitalize="words" />
      <SelectField
        form={form}
        name="currency"
        label="Currency"
        options={CURRENCY_OPTIONS}
        hint="It is fixed once a price or a wage is stored."
      />
      <NumberField
        form={form}
        name="defaultTaxRate"
        label="Default tax rate (%)"
        placeholder="0"
        hint="Each invoice can have its own."
      />
      <SelectField form={form} name="timeZone" label="Time zone" options={zones} />
    </Screen>
  );
}
