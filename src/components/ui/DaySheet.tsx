import clsx from 'clsx';
import { type ReactNode, useState } from 'react';
import { Pressable } from 'react-native';
import { addMonths, monthOf, weeksOfMonth } from '@/domain/calendar/days';
import { useToday } from '@/hooks/useNow';
import { useBusiness, useFormat } from '@/hooks/useSession';
import { lengths } from '@/theme/tokens';
import type { Day } from '@contracts/stored';
import { Button } from './Button';
import { PeriodSwitch } from './PeriodSwitch';
import { View } from './plain';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Room for the longest month, so that the arrows stay where they are. */
const MOST_WEEKS = 6;

interface DaySheetProps {
  title: string;
  selected: Day | null;
  onChoose(day: Day): void;
  onClose(): void;
}

/** A month's page to choose a day from. */
export function DaySheet({ title, selected, onChoose, onClose }: DaySheetProps): ReactNode {
  const format = useFormat();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(selected ?? today));
  const weeks = weeksOfMonth(month.from, useBusiness().weekStartsOn);

  function choose(day: Day): void {
    onChoose(day);
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button kind="secondary" label="Today" onPress={() => choose(today)} />}
    >
      <PeriodSwitch
        title={format.month(month.from)}
        unit="month"
        onStep={(step) => setMonth(monthOf(addMonths(month.from, step)))}
      />
      <View aria-hidden className="flex-row">
        {weeks[0].map((day) => (
          <Text key={day} variant="fine" ink="muted" className="flex-1 text-center">
            {format.weekday(day)}
          </Text>
        ))}
      </View>
      <View style={{ minHeight: MOST_WEEKS * lengths.target }}>
        {weeks.map((week) => (
          <View key={week[0]} className="flex-row">
            {week.map((day) => (
              <Pressable
                key={day}
                role="button"
                aria-label={format.date(day)}
                aria-current={day === selected ? 'date' : undefined}
                onPress={() => choose(day)}
                className={clsx(
                  'min-h-target flex-1 items-center justify-center rounded-field active:opacity-60',
                  day === selected ? 'bg-blue' : day === today && 'bg-blue-fill',
                )}
              >
                <Text
                  variant={day >= month.from && day <= month.to ? 'strong' : 'small'}
                  ink={day === selected ? 'white' : 'ink'}
                >
                  {Number(day.slice(8))}
                </Text>
              </Pressable>
            ))}
          </View>
        ))}
      </View>
    </Sheet>
  );
}
