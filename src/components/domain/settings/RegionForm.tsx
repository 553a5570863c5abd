import english from 'i18n-iso-countries/langs/en.json';
import moment from 'moment-timezone';
import { type ReactNode, useMemo } from 'react';
import {
  FieldRow,
  NumberField,
  type Option,
  SaveFooter,
  Screen,
  Section,
  SelectField,
  TextField,
} from '@/components/ui';
import { useBusiness } from '@/hooks/useSession';
import { CURRENCY_OPTIONS, zoneOptions } from '../account/regionOptions';
import { useBusinessEditor } from './useBusinessEditor';
import { WEEKDAY_OPTIONS } from './weekdayOptions';

const COUNTRIES: Option[] = Object.entries(english.countries)
  .filter(([code]) => moment.tz.zonesForCountry(code))
  .map(([value, names]) => ({ value, label: [names].flat()[0] }));

export function RegionForm(): ReactNode {
  const {
    country,
    currency,
    timeZone,
    weekStartsOn,
    defaultTaxRate = 0,
    taxName = '',
    taxNumber = '',
  } = useBusiness();
  const zones = useMemo(() => zoneOptions(timeZone), [timeZone]);
  const form = useBusinessEditor(
    { country, currency, timeZone, weekStartsOn: String(weekStartsOn), defaultTaxRate, taxName, taxNumber },
    (values) => ({ ...values, weekStartsOn: Number(values.weekStartsOn) }),
  );

  return (
    <Screen title="Tax and region" back="/settings" footer={<SaveFooter form={form} label="Save settings" />}>
      <Section title="Tax">
        <FieldRow>
          <TextField
            form={form}
            name="taxName"
            label="Tax name"
            hint="Like VAT or GST"
            className="min-w-36 flex-1"
          />
          <NumberField
            form={form}
            name="defaultTaxRate"
            label="Default rate (%)"
            className="min-w-36 flex-1"
          />
        </FieldRow>
        <TextField
          form={form}
          name="taxNumber"
          label="Tax number"
          aside="Optional"
          hint="Printed on your invoices."
          autoCapitalize="characters"
        />
      </Section>
      <Section title="Region">
        <SelectField
          form={form}
          name="country"
          label="Country"
          options={COUNTRIES}
          hint="Decides how dates, times and money are written."
        />
        <SelectField
          form={form}
          name="currency"
          label="Currency"
          options={CURRENCY_OPTIONS}
          hint="It is fixed once a price or a wage is stored."
        />
        <SelectField
          form={form}
          name="timeZone"
          label="Time zone"
          options={zones}
          hint="Jobs keep their moment, so another zone shows them at other times."
        />
        <SelectField
          form={form}
          name="weekStartsOn"
          label="First day of the week"
          options={WEEKDAY_OPTIONS}
        />
      </Section>
    </Screen>
  );
}
