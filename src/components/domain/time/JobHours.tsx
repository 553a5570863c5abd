import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Avatar, LoadNotice, Pill, Row, RowCard, Section, Text } from '@/components/ui';
import { needsReview } from '@/domain/time/flags';
import { totalsOf } from '@/domain/time/wages';
import { useList } from '@/hooks/useFetched';
import { useTable } from '@/hooks/useRecords';
import { useFormat, useMay } from '@/hooks/useSession';
import { RUNNING, timesOf } from './wording';

/** The time clocked on a job: everyone's for an admin, their own for staff. Nothing until there is some. */
export function JobHours({ jobId }: { jobId: string }): ReactNode {
  const format = useFormat();
  const manages = useMay('time:manage');
  const members = useTable('members');
  const entries = useList('timeEntries', { jobId });
  if (entries.records.length === 0) return entries.state === 'failed' && <LoadNotice of={entries} />;

  const { minutes, wageMinor } = totalsOf(entries.records);
  return (
    <Section
      title={manages ? 'Hours' : 'Your hours'}
      aside={minutes > 0 ? `${format.hours(minutes)} h · ${format.money(wageMinor)} in wages` : undefined}
    >
      <RowCard>
        {entries.records.map((entry) => {
          const name = members.get(entry.memberId)?.name ?? '';
          return (
            <Row
              key={entry.id}
              lead={<Avatar name={name} />}
              icon={needsReview(entry) ? 'flag' : undefined}
              tone="red"
              title={name}
              detail={`${format.day(entry.day)} · ${timesOf(entry, format)}`}
              end={
                entry.clockOut ? (
                  <Text variant="figure">{format.hours(entry.minutes)} h</Text>
                ) : (
                  <Pill {...RUNNING} />
                )
              }
              onPress={manages ? () => router.push(`/timesheets/${entry.id}`) : undefined}
            />
          );
        })}
      </RowCard>
    </Section>
  );
}
