import type { ReactNode } from 'react';
import { Hero, HeroProgress, Text, View } from '@/components/ui';
import { plural } from '@/domain/text/words';
import type { Job } from '@contracts/jobs';

interface DayHeroProps {
  /** Over the count: a greeting, or the date. */
  title: string;
  /** Today's. Cancelled ones are not counted. */
  jobs: Job[];
  /** Under the bar. */
  detail?: ReactNode;
}

/** How far today's work has got. */
export function DayHero({ title, jobs, detail }: DayHeroProps): ReactNode {
  const planned = jobs.filter(({ status }) => status !== 'cancelled').length;
  const done = jobs.filter(({ status }) => status === 'completed').length;
  return (
    <Hero>
      <Text variant="value" ink="white">
        {title}
      </Text>
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="display" ink="white" className="shrink">
          {planned === 0 ? 'No jobs today' : `${done} of ${plural(planned, 'job')} done`}
        </Text>
        {planned > 0 && (
          <Text variant="strong" ink="white" className="shrink-0">
            {Math.floor((100 * done) / planned)}%
          </Text>
        )}
      </View>
      <HeroProgress fraction={done / planned} label="Jobs done today" />
      {detail ? (
        <Text variant="small" ink="white">
          {detail}
        </Text>
      ) : null}
    </Hero>
  );
}
