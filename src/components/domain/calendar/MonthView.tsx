import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { View } from '@/components/ui';
import { addDays, daysIn, weeksOfMonth } from '@/domain/calendar/days';
import { DAYS_AHEAD } from '@/domain/schedule/periods';
import { useDesk } from '@/hooks/useDesk';
import { useToday } from '@/hooks/useNow';
import { useBusiness } from '@/hooks/useSession';
import type { Job } from '@contracts/jobs';
import type { Day } from '@contracts/stored';
import { Agenda } from './Agenda';
import { Weeks } from './Weeks';

interface MonthViewProps {
  day: Day;
  jobs: Job[];
  roomy: boolean;
  onChoose(day: Day): void;
  onAdd?(day: Day): void;
}

/** The month, and the jobs of the chosen day. Today's are followed by those that are coming up. */
export function MonthView({ day, jobs, roomy, onChoose, onAdd }: MonthViewProps): ReactNode {
  const { weekStartsOn } = useBusiness();
  const desk = useDesk();
  const days = day === useToday() ? daysIn({ from: day, to: addDays(day, DAYS_AHEAD) }) : [day];

  const page = (
    <View className="rounded-card border border-line bg-white px-1.5 pt-3 pb-2">
      <Weeks
        weeks={weeksOfMonth(day, weekStartsOn)}
        selected={day}
        jobs={jobs}
        roomy={roomy}
        onChoose={onChoose}
      />
    </View>
  );
  if (!desk) return <Agenda days={days} jobs={jobs} header={page} onAdd={onAdd} />;
  return (
    <View className="flex-1 flex-row gap-4">
      <View className="flex-5">
        <ScrollView>{page}</ScrollView>
      </View>
      <View className="flex-2">
        <Agenda key={day} days={days} jobs={jobs} onAdd={onAdd} />
      </View>
    </View>
  );
}
