import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon, type Status, Text, View } from '@/components/ui';
import { customerName } from '@/domain/customers/names';
import { dayNumber } from '@/domain/schedule/periods';
import { firstName } from '@/domain/text/words';
import { useToday } from '@/hooks/useNow';
import { useTable } from '@/hooks/useRecords';
import { useFormat } from '@/hooks/useSession';
import { palette } from '@/theme/tokens';
import { TINT_CLASS } from '@/theme/tones';
import type { Absence } from '@contracts/crew';
import { type Job, type JobStatus, jobStatusSchema } from '@contracts/jobs';
import type { Day } from '@contracts/stored';
import { JOB_STATUS } from '../statuses';

/** A day with more jobs than this shows how many it has of each status. */
const MOST_SHOWN = 4;

const tally = (jobs: Job[]): { status: JobStatus; count: number; words: string }[] =>
  jobStatusSchema.options.flatMap((status) => {
    const count = jobs.filter((job) => job.status === status).length;
    return count > 0 ? { status, count, words: `${count} ${JOB_STATUS[status].label.toLowerCase()}` } : [];
  });

function Dots({ jobs }: { jobs: Job[] }): ReactNode {
  const many = jobs.length > MOST_SHOWN;
  return (
    <View className={clsx('flex-row gap-0.5 self-center', many ? 'h-1 min-w-6' : 'h-1.5')}>
      {(many ? tally(jobs) : jobs.map(({ status }) => ({ status, count: 0 }))).map(
        ({ status, count }, index) => (
          <View
            key={index}
            className="w-1.5 rounded-full"
            style={{ flexGrow: count, backgroundColor: palette[JOB_STATUS[status].tone] }}
          />
        ),
      )}
    </View>
  );
}

function Chips({ jobs, away }: { jobs: Job[]; away: Absence[] }): ReactNode {
  const customers = useTable('customers');
  const members = useTable('members');
  const ofJobs =
    jobs.length > MOST_SHOWN
      ? tally(jobs)
      : jobs.map(({ status, customerId }) => ({ status, words: customerName(customers.get(customerId)) }));
  const chips: Status[] = ofJobs.map(({ status, words }) => ({ ...JOB_STATUS[status], label: words }));
  if (away.length > 0) {
    const who = away.length > 1 ? away.length : firstName(members.get(away[0].memberId)?.name ?? '');
    chips.unshift({ label: `${who} away`, icon: 'airplane', tone: 'grey' });
  }
  return chips.map(({ label, icon, tone }, index) => (
    <View
      key={index}
      className={clsx('flex-row items-center gap-0.5 rounded-full border px-0.5', TINT_CLASS[tone])}
    >
      <Icon name={icon} ink={tone} size="small" />
      <Text variant="fine" ink={tone} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  ));
}

interface DayButtonProps {
  day: Day;
  /** The day's. */
  jobs: Job[];
  away: Absence[];
  selected: boolean;
  /** It belongs to the month before or after. */
  outside?: boolean;
  /** There is room for words in place of dots. */
  roomy?: boolean;
  onPress(day: Day): void;
}

/** A day of a month or a week, with its jobs in their colours. */
export function DayButton({ day, jobs, away, selected, outside, roomy, onPress }: DayButtonProps): ReactNode {
  const format = useFormat();
  const isToday = useToday() === day;
  const summary = tally(jobs).map(({ words }) => words);
  const plain = away.length > 0 ? 'border-dashed border-outline bg-grey-fill' : 'border-transparent';
  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      aria-label={`${isToday ? 'Today, ' : ''}${format.day(day)}: ${summary.join(', ') || 'no jobs'}${away.length > 0 ? `, ${away.length} away` : ''}`}
      onPress={() => onPress(day)}
      className={clsx(
        'flex-1 gap-0.5 rounded-tile hover:bg-page active:opacity-60',
        roomy ? 'min-h-28 p-1' : 'min-h-target py-0.5',
        roomy && selected && 'bg-page',
      )}
    >
      <View
        className={clsx(
          'h-8 w-8 max-w-full items-center justify-center self-center rounded-full border',
          selected ? 'border-blue bg-blue' : isToday ? 'border-brand bg-blue-fill' : plain,
        )}
      >
        <Text variant={outside ? 'body' : 'strong'} ink={selected ? 'white' : outside ? 'grey' : 'ink'}>
          {dayNumber(day)}
        </Text>
      </View>
      {roomy ? <Chips jobs={jobs} away={away} /> : <Dots jobs={jobs} />}
    </Pressable>
  );
}
