import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Text, View } from '@/components/ui';
import { monthOf } from '@/domain/calendar/days';
import { awayOn } from '@/domain/crew/absences';
import { jobsOn } from '@/domain/schedule/periods';
import { useRecords } from '@/hooks/useRecords';
import { useBusiness, useFormat } from '@/hooks/useSession';
import type { Job } from '@contracts/jobs';
import type { Day } from '@contracts/stored';
import { DayButton } from './DayButton';

interface WeeksProps {
  /** A month's page, or the one week of a strip. */
  weeks: Day[][];
  selected: Day;
  jobs: Job[];
  roomy?: boolean;
  onChoose(day: Day): void;
}

/** Days to choose from, under the names of the weekdays. */
export function Weeks({ weeks, selected, jobs, roomy, onChoose }: WeeksProps): ReactNode {
  const format = useFormat();
  const { timeZone } = useBusiness();
  const absences = useRecords('absences');
  const month = monthOf(selected);
  // Keyed by place, so that another month writes its numbers into the same grid.
  return (
    <View role="radiogroup" aria-label="Days">
      <View aria-hidden className="flex-row">
        {weeks[0].map((day, column) => (
          <Text key={column} variant="fine" ink="grey" numberOfLines={1} className="flex-1 text-center">
            {format.weekday(day)}
          </Text>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} className={clsx('flex-row', roomy && 'mt-1 border-t border-line pt-1')}>
          {week.map((day, column) => (
            <DayButton
              key={column}
              away={awayOn({ from: day, to: day }, absences)}
              day={day}
              jobs={jobsOn(day, jobs, timeZone)}
              selected={day === selected}
              outside={weeks.length > 1 && (day < month.from || day > month.to)}
              roomy={roomy}
              onPress={onChoose}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
