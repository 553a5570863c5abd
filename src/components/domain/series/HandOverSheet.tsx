import type { ReactNode } from 'react';
import { DateField, FieldRow, SelectField } from '@/components/ui';
import { addDays } from '@/domain/calendar/days';
import { worksOn } from '@/domain/series/edits';
import { plural } from '@/domain/text/words';
import { useToday } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { seriesEndpoints } from '@contracts/series';
import { useTeam } from '../jobs/useTeam';
import { nameOnTeam } from '../jobs/wording';
import { PlanSheet } from './PlanSheet';

export function HandOverSheet({ memberId = '', onClose }: { memberId?: string; onClose(): void }): ReactNode {
  const today = useToday();
  const all = useRecords('series');
  const team = useTeam(useRecords('members').map(({ id }) => id)).map((member) => {
    const count = all.filter((series) => worksOn(series, member.id, today)).length;
    const detail = plural(count, 'recurring job');
    return { value: member.id, label: nameOnTeam(member), detail, count, active: member.active };
  });
  return (
    <PlanSheet
      title="Hand over recurring jobs"
      endpoint={seriesEndpoints.handOver}
      initial={{ memberId, toMemberId: '', from: addDays(today, 1) }}
      argsOf={(values) => values}
      action="Hand over"
      done="Recurring jobs handed over"
      onClose={onClose}
    >
      {(form, values) => (
        <>
          <FieldRow>
            <SelectField
              form={form}
              name="memberId"
              label="From"
              options={team.filter(({ count }) => count > 0)}
              className="min-w-36 flex-1"
            />
            <SelectField
              form={form}
              name="toMemberId"
              label="To"
              options={team.filter(({ active, value }) => active && value !== values.memberId)}
              className="min-w-36 flex-1"
            />
          </FieldRow>
          <DateField form={form} name="from" label="Starting on" />
        </>
      )}
    </PlanSheet>
  );
}
