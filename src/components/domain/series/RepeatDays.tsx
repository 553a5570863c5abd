import type { ReactNode } from 'react';
import { ChoiceChip, ChoiceField, FieldFrame, useField, View } from '@/components/ui';
import { inWeekOrder, nthOf } from '@/domain/series/repeat';
import { daysInWords, WEEKDAYS } from '@/domain/series/words';
import { useToday } from '@/hooks/useNow';
import { useBusiness } from '@/hooks/useSession';
import { LAST } from '@contracts/series';
import type { Day } from '@contracts/stored';
import type { JobEditor, JobValues } from '../jobs/form/jobValues';
import { BY_DATE, isLastOfItsMonth, nearestOn, repeatOf, type RepeatValues } from './repeatValues';

const LABEL = 'On';

export function WeekdaysField({ form, day }: { form: JobEditor; day?: Day }): ReactNode {
  const { value, error, set } = useField<number[], JobValues>({
    form,
    name: 'repeat.weekdays',
    label: LABEL,
  });
  const { weekStartsOn } = useBusiness();
  const today = useToday();

  function toggle(weekday: number): void {
    const weekdays = value.includes(weekday)
      ? value.filter((other) => other !== weekday)
      : [...value, weekday];
    set(weekdays);
    if (day) form.setValue('day', nearestOn(weekdays, day, today));
  }

  return (
    <FieldFrame label={LABEL} error={error}>
      <View role="group" aria-label="Weekdays" className="flex-row flex-wrap gap-2">
        {inWeekOrder([...WEEKDAYS.keys()], weekStartsOn).map((weekday) => (
          <View key={weekday} className="min-w-16 basis-[23%] desk:grow desk:basis-0">
            <ChoiceChip
              multiple
              label={WEEKDAYS[weekday].slice(0, 3)}
              icon={value.includes(weekday) ? 'checkmark-circle' : undefined}
              selected={value.includes(weekday)}
              onPress={() => toggle(weekday)}
            />
          </View>
        ))}
      </View>
    </FieldFrame>
  );
}

/** The ways in which the job's date can recur each month: the 28th, the fourth Thursday, the last Thursday. */
export function MonthDayField(props: { form: JobEditor; values: RepeatValues; day: Day }): ReactNode {
  const { form, values, day } = props;
  const ways = new Set<RepeatValues['nth']>([
    BY_DATE,
    nthOf(day),
    isLastOfItsMonth(day) ? LAST : BY_DATE,
    values.nth,
  ]);
  const options = [...ways].map((nth) => ({ value: nth, label: daysInWords(repeatOf({ ...values, nth })!) }));
  return <ChoiceField form={form} name="repeat.nth" label={LABEL} options={options} />;
}
