import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField, FormSheet, Text, TextField, useWhyOffline } from '@/components/ui';
import { BOOKS } from '@/domain/exports/invoices';
import { useEditor } from '@/hooks/useEditor';
import { useBusiness, useFormat, useWorkspace } from '@/hooks/useSession';
import { exportEndpoints, type Target } from '@contracts/reports';

const TAX_AS = [
  { value: 'line', label: 'Its own line' },
  { value: 'codes', label: 'Tax codes' },
];

interface BooksSettingsProps {
  target: Target;
  /** Those of the invoices at hand. */
  taxRates: number[];
  onClose(): void;
}

/** What the owner's books call the account and the rates, which an import must match to the letter. */
export function BooksSettings({ target, taxRates, onClose }: BooksSettingsProps): ReactNode {
  const { ask } = useWorkspace();
  const format = useFormat();
  const offline = useWhyOffline();
  const settings = useBusiness().exporting ?? {};
  const books = BOOKS[target];
  const known = books.taxNames(settings);
  const allRates = [...new Set([...taxRates, ...Object.keys(known ?? {}).map(Number)])].sort((a, b) => b - a);

  const form = useEditor({
    initial: {
      accountCode: settings.xero?.accountCode ?? '',
      taxAs: known ? 'codes' : 'line',
      rates: allRates.map((rate) => ({ rate, name: known?.[rate] ?? '' })),
    },
    save({ accountCode, taxAs, rates }) {
      const taxNames = Object.fromEntries(rates.map(({ rate, name }) => [rate, name]));
      const byTarget = {
        xero: { accountCode, taxNames },
        quickbooks: { taxNames: taxAs === 'codes' ? taxNames : null },
      };
      return ask(exportEndpoints.settings, { [target]: byTarget[target] });
    },
    fieldFor: {
      'xero.accountCode': 'accountCode',
      ...Object.fromEntries(
        allRates.map((rate, index) => [`${target}.taxNames.${rate}`, `rates.${index}.name` as const]),
      ),
    },
    done: onClose,
    guarded: false,
  });
  const [taxAs, rates] = useWatch({ control: form.control, name: ['taxAs', 'rates'] });

  return (
    <FormSheet form={form} title={`Your ${books.name}`} label="Save" whyNot={offline} onClose={onClose}>
      {target === 'xero' ? (
        <TextField
          form={form}
          name="accountCode"
          label="Sales account code"
          hint="From your chart of accounts."
        />
      ) : (
        <ChoiceField
          form={form}
          name="taxAs"
          label="Write tax as"
          options={TAX_AS}
          hint="Choose tax codes if your import asks for an item tax code."
        />
      )}
      {taxAs === 'codes' && (
        <>
          {rates.map(({ rate }, index) => (
            <TextField
              key={rate}
              form={form}
              name={`rates.${index}.name`}
              label={`Name of the ${format.number(rate)}% tax rate`}
              autoCorrect={false}
            />
          ))}
          <Text variant="small" ink="muted">
            Each rate must exist in {books.name}. Spell its name exactly as it is there.
          </Text>
        </>
      )}
    </FormSheet>
  );
}
