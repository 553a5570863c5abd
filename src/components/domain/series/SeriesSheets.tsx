/** Stopping one series, for a while or for good, and taking that back. */
import type { ReactNode } from 'react';
import { DateField, FieldRow } from '@/components/ui';
import { addDays } from '@/domain/calendar/days';
import { repeatOn, withoutEnd } from '@/domain/series/rules';
import { type Series, seriesEndpoints } from '@contracts/series';
import type { Day } from '@contracts/stored';
import { PlanSheet } from './PlanSheet';

interface SeriesSheetProps {
  series: Series;
  /** The day that it opens with. */
  from: Day;
  onClose(): void;
}

const USUAL_HOLIDAY_DAYS = 14;

export function PauseSheet({ series: { id }, from, onClose }: SeriesSheetProps): ReactNode {
  return (
    <PlanSheet
      title="Pause visits"
      endpoint={seriesEndpoints.pause}
      initial={{ from, to: addDays(from, USUAL_HOLIDAY_DAYS - 1) }}
      argsOf={(days) => ({ id, ...days })}
      action="Pause visits"
      done="Visits paused"
      onClose={onClose}
    >
      {(form) => (
        <FieldRow>
          <DateField form={form} name="from" label="First day off" className="min-w-36 flex-1" />
          <DateField form={form} name="to" label="Last day off" className="min-w-36 flex-1" />
        </FieldRow>
      )}
    </PlanSheet>
  );
}

export function ResumeSheet({ series: { id }, from, onClose }: SeriesSheetProps): ReactNode {
  return (
    <PlanSheet
      title="Resume visits"
      endpoint={seriesEndpoints.resume}
      initial={{ from }}
      argsOf={(day) => ({ id, ...day })}
      action="Resume visits"
      done="Visits resumed"
      onClose={onClose}
    >
      {(form) => <DateField form={form} name="from" label="Back on from" />}
    </PlanSheet>
  );
}

export function EndSheet({ series: { id }, from, onClose }: SeriesSheetProps): ReactNode {
  return (
    <PlanSheet
      title="End this series"
      endpoint={seriesEndpoints.end}
      initial={{ from }}
      argsOf={(day) => ({ id, ...day })}
      action="End series"
      destructive
      done="Series ended"
      onClose={onClose}
    >
      {(form) => <DateField form={form} name="from" label="Cancel visits from" />}
    </PlanSheet>
  );
}

export function RestartSheet({ series, from, onClose }: SeriesSheetProps): ReactNode {
  return (
    <PlanSheet
      title="Carry on without an end"
      endpoint={seriesEndpoints.edit}
      initial={{}}
      argsOf={() => ({ id: series.id, from, repeat: withoutEnd(repeatOn(series, from)) })}
      action="Carry on"
      done="The series carries on"
      onClose={onClose}
    />
  );
}
