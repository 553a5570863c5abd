import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { AddButton, ChoiceChip, ChoiceRow, RoundButton, Screen, SearchBox } from '@/components/ui';
import { useToday } from '@/hooks/useNow';
import { type Job, type JobStatus, jobStatusSchema } from '@contracts/jobs';
import { JOB_STATUS } from '../../statuses';
import { JobAgenda } from '../JobAgenda';
import { BoardCard } from './BoardCard';
import { CleanerFilter, DatesSwitch, NoJobs } from './BoardFilters';
import { DatesButton } from './DatesButton';
import type { Board } from './useBoard';

/** On a narrower phone, icons would push the chips onto a third row. */
const WIDTH_FOR_ICONS = 390;

export function PhoneBoard({ board }: { board: Board }): ReactNode {
  const { status, filter } = board;
  const { width } = useWindowDimensions();
  const today = useToday();
  const [opened, setOpened] = useState(false);
  const searching = opened || Boolean(board.search || board.assignee);
  const jobsThatAre = (wanted?: JobStatus): Job[] => (wanted ? board.byStatus[wanted] : board.jobs);

  function stopSearching(): void {
    setOpened(false);
    board.setSearch('');
    filter({ assignee: undefined });
  }

  return (
    <Screen
      title="Jobs"
      subtitle={board.summary}
      fixed
      actions={
        <>
          {searching ? (
            <RoundButton icon="close" label="Close search and filters" onPress={stopSearching} />
          ) : (
            <RoundButton icon="search-outline" label="Search and filter" onPress={() => setOpened(true)} />
          )}
          <DatesButton board={board} />
          <AddButton label="New job" onPress={board.addJob} />
        </>
      }
    >
      {searching && (
        <SearchBox
          placeholder="Customer, job or address"
          value={board.search}
          onChangeText={board.setSearch}
        />
      )}
      <JobAgenda
        // Opening the filters brings the top of the list, where they are, back into view.
        key={String(searching)}
        jobs={jobsThatAre(status)}
        first={board.current ? today : undefined}
        card={(job) => <BoardCard job={job} under="day" next={job === board.next} />}
        loading={board.loading}
        empty={<NoJobs board={board} />}
        header={
          <>
            {searching && <CleanerFilter board={board} />}
            <DatesSwitch board={board} />
            <ChoiceRow label="Status">
              {[undefined, ...jobStatusSchema.options].map((option) => (
                <ChoiceChip
                  key={option ?? 'all'}
                  label={option ? JOB_STATUS[option].label : 'All'}
                  icon={option && width >= WIDTH_FOR_ICONS ? JOB_STATUS[option].icon : undefined}
                  count={jobsThatAre(option).length}
                  selected={option === status}
                  onPress={() => filter({ status: option })}
                />
              ))}
            </ChoiceRow>
          </>
        }
      />
    </Screen>
  );
}
