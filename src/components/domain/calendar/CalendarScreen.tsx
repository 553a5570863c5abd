import { type ReactNode, useMemo, useState } from 'react';
import { AddButton, LoadNotice } from '@/components/ui';
import { daysIn } from '@/domain/calendar/days';
import { needsCleaner } from '@/domain/jobs/status';
import { drawnDays, jobsIn, periodOf, spanOf, type Unit } from '@/domain/schedule/periods';
import { firstName, plural } from '@/domain/text/words';
import { useDesk } from '@/hooks/useDesk';
import { useList } from '@/hooks/useFetched';
import { useToday } from '@/hooks/useNow';
import { useByContent } from '@/hooks/useRecords';
import { useBusiness, useFormat, useMay } from '@/hooks/useSession';
import type { Job } from '@contracts/jobs';
import type { Day } from '@contracts/stored';
import { CalendarFrame } from './CalendarFrame';
import { CalendarMenu } from './CalendarMenu';
import { CrewFilter, type Whose } from './CrewFilter';
import { CrewWeek } from './CrewWeek';
import { DayView } from './DayView';
import { MonthView } from './MonthView';
import { MoveNotice } from './MoveNotice';
import { openNewJob } from './newJob';
import { useMoves } from './useMoves';
import { useTextRoom } from './useTextRoom';
import { WeekList } from './WeekList';
import { Weeks } from './Weeks';

const jobsOf = ({ id }: Whose, jobs: Job[]): Job[] =>
  jobs.filter(({ assigneeIds }) => (id ? assigneeIds.includes(id) : assigneeIds.length === 0));

const inWords = ({ id, name }: Whose): string => (id ? `for ${firstName(name)}` : 'unassigned');

export function CalendarScreen(): ReactNode {
  const { timeZone, weekStartsOn } = useBusiness();
  const format = useFormat();
  const desk = useDesk();
  const today = useToday();
  const manages = useMay('jobs:manage');
  const moves = useMoves();
  const { line, roomy, gauge } = useTextRoom();
  const [unit, setUnit] = useState<Unit>(manages ? (desk ? 'week' : 'day') : 'month');
  // Until a day is chosen, the calendar turns over at midnight.
  const [day = today, setDay] = useState<Day>();
  const [filter, setFilter] = useState<Whose>();

  const inRows = desk && unit === 'week';
  const whose = inRows ? undefined : filter;
  const drawn = useByContent(drawnDays(unit, day, weekStartsOn));
  const list = useList('jobs', drawn);
  const jobs = useMemo(() => (whose ? jobsOf(whose, list.records) : list.records), [whose, list.records]);

  const counted = jobsIn(spanOf(periodOf(unit, day, weekStartsOn), timeZone), jobs);
  const uncrewed = counted.filter(needsCleaner).length;
  const when = unit === 'day' ? `on ${format.weekday(day)}` : `this ${unit}`;
  const summary = [
    (list.state === 'ready' || counted.length > 0) &&
      `${plural(counted.length, 'job')} ${whose ? inWords(whose) : when}`,
    desk && uncrewed > 0 && `${plural(uncrewed, 'needs', 'need')} a cleaner`,
  ];
  const add = manages ? (on: Day) => openNewJob({ day: on, assigneeId: whose?.id }) : undefined;

  function show(view: Unit): void {
    setUnit(view);
    moves.forget();
  }

  function openDay(chosen: Day): void {
    setDay(chosen);
    show('day');
  }

  function drawView(): ReactNode {
    if (unit === 'month')
      return <MonthView roomy={desk && roomy} day={day} jobs={jobs} onChoose={setDay} onAdd={add} />;
    if (inRows)
      return <CrewWeek roomy={roomy} week={drawn} jobs={jobs} onMove={moves.move} onOpenDay={openDay} />;
    return (
      <>
        <Weeks weeks={[daysIn(drawn)]} selected={day} jobs={jobs} onChoose={setDay} />
        {unit === 'week' ? (
          <WeekList days={daysIn(drawn)} selected={day} jobs={jobs} onChoose={setDay} />
        ) : (
          <DayView
            day={day}
            jobs={jobs}
            whole={list.state === 'ready'}
            assigneeId={whose?.id}
            line={line}
            onMove={moves.move}
          />
        )}
      </>
    );
  }

  return (
    <CalendarFrame
      unit={unit}
      day={day}
      subtitle={summary.filter(Boolean).join(' · ')}
      roomy={roomy}
      onUnit={show}
      onDay={setDay}
      menu={manages && <CalendarMenu day={day} memberId={whose?.id} />}
      actions={
        add && (
          <>
            {!inRows && <CrewFilter value={filter} onChange={setFilter} />}
            <AddButton label="New job" onPress={() => add(day)} />
          </>
        )
      }
    >
      {gauge}
      {drawView()}
      <LoadNotice of={list} />
      {moves.last && <MoveNotice move={moves.last} onUndo={moves.undo} onDismiss={moves.forget} />}
    </CalendarFrame>
  );
}
