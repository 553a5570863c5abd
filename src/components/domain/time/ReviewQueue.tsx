import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { LongCard, Row, Section } from '@/components/ui';
import { FLAG_WORDS } from '@/domain/time/flags';
import { useToday } from '@/hooks/useNow';
import { useTable } from '@/hooks/useRecords';
import { useFormat } from '@/hooks/useSession';
import type { TimeClaim, TimeEntry } from '@contracts/time';
import { timesOf } from './wording';

function ReviewRow({ item }: { item: TimeClaim | TimeEntry }): ReactNode {
  const format = useFormat();
  const name = useTable('members').get(item.memberId)?.name;
  const detail = `${format.relativeDay(item.day, useToday())} · ${timesOf(item, format)}`;
  return 'flags' in item ? (
    <Row
      icon="flag"
      tone="red"
      title={`${item.flags.map((flag) => FLAG_WORDS[flag].label).join(', ') || 'Still running'} · ${name}`}
      detail={detail}
      onPress={() => router.push(`/timesheets/${item.id}`)}
    />
  ) : (
    <Row
      icon="hourglass"
      tone="amber"
      title={`To approve · ${name}`}
      detail={detail}
      onPress={() => router.push(`/timesheets/claims/${item.id}`)}
    />
  );
}

interface ReviewQueueProps {
  title: string;
  aside: string;
  items: (TimeClaim | TimeEntry)[];
}

/** Claims, and entries that are flagged or still run, each one tap from its fix. */
export function ReviewQueue({ items, ...heading }: ReviewQueueProps): ReactNode {
  return (
    <Section {...heading}>
      <LongCard items={items} atFirst={4} row={(item) => <ReviewRow key={item.id} item={item} />} />
    </Section>
  );
}
