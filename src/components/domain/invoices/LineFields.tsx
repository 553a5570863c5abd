import { type ReactNode, useState } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import {
  Button,
  Card,
  MoneyField,
  NumberField,
  RoundButton,
  Row,
  Section,
  Text,
  TextField,
  View,
} from '@/components/ui';
import { lineAmount } from '@/domain/invoices/totals';
import { useDesk } from '@/hooks/useDesk';
import { useFormat } from '@/hooks/useSession';
import type { InvoiceLine } from '@contracts/invoices';
import { LIMITS } from '@contracts/limits';
import { BLANK_LINE, type InvoiceForm } from './useInvoiceForm';

/** A line that is still being typed has no amount yet. */
export const isPriced = ({ qty, unitPriceMinor }: InvoiceLine): boolean =>
  [qty, unitPriceMinor].every((value) => Number.isFinite(value) && Math.abs(value) <= LIMITS.amountMinor);

interface LineCardProps {
  form: InvoiceForm;
  index: number;
  onRemove?(): void;
}

function LineCard({ form, index, onRemove }: LineCardProps): ReactNode {
  const { money } = useFormat();
  const line = useWatch({ control: form.control, name: `lines.${index}` });
  const desk = useDesk();
  const removal = onRemove && (
    <View className="pt-6.5">
      <RoundButton icon="trash-outline" label={`Remove line ${index + 1}`} onPress={onRemove} />
    </View>
  );
  return (
    <Card>
      <View role="group" aria-label={`Line ${index + 1}`} className="gap-2.5 desk:flex-row">
        <View className="flex-row items-start gap-2.5 desk:flex-1">
          <TextField form={form} name={`lines.${index}.description`} label="Description" className="flex-1" />
          {!desk && removal}
        </View>
        <View className="flex-row flex-wrap items-start gap-2.5">
          <NumberField
            form={form}
            name={`lines.${index}.qty`}
            label="Qty"
            selectTextOnFocus
            className="w-19"
          />
          <MoneyField
            form={form}
            name={`lines.${index}.unitPriceMinor`}
            label="Unit price"
            signed
            className="w-30"
          />
          <View className="grow items-end gap-1.5 desk:min-w-22">
            <Text variant="label">Amount</Text>
            <Text variant="figure" className="py-3">
              {isPriced(line) ? money(lineAmount(line)) : '–'}
            </Text>
          </View>
          {desk && removal}
        </View>
      </View>
    </Card>
  );
}

/** Past this many, lines open folded: hundreds of fields take seconds to draw, and hide what the invoice says. */
const UNFOLDED_LINES = 8;

interface FoldedProps {
  line: InvoiceLine;
  /** Once it has been open, it stays so. */
  open: boolean;
  children: ReactNode;
}

function Folded({ line, open, children }: FoldedProps): ReactNode {
  const { money, number } = useFormat();
  const [opened, setOpened] = useState(open);
  if (open && !opened) setOpened(true);
  if (opened) return children;
  return (
    <View className="rounded-card border border-line bg-white px-gutter">
      <Row
        title={line.description}
        detail={`${number(line.qty)} × ${money(line.unitPriceMinor)}`}
        end={<Text variant="figure">{money(lineAmount(line))}</Text>}
        onPress={() => setOpened(true)}
      />
    </View>
  );
}

export function LineFields({ form }: { form: InvoiceForm }): ReactNode {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'lines' });
  const { errors } = useFormState({ control: form.control, name: 'lines' });
  const few = fields.length <= UNFOLDED_LINES;
  return (
    <Section title="Line items" aside={few ? undefined : 'Choose one to change it'}>
      {fields.map(({ id, ...line }, index) => (
        <Folded key={id} line={line} open={few || !isPriced(line) || Boolean(errors.lines?.[index])}>
          <LineCard
            form={form}
            index={index}
            onRemove={fields.length > 1 ? () => remove(index) : undefined}
          />
        </Folded>
      ))}
      <Button
        kind="secondary"
        icon="add"
        label="Add line"
        whyNot={
          fields.length >= LIMITS.invoiceLines && `An invoice has at most ${LIMITS.invoiceLines} lines.`
        }
        onPress={() => append(BLANK_LINE)}
      />
      <Text variant="small" ink="grey" className="text-center">
        For a discount, add a line with a negative price.
      </Text>
    </Section>
  );
}
