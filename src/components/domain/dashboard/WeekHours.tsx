import type { ReactNode } from 'react';
import { Section, Text, View } from '@/components/ui';
import { useSize } from '@/components/ui/useSize';
import { type DayRange, daysIn } from '@/domain/calendar/days';
import { totalsOf } from '@/domain/time/wages';
import { useFormat } from '@/hooks/useSession';
import type { Day } from '@contracts/stored';
import type { TimeEntry } from '@contracts/time';
import { HoursChart } from '../frame/later';

export function WeekHours({
  week,
  today,
  entries,
}: {
  week: DayRange;
  today: Day;
  entries: TimeEntry[];
}): ReactNode {
  const format = useFormat();
  const [{ width, height }, measure] = useSize();
  const days = daysIn(week).map((day) => ({
    label: day === today ? 'Today' : format.weekday(day),
    minutes: totalsOf(entries.filter((entry) => entry.day === day)).minutes,
    isToday: day === today,
  }));
  return (
    <Section title="Hours this week" aside={`${format.shortDate(week.from)} – ${format.shortDate(week.to)}`}>
      <View className="overflow-hidden rounded-card border border-line bg-white">
        <View onLayout={measure} className="h-48 justify-center">
          {width > 0 && <HoursChart days={days} width={width} height={height} />}
          {days.every(({ minutes }) => minutes === 0) && (
            <Text ink="muted" className="absolute inset-x-6 pb-8 text-center">
              Hours show here as your crew clocks out.
            </Text>
          )}
        </View>
      </View>
    </Section>
  );
}
