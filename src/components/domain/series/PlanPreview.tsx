import type { ReactNode } from 'react';
import { LongCard, Notice, Pill, type Status, Text, View } from '@/components/ui';
import { dayOf } from '@/domain/calendar/days';
import { customerName } from '@/domain/customers/names';
import { sum } from '@/domain/money/amounts';
import { fieldsInWords } from '@/domain/series/words';
import { plural } from '@/domain/text/words';
import { useToday } from '@/hooks/useNow';
import { useTable } from '@/hooks/useRecords';
import { useBusiness, useFormat } from '@/hooks/useSession';
import type { Effect, Preview, VisitChange } from '@contracts/series';
import { useCrewNames } from './useCrewNames';

/** Each label follows "3 visits". */
const EFFECTS: Record<Effect, Status> = {
  moved: { label: 'moved', icon: 'swap-horizontal', tone: 'blue' },
  changed: { label: 'changed', icon: 'create', tone: 'blue' },
  added: { label: 'added', icon: 'add-circle', tone: 'green' },
  restored: { label: 'back on', icon: 'arrow-undo', tone: 'green' },
  cancelled: { label: 'cancelled', icon: 'close-circle', tone: 'red' },
  removed: { label: 'removed', icon: 'remove-circle', tone: 'red' },
  kept: { label: 'left alone', icon: 'hand-left', tone: 'grey' },
};

function VisitLine({ visit }: { visit: VisitChange }): ReactNode {
  const { effect, was, changed, kept } = visit;
  const format = useFormat();
  const today = useToday();
  const { timeZone } = useBusiness();
  const crewNames = useCrewNames();
  const customer = useTable('customers').get(visit.customerId);

  const when = ({ start, end }: VisitChange['was']): string =>
    `${format.relativeDay(dayOf(start, timeZone), today)}, ${format.timeRange(start, end)}`;
  const spelledOut: Record<string, string> = {
    start: `Moves to ${when(visit)}`,
    end: changed.includes('start') ? '' : `Ends at ${format.time(visit.end)}`,
    priceMinor: `${format.money(was.priceMinor!)} becomes ${format.money(visit.priceMinor!)}`,
    assigneeIds: `${crewNames(visit)} instead of ${crewNames(was)}`,
  };
  const others = changed.filter((name) => !(name in spelledOut));
  const details = [
    ...changed.map((name) => spelledOut[name]),
    others.length > 0 && `New ${fieldsInWords(others)}`,
    kept.length > 0 && `Keeps the ${fieldsInWords(kept)} set by hand`,
    changed.length + kept.length === 0 && `Will be ${EFFECTS[effect].label}`,
  ];
  const warnings = [visit.overlaps && 'Overlaps another job', visit.away && 'The cleaner is away'].filter(
    Boolean,
  );

  return (
    <View className="gap-0.5 py-2.5">
      <Text variant="label">
        {customerName(customer)} · {when(was)}
      </Text>
      <Text variant="small" ink="muted">
        {details.filter(Boolean).join(' · ')}
      </Text>
      {warnings.length > 0 && (
        <Text variant="label" ink="amber">
          {warnings.join(' · ')}
        </Text>
      )}
    </View>
  );
}

export function PlanPreview({
  preview: { counts, overlaps, away, visits },
}: {
  preview: Preview;
}): ReactNode {
  if (visits.length === 0) return <Text ink="muted">No visit that is on the calendar now will change.</Text>;

  const unlisted = sum(Object.values(counts)) - visits.length;
  const clashes = [
    overlaps > 0 && `${plural(overlaps, 'visit')} will overlap another job`,
    away > 0 && `${plural(away, 'visit')} will fall on time off`,
  ];
  return (
    <>
      <View role="status" className="flex-row flex-wrap gap-1.5">
        {(Object.entries(EFFECTS) as [Effect, Status][]).map(
          ([effect, look]) =>
            counts[effect] !== undefined && (
              <Pill key={effect} {...look} label={`${plural(counts[effect], 'visit')} ${look.label}`} />
            ),
        )}
      </View>
      <Notice tone="amber" title={clashes.filter(Boolean).join(', and ')} detail="You can still go ahead." />
      <LongCard items={visits} atFirst={4} row={(visit, index) => <VisitLine key={index} visit={visit} />}>
        {unlisted > 0 && (
          <Text ink="muted" className="py-2.5">
            And {plural(unlisted, 'later visit')}.
          </Text>
        )}
      </LongCard>
    </>
  );
}
