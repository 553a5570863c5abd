/** The parts of the job form that a service fills in. A business that uses none of them hardly sees them. */
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Button, TickField } from '@/components/ui';
import { MINUTE_MS } from '@/domain/calendar/days';
import { timesFrom, wallLength } from '@/domain/jobs/times';
import { afterChoosing, tasksIn } from '@/domain/services/defaults';
import { useRecords } from '@/hooks/useRecords';
import { ChecklistField } from '../../services/ChecklistField';
import { HOURLY_HINT } from '../../services/wording';
import type { JobEditor } from './jobValues';

/** Gives what to call with the names of the former service and the one just chosen. */
export function useServiceDefaults({ getValues, setValue }: JobEditor): (...names: [string, string]) => void {
  const services = useRecords('services');
  return (...names) => {
    const values = getValues();
    const length = wallLength(values);
    const held = {
      ...values,
      checklist: tasksIn(values.checklist),
      durationMinutes: length ? length / MINUTE_MS : null,
    };
    const [former, chosen] = names.map((wanted) => services.find(({ name }) => name === wanted));
    const { priceMinor, hourly, checklist, durationMinutes } = afterChoosing(held, former, chosen);
    setValue('priceMinor', priceMinor);
    setValue('hourly', hourly);
    setValue('checklist', checklist.join('\n'));

    const times = durationMinutes && timesFrom(values.day, values.startTime, durationMinutes * MINUTE_MS);
    if (!times) return;
    setValue('endTime', times.endTime);
    setValue('endDay', times.endDay);
    setValue('severalDays', times.severalDays);
  };
}

/** True from the first time that `now` is, so that a field does not vanish as it is emptied. */
function useOnce(now: boolean): boolean {
  const [ever, setEver] = useState(now);
  if (now && !ever) setEver(true);
  return ever;
}

export function HourlyField({ form }: { form: JobEditor }): ReactNode {
  const offered = useRecords('services', { hourly: true }).length > 0;
  const shown = useOnce(useWatch({ control: form.control, name: 'hourly' }) || offered);
  return shown && <TickField form={form} name="hourly" label="The price is by the hour" hint={HOURLY_HINT} />;
}

export function JobChecklistField({ form }: { form: JobEditor }): ReactNode {
  const [asked, setAsked] = useState(false);
  return useOnce(useWatch({ control: form.control, name: 'checklist' }) !== '' || asked) ? (
    <ChecklistField form={form} name="checklist" />
  ) : (
    <Button
      kind="plain"
      icon="add"
      label="Add a checklist"
      onPress={() => setAsked(true)}
      className="-ml-4 self-start"
    />
  );
}
