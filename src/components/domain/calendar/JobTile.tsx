import clsx from 'clsx';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon, Text, View } from '@/components/ui';
import { needsCleaner } from '@/domain/jobs/status';
import { briefTimes } from '@/domain/schedule/briefTimes';
import type { Span } from '@/domain/schedule/periods';
import { firstName } from '@/domain/text/words';
import { useFormat } from '@/hooks/useSession';
import { TINT_CLASS } from '@/theme/tones';
import type { Job } from '@contracts/jobs';
import { useCrew } from '../jobs/CrewLine';
import { UnsentPill } from '../outbox/Unsent';
import { JOB_STATUS } from '../statuses';
import { useCustomerName } from './useCustomerName';

/** The look of a job while it is being dragged. */
export const LIFTED = 'overflow-hidden rounded-tile border-2 border-blue bg-blue-fill shadow-lg';

interface TileWordsProps {
  job: Job;
  /** The day on which it is drawn. */
  day: Span;
  /** A line that names the crew. Without it, a crew of several is counted. */
  namesCrew?: boolean;
  /** There is room for two lines only, so the status is just its icon. */
  short?: boolean;
}

function CrewNames({ job }: { job: Job }): ReactNode {
  const names = useCrew(job).map(({ name }) => firstName(name));
  return (
    <Text variant="fine" ink={needsCleaner(job) ? 'amber' : 'grey'} numberOfLines={1}>
      {names.join(', ') || 'Unassigned'}
    </Text>
  );
}

export function TileWords({ job, day, namesCrew, short }: TileWordsProps): ReactNode {
  const format = useFormat();
  const customer = useCustomerName(job);
  const { label, icon, tone } = JOB_STATUS[job.status];
  const statusIcon = <Icon name={icon} ink={tone} size="small" />;
  const name = (
    <Text variant="tag" numberOfLines={1} className="shrink">
      {customer}
    </Text>
  );
  return (
    <View className="py-1 pl-1.25">
      {short ? (
        <View className="flex-row items-center gap-0.5">
          {statusIcon}
          {name}
        </View>
      ) : (
        name
      )}
      <Text variant="fine" ink="grey" numberOfLines={1}>
        {briefTimes(job, day, format)}
      </Text>
      {namesCrew && <CrewNames job={job} />}
      {!short && (
        <View className="flex-row flex-wrap items-center justify-between">
          <View className="max-w-full flex-row items-center gap-0.5">
            {statusIcon}
            <Text variant="tag" ink={tone} numberOfLines={1} className="shrink">
              {label}
            </Text>
          </View>
          {!namesCrew && job.assigneeIds.length > 1 && (
            <View className="flex-row items-center gap-0.5 pr-1">
              <Icon name="people" ink="grey" size="small" />
              <Text variant="fine" ink="grey">
                {job.assigneeIds.length}
              </Text>
            </View>
          )}
          <UnsentPill id={job.id} />
        </View>
      )}
    </View>
  );
}

interface JobTileProps {
  job: Job;
  /** It is being dragged, and this is the place that it left. */
  vacated?: boolean;
  className?: string;
  children: ReactNode;
}

/** A job in its status's colour, which opens when pressed. */
export function JobTile({ job, vacated, className, children }: JobTileProps): ReactNode {
  const format = useFormat();
  const customer = useCustomerName(job);
  const crew = useCrew(job).map(({ name }) => name);
  const { label, tone } = JOB_STATUS[job.status];
  const tint =
    tone === 'blue' && needsCleaner(job) ? 'border-dashed border-blue bg-blue-fill' : TINT_CLASS[tone];
  return (
    <Pressable
      role="button"
      aria-label={[
        customer,
        format.timeRange(job.start, job.end),
        crew.join(' and ') || 'Unassigned',
        label,
      ].join(', ')}
      onPress={vacated ? undefined : () => router.push(`/jobs/${job.id}`)}
      className={clsx(
        'min-h-target overflow-hidden rounded-tile border active:opacity-70',
        vacated ? 'border-dashed border-outline bg-soft' : tint,
        className,
      )}
    >
      {children}
    </Pressable>
  );
}
