import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button, DaySheet, PeriodSwitch, Segments } from '@/components/ui';
import { type DayRange, monthOf, weekOf } from '@/domain/calendar/days';
import { useToday } from '@/hooks/useNow';
import { useBusiness, useFormat } from '@/hooks/useSession';
import type { Day } from '@contracts/stored';
import { includesDay, periodName, type PeriodUnit, stepped } from './periods';

const UNITS: Record<PeriodUnit, string> = { week: 'Week', month: 'Month', period: 'Custom' };
const ENDS = { from: 'First day', to: 'Last day' };

interface PeriodPickerProps {
  unit: PeriodUnit;
  range: DayRange;
  onChange(period: { unit: PeriodUnit; range: DayRange }): void;
}

export function PeriodPicker({ unit, range, onChange }: PeriodPickerProps): ReactNode {
  const format = useFormat();
  const today = useToday();
  const { weekStartsOn } = useBusiness();
  const [choosing, setChoosing] = useState<keyof DayRange>();

  const day = includesDay(range, today) ? today : range.from;
  const around = { week: weekOf(day, weekStartsOn), month: monthOf(day), period: range };

  function moveEnd(end: keyof DayRange, chosen: Day): void {
    const moved = { ...range, [end]: chosen };
    onChange({ unit, range: moved.from <= moved.to ? moved : { from: chosen, to: chosen } });
  }

  return (
    <>
      <View className="gap-2.5 desk:flex-row desk:flex-wrap desk:items-center desk:justify-between">
        <Segments
          options={UNITS}
          value={unit}
          onChange={(chosen) => onChange({ unit: chosen, range: around[chosen] })}
          className="desk:w-72"
        />
        <View className="desk:w-72">
          <PeriodSwitch
            title={unit === 'month' ? format.month(range.from) : format.dayRange(range)}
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
