import { type ReactNode, useState } from 'react';
import { Button, DaySheet, PeriodSwitch, Segments, View } from '@/components/ui';
import { type DayRange, weekOf } from '@/domain/calendar/days';
import {
  includesDay,
  monthsAround,
  type Period,
  periodName,
  type PeriodUnit,
  stepped,
} from '@/domain/time/periods';
import { useToday } from '@/hooks/useNow';
import { useBusiness, useFormat } from '@/hooks/useSession';
import type { Day } from '@contracts/stored';

const UNITS: Record<PeriodUnit, string> = {
  week: 'Week',
  month: 'Month',
  quarter: 'Quarter',
  year: 'Year',
  '12 months': '12 mo',
  period: 'Custom',
};
const ENDS = { from: 'First day', to: 'Last day' };

interface PeriodPickerProps extends Period {
  units?: PeriodUnit[];
  onChange(period: Period): void;
}

export function PeriodPicker({
  unit,
  range,
  units = ['week', 'month', 'period'],
  onChange,
}: PeriodPickerProps): ReactNode {
  const format = useFormat();
  const today = useToday();
  const { weekStartsOn } = useBusiness();
  const [choosing, setChoosing] = useState<keyof DayRange>();

  const day = includesDay(range, today) ? today : range.from;
  const around = (chosen: PeriodUnit): DayRange =>
    chosen === 'period' ? range : chosen === 'week' ? weekOf(day, weekStartsOn) : monthsAround(day, chosen);
  const titles: Partial<Record<PeriodUnit, string>> = {
    month: format.month(range.from),
    year: range.from.slice(0, 4),
    '12 months': `Year to ${format.month(range.to)}`,
  };

  function moveEnd(end: keyof DayRange, chosen: Day): void {
    const moved = { ...range, [end]: chosen };
    onChange({ unit, range: moved.from <= moved.to ? moved : { from: chosen, to: chosen } });
  }

  return (
    <>
      <View className="gap-2.5 desk:flex-row desk:flex-wrap desk:items-center desk:justify-between">
        <Segments
          options={Object.fromEntries(units.map((name) => [name, UNITS[name]])) as typeof UNITS}
          value={unit}
          onChange={(chosen) => onChange({ unit: chosen, range: around(chosen) })}
          className="desk:min-w-72"
        />
        <View className="desk:w-72">
          <PeriodSwitch
            title={titles[unit] ?? format.dayRange(range)}
            detail={periodName(range, unit, today)}
            unit={unit}
            onStep={(direction) => onChange({ unit, range: stepped(range, unit, direction) })}
          />
        </View>
      </View>
      {unit === 'period' && (
        <View className="flex-row flex-wrap gap-2.5">
          {(['from', 'to'] as const).map((end) => (
            <Button
              key={end}
              kind="secondary"
              label={`${ENDS[end]}: ${format.shortDate(range[end])}`}
              onPress={() => setChoosing(end)}
              className="grow desk:grow-0"
            />
          ))}
        </View>
      )}
      {choosing && (
        <DaySheet
          title={ENDS[choosing]}
          selected={range[choosing]}
          onChoose={(chosen) => moveEnd(choosing, chosen)}
          onClose={() => setChoosing(undefined)}
        />
      )}
    </>
  );
}
