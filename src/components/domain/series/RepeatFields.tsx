import { type ReactNode, useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField, DateField, FieldRow, NumberField, SelectField } from '@/components/ui';
import { newRule } from '@/domain/series/rules';
import { slotsUntil } from '@/domain/series/slots';
import { repeatInWords } from '@/domain/series/words';
import { useBusiness, useFormat } from '@/hooks/useSession';
import * as field from '@contracts/fields';
import { repeatSchema } from '@contracts/series';
import type { Day } from '@contracts/stored';
import type { JobEditor } from '../jobs/form/jobValues';
import { MonthDayField, WeekdaysField } from './RepeatDays';
import { onDay, repeatOf, type RepeatValues, USUAL_REPEATS, type UsualRepeat } from './repeatValues';

const OFTEN = [
  { value: 'never', label: 'Does not repeat' },
  ...Object.entries(USUAL_REPEATS).map(([value, { label }]) => ({ value, label })),
  { value: 'custom', label: 'Custom' },
];
const UNITS = [
  { value: 'week', label: 'Weeks' },
  { value: 'month', label: 'Months' },
];
const ENDS = [
  { value: 'never', label: 'Never' },
  { value: 'until', label: 'On a date' },
  { value: 'count', label: 'After a count' },
];
const DATES_NAMED = 3;

/** The repeat read back in words, with its first dates, once it can be read. */
function useReadBack(values: RepeatValues, day: Day | undefined): string | undefined {
  const { shortDate } = useFormat();
  const { weekStartsOn } = useBusiness();
  const repeat = repeatSchema.safeParse(repeatOf(values)).data;
  if (!repeat || !day || (repeat.until ?? day) < day) return undefined;
  const rule = newRule(repeat, day, weekStartsOn);
  const dates = slotsUntil({ ...rule, weekStartsOn, earlierRules: [] }, (_, count) => count > DATES_NAMED)
    .filter((slot) => slot.day <= (repeat.until ?? slot.day))
    .slice(0, repeat.count)
    .map((slot, index) => (index < DATES_NAMED ? shortDate(slot.day) : '…'));
  // A count runs from the series' first visit, so from a later one the form cannot tell what is left.
  const countsEarlier = values.reach === 'later' && repeat.count;
  return repeatInWords(rule.repeat) + (countsEarlier ? '' : `: ${dates.join(', ')}`);
}

/** "Repeats" in the job form. The job's date is the first visit, so the date and the repeat follow each other. */
export function RepeatFields({ form }: { form: JobEditor }): ReactNode {
  const { control, getValues, setValue, clearErrors } = form;
  const [values, typedDay] = useWatch({ control, name: ['repeat', 'day'] });
  const day = field.day.safeParse(typedDay).data;
  const readBack = useReadBack(values, day);

  const followed = useRef(day);
  useEffect(() => {
    if (!day || day === followed.current) return;
    followed.current = day;
    if (getValues('repeat.often') !== 'never') setValue('repeat', onDay(getValues('repeat'), day));
  }, [day, getValues, setValue]);

  /** Another interval keeps the days that were chosen, unless they are of another unit. */
  function chooseInterval({ every, unit }: Pick<RepeatValues, 'every' | 'unit'>): void {
    const chosen = { ...getValues('repeat'), every, unit };
    const keepsDays = values.often !== 'never' && unit === values.unit;
    setValue('repeat', day && !keepsDays ? onDay(chosen, day) : chosen);
    clearErrors('repeat');
  }

  if (values.reach === 'visit') return null;
  return (
    <>
      <SelectField
        form={form}
        name="repeat.often"
        label="Repeats"
        hint={readBack}
        options={OFTEN.slice(values.reach === 'later' ? 1 : 0)}
        onChosen={(often) => chooseInterval(USUAL_REPEATS[often as UsualRepeat] ?? values)}
      />
      {values.often === 'custom' && (
        <FieldRow>
          <NumberField form={form} name="repeat.every" label="Every" className="min-w-20 flex-1" />
          <SelectField
            form={form}
            name="repeat.unit"
            label="Weeks or months"
            options={UNITS}
            onChosen={(unit) => chooseInterval({ ...values, unit: unit as RepeatValues['unit'] })}
            className="min-w-36 flex-1"
          />
        </FieldRow>
      )}
      {values.often !== 'never' && (
        <>
          {values.unit === 'week' ? (
            <WeekdaysField form={form} day={day} />
          ) : (
            day && <MonthDayField form={form} values={values} day={day} />
          )}
          <ChoiceField form={form} name="repeat.ends" label="Ends" options={ENDS} />
          {values.ends === 'until' && <DateField form={form} name="repeat.until" label="No visits after" />}
          {values.ends === 'count' && (
            <NumberField
              form={form}
              name="repeat.count"
              label="Visits in all"
              hint="From the very first visit, skipped ones included."
            />
          )}
        </>
      )}
    </>
  );
}
