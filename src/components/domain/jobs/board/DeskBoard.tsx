import { type ReactNode, useMemo } from 'react';
import {
  AddButton,
  Button,
  LoadNotice,
  LongList,
  Pill,
  Screen,
  SearchBox,
  Text,
  View,
} from '@/components/ui';
import { isOpen } from '@/domain/jobs/status';
import { plural } from '@/domain/text/words';
import { type JobStatus, jobStatusSchema } from '@contracts/jobs';
import { JOB_STATUS } from '../../statuses';
import { BoardCard } from './BoardCard';
import { CleanerFilter, DatesSwitch, NoJobs } from './BoardFilters';
import { DatesButton } from './DatesButton';
import type { Board } from './useBoard';

function StatusColumn({ board, status }: { board: Board; status: JobStatus }): ReactNode {
  const inOrder = board.byStatus[status];
  // What is over reads from the latest back.
  const jobs = useMemo(() => (isOpen({ status }) ? inOrder : [...inOrder].reverse()), [inOrder, status]);
  return (
    <View
      role="region"
      aria-label={JOB_STATUS[status].label}
      className="flex-1 overflow-hidden rounded-card border border-line bg-soft"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-1 p-3">
        <Pill {...JOB_STATUS[status]} />
        <Text variant="small" ink="grey">
          {plural(jobs.length, 'job')}
        </Text>
      </View>
      <LongList
        key={board.dates.from}
        items={jobs}
        itemHeight={160}
        above={200}
        draw={(item) => (
          <View className="px-2 pb-2">
            <BoardCard job={item} under="status" next={item === board.next} />
          </View>
        )}
      />
    </View>
  );
}

export function DeskBoard({ board }: { board: Board }): ReactNode {
  return (
    <Screen
      title="Jobs"
      subtitle={board.summary}
      wide
      fixed
      actions={
        <>
          {!board.current && <Button kind="secondary" label="Today" onPress={board.showThisWeek} />}
          <DatesSwitch board={board} />
          <DatesButton board={board} />
          <AddButton label="New job" onPress={board.addJob} />
        </>
      }
    >
      <View className="flex-row items-start gap-4">
        <View className="flex-1">
          <CleanerFilter board={board} />
        </View>
        <SearchBox
          placeholder="Customer, job or address"
          value={board.search}
          onChangeText={board.setSearch}
          className="w-1/4 min-w-64"
        />
      </View>
      <LoadNotice of={board.loading} />
      {board.jobs.length === 0 && board.loading.state === 'ready' ? (
        <NoJobs board={board} />
      ) : (
        <View className="flex-1 flex-row gap-3 pb-5">
          {jobStatusSchema.options.map((status) => (
            <StatusColumn key={status} board={board} status={status} />
          ))}
        </View>
      )}
    </Screen>
  );
}
