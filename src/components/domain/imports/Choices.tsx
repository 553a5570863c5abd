import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { ChoiceChip, ChoiceField, ChoiceRow, DateField, FieldFrame } from '@/components/ui';
import { dayIn } from '@/domain/imports/dates';
import { useFormat } from '@/hooks/useSession';
import * as field from '@contracts/fields';
import type { DateOrder, ImportOptions, ImportPreview, ImportSubject } from '@contracts/imports';

export interface ChoiceValues {
  sheet: string;
  notesFor: 'office' | 'crew';
  dateOrder: DateOrder | '';
  from: string;
  corrected: Record<number, string>;
}

export function optionsFrom({ sheet, notesFor, dateOrder, from, corrected }: ChoiceValues): ImportOptions {
  return {
    sheet,
    notesFor,
    dateOrder: dateOrder || undefined,
    from: field.day.safeParse(from).data,
    columns: Object.entries(corrected)
      .map((correction) => correction.join(':'))
      .join(),
  };
}

interface ChoicesProps {
  subject: ImportSubject;
  preview: ImportPreview;
  form: UseFormReturn<ChoiceValues>;
}

/** What the owner decides about a file. Only what applies to this one is asked. */
export function Choices({ subject, preview: { sheets, sheet, twoWayDate }, form }: ChoicesProps): ReactNode {
  const { date } = useFormat();
  return (
    <>
      {sheets.length > 1 && (
        <FieldFrame label="Sheet">
          <ChoiceRow label="Sheet">
            {sheets.map((name) => (
              <ChoiceChip
                key={name}
                label={name}
                selected={name === sheet}
                onPress={() => form.reset({ ...form.getValues(), sheet: name, dateOrder: '', corrected: {} })}
              />
            ))}
          </ChoiceRow>
        </FieldFrame>
      )}
      {twoWayDate ? (
        <ChoiceField
          form={form}
          name="dateOrder"
          label={`Which day is ${twoWayDate}?`}
          hint="All the dates in the file are read the same way."
          options={(['month-first', 'day-first'] as const).map((value) => ({
            value,
            label: date(dayIn(twoWayDate, value)!),
          }))}
        />
      ) : null}
      {subject === 'customers' && (
        <ChoiceField
          form={form}
          name="notesFor"
          label="Who are the notes for?"
          hint="Only admins see the office’s notes. Cleaners see the crew’s around the day of their visit."
          options={[
            { value: 'office', label: 'The office' },
            { value: 'crew', label: 'The crew' },
          ]}
        />
      )}
      {subject === 'schedules' && (
        <DateField
          form={form}
          name="from"
          label="Visits from"
          hint="No visit is made before this day. An earlier first date only sets the rhythm."
        />
      )}
    </>
  );
}
