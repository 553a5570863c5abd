import type { ReactNode } from 'react';
import { Section } from '@/components/ui';
import { plural } from '@/domain/text/words';
import { useToday } from '@/hooks/useNow';
import { useFormat } from '@/hooks/useSession';
import type { Day } from '@contracts/stored';
import { AwayTags } from '../crew/AwayTags';

export function DayHeading({
  day,
  count,
  children,
}: {
  day: Day;
  count: number;
  children?: ReactNode;
}): ReactNode {
  const date = useFormat().day(day);
  return (
    <Section
      title={day === useToday() ? `Today, ${date}` : date}
      aside={count > 0 ? plural(count, 'job') : 'No jobs'}
      className="pb-2"
    >
      <AwayTags day={day} />
      {children}
    </Section>
  );
}
