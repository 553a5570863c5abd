import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, type Column, DataList, EmptyPanel, Notice, Row, Screen, Section } from '@/components/ui';
import { dayOf } from '@/domain/calendar/days';
import { customerName } from '@/domain/customers/names';
import { isOpen } from '@/domain/jobs/status';
import { plural } from '@/domain/text/words';
import { useList } from '@/hooks/useFetched';
import { useToday } from '@/hooks/useNow';
import { useRecords, useTable } from '@/hooks/useRecords';
import { useBusiness, useFormat } from '@/hooks/useSession';
import type { Job } from '@contracts/jobs';
import type { Member } from '@contracts/members';
import { MemberSeries } from '../series/MemberSeries';

/** What someone who was removed leaves behind for the admin to settle. */
export function FormerMember({ member: { id, name } }: { member: Member }): ReactNode {
  const format = useFormat();
  const today = useToday();
  const { timeZone } = useBusiness();
  const customers = useTable('customers');
  const [open] = useRecords('timeEntries', { memberId: id, clockOut: null });
  const assigned = useList('jobs', { assigneeId: id, from: today });
  const jobs = assigned.records.filter(isOpen);

  const who = (job: Job): string => customerName(customers.get(job.customerId));
  const when = ({ start, end }: Job): string =>
    `${format.relativeDay(dayOf(start, timeZone), today)} · ${format.timeRange(start, end)}`;
  const columns: Column<Job>[] = [
    { title: 'Customer', cell: who },
    { title: 'When', cell: when },
  ];
  const openHours = (): void => router.push(`/timesheets?memberId=${id}&day=${open?.day ?? today}`);

  return (
    <Screen
      title={name}
      subtitle="Removed from the team"
      back="/settings/team"
      fixed
      footer={<Button kind="secondary" icon="time-outline" label="See their hours" onPress={openHours} />}
    >
      <DataList
        items={jobs}
        loading={assigned}
        header={
          <>
            {open && (
              <Notice tone="amber" title="Still clocked in" detail={format.moment(open.clockIn, today)}>
                <Button kind="secondary" label="Close the entry" onPress={openHours} />
              </Notice>
            )}
            <MemberSeries memberId={id} />
            {jobs.length > 0 && <Section title="Jobs to hand over" aside={plural(jobs.length, 'job')} />}
          </>
        }
        columns={columns}
        row={(job) => <Row icon="briefcase-outline" title={who(job)} detail={when(job)} />}
        onOpen={(job) => router.push(`/jobs/${job.id}/edit`)}
        empty={
          <EmptyPanel
            icon="checkmark-done-outline"
            title="No jobs to hand over"
            detail={`${name} is on no coming job.`}
          />
        }
      />
    </Screen>
  );
}
