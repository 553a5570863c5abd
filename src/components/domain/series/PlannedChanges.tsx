import { type ReactNode, useState } from 'react';
import { Button, Row, RowCard, Section } from '@/components/ui';
import { isOver } from '@/domain/series/slots';
import { termsOn } from '@/domain/series/terms';
import { fieldsInWords, repeatInWords } from '@/domain/series/words';
import { useToday } from '@/hooks/useNow';
import { useFormat } from '@/hooks/useSession';
import type { Series } from '@contracts/series';
import type { Day } from '@contracts/stored';
import { RestartSheet, ResumeSheet } from './SeriesSheets';
import { useCrewNames } from './useCrewNames';
import { priceInWords } from './wording';

/** What is in store for a series, by date: new terms, a new rule, pauses and its end. */
export function PlannedChanges({ series }: { series: Series }): ReactNode {
  const format = useFormat();
  const today = useToday();
  const crewNames = useCrewNames();
  const [resumeFrom, setResumeFrom] = useState<Day>();
  const [restarting, setRestarting] = useState(false);

  const newTerms = series.earlierTerms.map(({ before: from, ...earlier }) => {
    const terms = termsOn(series, from);
    const values = [
      'priceMinor' in earlier && priceInWords(terms, format),
      'assigneeIds' in earlier && crewNames(terms),
      'startTime' in earlier && format.clockTime(terms.startTime),
    ];
    const title = [`New ${fieldsInWords(Object.keys(earlier))}`, values.filter(Boolean).join(', ')];
    return { from, title: title.filter(Boolean).join(': ') };
  });
  const newRules = [...series.earlierRules, series]
    .slice(1)
    .map(({ firstDate, repeat }) => ({ from: firstDate, title: repeatInWords(repeat) }));
  const changes = [...newTerms, ...newRules]
    .filter(({ from }) => from > today)
    .map((change) => ({ ...change, detail: `From ${format.date(change.from)}` }));
  const pauses = series.pauses
    .filter(({ to }) => to >= today)
    .map((pause) => {
      const from = pause.from > today ? pause.from : today;
      const end = <Button kind="plain" label="Resume" onPress={() => setResumeFrom(from)} />;
      return { from, title: 'Paused', detail: format.dayRange(pause), end };
    });
  const rows = [...changes, ...pauses]
    .filter(({ from }) => !isOver(series, from))
    .sort((a, b) => (a.from < b.from ? -1 : 1));

  return (
    <>
      {(rows.length > 0 || series.lastDate !== null) && (
        <Section title="Changes">
          <RowCard>
            {rows.map(({ from, ...row }) => (
              <Row key={from + row.title} {...row} />
            ))}
            {series.lastDate && (
              <Row
                title={isOver(series, today) ? 'Ended' : 'Ends'}
                detail={`No visits after ${format.date(series.lastDate)}`}
                end={<Button kind="plain" label="Carry on" onPress={() => setRestarting(true)} />}
              />
            )}
          </RowCard>
        </Section>
      )}
      {resumeFrom && (
        <ResumeSheet series={series} from={resumeFrom} onClose={() => setResumeFrom(undefined)} />
      )}
      {restarting && <RestartSheet series={series} from={today} onClose={() => setRestarting(false)} />}
    </>
  );
}
