import { type ReactNode, useState } from 'react';
import { Button, confirm, RowCard, Section, Text, toast, View } from '@/components/ui';
import { dayOf } from '@/domain/calendar/days';
import { fieldsInWords } from '@/domain/series/words';
import { useAction } from '@/hooks/useAction';
import { useTable } from '@/hooks/useRecords';
import { useBusiness } from '@/hooks/useSession';
import type { Job } from '@contracts/jobs';
import { useJobStatus } from '../jobs/useJobStatus';
import { SeriesRow } from './SeriesRow';
import { EndSheet, PauseSheet } from './SeriesSheets';

/** A visit's series, and the ways to leave visits out. Nothing for a single job, or for staff. */
export function VisitRepeats({ job }: { job: Job }): ReactNode {
  const series = useTable('series').get(job.seriesId ?? '');
  const day = dayOf(job.start, useBusiness().timeZone);
  const [sheet, setSheet] = useState<'pause' | 'end'>();
  const mark = useJobStatus(job);

  const skip = useAction(async () => {
    const question = {
      title: 'Skip this visit?',
      message: 'It is cancelled, and no change to the series brings it back. The other visits go ahead.',
      action: 'Skip visit',
    };
    if (!(await confirm(question))) return;
    await mark('cancelled');
    toast.done('Visit skipped');
  });

  if (!series) return null;
  const own = fieldsInWords(job.handSet ?? []);
  const sheetProps = { series, from: day, onClose: () => setSheet(undefined) };
  return (
    <Section title="Repeats">
      <RowCard>
        <SeriesRow series={series} day={day} />
        {own ? (
          <Text variant="small" ink="muted" className="py-2.5">
            This visit keeps its own {own} when the series changes.
          </Text>
        ) : null}
      </RowCard>
      {job.status === 'scheduled' && (
        <View className="flex-row flex-wrap gap-2">
          <Button kind="secondary" label="Skip this visit" onPress={skip.run} className="grow" />
          <Button kind="secondary" label="Pause" onPress={() => setSheet('pause')} className="grow" />
          <Button
            kind="destructive"
            label="Cancel this and later"
            onPress={() => setSheet('end')}
            className="grow"
          />
        </View>
      )}
      {sheet === 'pause' && <PauseSheet {...sheetProps} />}
      {sheet === 'end' && <EndSheet {...sheetProps} />}
    </Section>
  );
}
