/** The controls that the board has on a phone and on a desk alike. */
import type { ReactNode } from 'react';
import { Button, ChoiceChip, ChoiceRow, EmptyPanel, PeriodSwitch, SelectBox, View } from '@/components/ui';
import { daysBetween } from '@/domain/calendar/days';
import { EVERYONE, stepDates, UNASSIGNED } from '@/domain/jobs/board';
import { useFormat } from '@/hooks/useSession';
import { useTeam } from '../useTeam';
import type { Board } from './useBoard';

/** A larger team is chosen from a list. */
const MOST_CHIPS = 5;

export function DatesSwitch({ board: { dates, filter } }: { board: Board }): ReactNode {
  return (
    <PeriodSwitch
      title={useFormat().dayRange(dates)}
      unit={daysBetween(dates.from, dates.to) === 6 ? 'week' : 'dates'}
      onStep={(direction) => filter(stepDates(dates, direction))}
    />
  );
}

export function CleanerFilter({ board: { assignee, unassigned, filter } }: { board: Board }): ReactNode {
  const team = useTeam([assignee]);
  const chip = (value: string, label: string, count?: number): ReactNode => (
    <ChoiceChip
      key={value}
      label={label}
      count={count}
      selected={value === assignee}
      onPress={() => filter({ assignee: value })}
    />
  );
  return (
    <ChoiceRow label="Cleaner">
      {chip(EVERYONE, 'Everyone')}
      {chip(UNASSIGNED, 'Unassigned', unassigned)}
      {team.length <= MOST_CHIPS ? (
        team.map(({ id, name }) => chip(id, name))
      ) : (
        <View className="w-56 grow desk:grow-0">
          <SelectBox
            label="Cleaner"
            placeholder="One cleaner"
            options={team.map(({ id, name }) => ({ value: id, label: name }))}
            value={assignee}
            onChange={(id) => filter({ assignee: id })}
          />
        </View>
      )}
    </ChoiceRow>
  );
}

export function NoJobs({ board }: { board: Board }): ReactNode {
  function clear(): void {
    board.setSearch('');
    board.filter({ assignee: undefined, status: undefined });
  }
  return board.search || board.assignee || board.status ? (
    <EmptyPanel icon="search-outline" title="No jobs match" detail="Try other dates, or clear the filters.">
      <Button kind="secondary" label="Clear filters" onPress={clear} />
    </EmptyPanel>
  ) : (
    <EmptyPanel
      icon="briefcase-outline"
      title="No jobs on these dates"
      detail="Schedule one yourself, or accept a booking request."
    >
      <Button icon="add" label="Schedule a job" onPress={board.addJob} />
    </EmptyPanel>
  );
}
