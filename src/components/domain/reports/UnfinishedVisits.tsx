import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import {
  Button,
  type Column,
  confirm,
  DataList,
  EmptyPanel,
  Pill,
  Row,
  Screen,
  TickBox,
  toast,
  View,
} from '@/components/ui';
import { dayOf } from '@/domain/calendar/days';
import { customerName } from '@/domain/customers/names';
import { toggled } from '@/domain/lists';
import { unfinishedBy } from '@/domain/reports/monthEnd';
import { plural } from '@/domain/text/words';
import { useAction } from '@/hooks/useAction';
import { useList } from '@/hooks/useFetched';
import { useToday } from '@/hooks/useNow';
import { useOccasion, useRecords, useTable } from '@/hooks/useRecords';
import { useFormat, useWorkspace } from '@/hooks/useSession';
import { goBack } from '@/utils/goBack';
import type { Job, JobStatus } from '@contracts/jobs';
import type { Day } from '@contracts/stored';
import { UnsentPill } from '../outbox/Unsent';
import { useCrewNames } from '../series/useCrewNames';
import { JOB_STATUS } from '../statuses';

/** Visits that are over and were neither completed nor cancelled, to settle many at once. */
export function UnfinishedVisits({ to }: { to?: Day }): ReactNode {
  const { change } = useWorkspace();
  const format = useFormat();
  const occasion = useOccasion();
  const today = useToday();
  const customers = useTable('customers');
  const crewOf = useCrewNames();
  const lastDay = to ?? today;
  // Those in progress are always on the device.
  const loading = useList('jobs', { status: 'scheduled', to: lastDay });
  const visits = useRecords('jobs', unfinishedBy(lastDay, occasion), { by: 'start' });
  const [ticked, setTicked] = useState(new Set<string>());
  const chosen = visits.filter(({ id }) => ticked.has(id));

  const move = ({ id, status: seen }: Job, status: JobStatus): Promise<Job> =>
    change('updateJob', { id, status, was: { status: seen } });

  const settle = useAction(async (status: 'completed' | 'cancelled') => {
    const howMany = plural(chosen.length, 'visit');
    const question = {
      title: `Cancel ${howMany}?`,
      message: 'Cancelled visits are not billed. Hours clocked on them are kept.',
      action: 'Cancel visits',
    };
    if (status === 'cancelled' && !(await confirm(question))) return;
    for (const job of chosen) {
      const unstarted = status === 'completed' && job.status === 'scheduled';
      await move(unstarted ? await move(job, 'in_progress') : job, status);
    }
    toast.done(`${howMany} ${status}`);
  });

  const nameOf = ({ customerId }: Job): string => customerName(customers.get(customerId));
  const dateOf = ({ start }: Job): string => format.date(dayOf(start, occasion.business.timeZone));
  const pillsOf = ({ id, status }: Job): ReactNode => (
    <View className="flex-row flex-wrap gap-1 pb-2.5 desk:pb-0">
      <Pill {...JOB_STATUS[status]} />
      <UnsentPill id={id} />
    </View>
  );
  const columns: Column<Job>[] = [
    { title: 'Customer', share: 3, cell: nameOf },
    { title: 'Date', share: 2, cell: dateOf },
    { title: 'Job', share: 3, cell: ({ title }) => title },
    { title: 'Crew', share: 2, cell: crewOf },
    { title: 'Status', share: 2, cell: pillsOf },
  ];
  const tick = (jobs: Job[], on: boolean): void => setTicked(toggled(ticked, jobs, on));

  return (
    <Screen
      title="Visits never finished"
      subtitle={`Up to ${format.date(lastDay)}`}
      back="/close-month"
      wide
      fixed
      footer={
        visits.length > 0 && (
          <View className="flex-row flex-wrap items-center justify-end gap-2.5">
            {chosen.length > 0 && (
              <Button
                kind="destructive"
                label="Not done"
                onPress={() => settle.run('cancelled')}
                className="grow desk:grow-0"
              />
            )}
            <Button
              label={chosen.length > 0 ? `Complete ${plural(chosen.length, 'visit')}` : 'Complete'}
              busy={settle.busy}
              whyNot={chosen.length === 0 && 'Tick the visits to settle.'}
              onPress={() => settle.run('completed')}
              className="grow desk:grow-0"
            />
          </View>
        )
      }
    >
      <DataList
        items={visits}
        loading={loading}
        header={
          visits.length > 1 && (
            <View className="px-[18px]">
              <TickBox
                label={`All ${visits.length} visits`}
                value={chosen.length > 0 && (chosen.length === visits.length || 'mixed')}
                set={(on) => tick(visits, on)}
              />
            </View>
          )
        }
        lead={(job) => (
          <TickBox
            bare
            label={`${nameOf(job)}, ${dateOf(job)}`}
            value={ticked.has(job.id)}
            set={(on) => tick([job], on)}
          />
        )}
        columns={columns}
        row={(job) => (
          <>
            <Row title={nameOf(job)} detail={`${dateOf(job)} · ${job.title} · ${crewOf(job)}`} />
            {pillsOf(job)}
          </>
        )}
        onOpen={({ id }) => router.push(`/jobs/${id}`)}
        empty={
          <EmptyPanel
            icon="checkmark-done-outline"
            title="Every visit is finished"
            detail="Each one is completed or cancelled."
          >
            <Button label="Go on closing" onPress={() => goBack('/close-month')} />
          </EmptyPanel>
        }
      />
    </Screen>
  );
}
