import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import {
  Button,
  Fact,
  LoadNotice,
  LongCard,
  Pill,
  RoundButton,
  RowCard,
  Screen,
  Section,
  Text,
  View,
} from '@/components/ui';
import { customerName } from '@/domain/customers/names';
import { lengthInWords } from '@/domain/jobs/times';
import { repeatOn } from '@/domain/series/rules';
import { hasEnded, openingDay } from '@/domain/series/slots';
import { termsOn } from '@/domain/series/terms';
import { repeatInWords } from '@/domain/series/words';
import { useList } from '@/hooks/useFetched';
import { useToday } from '@/hooks/useNow';
import { useTable } from '@/hooks/useRecords';
import { useFormat } from '@/hooks/useSession';
import type { Series } from '@contracts/series';
import { AddressFact } from '../ContactFacts';
import { JobRow } from '../customers/HistoryRows';
import { PlannedChanges } from './PlannedChanges';
import { EndSheet, PauseSheet } from './SeriesSheets';
import { useCrewNames } from './useCrewNames';
import { priceInWords, seriesStatus } from './wording';

export function SeriesDetail({ series }: { series: Series }): ReactNode {
  const format = useFormat();
  const today = useToday();
  const crewNames = useCrewNames();
  const customer = useTable('customers').get(series.customerId);
  const coming = useList('jobs', { seriesId: series.id, from: today });
  const [sheet, setSheet] = useState<'pause' | 'end'>();
  const terms = termsOn(series, today);
  const next = coming.records.find(({ status }) => status === 'scheduled');
  const sheetProps = { series, from: today, onClose: () => setSheet(undefined) };

  return (
    <Screen
      title={customerName(customer)}
      subtitle={terms.title}
      back="/series"
      actions={
        next && (
          <RoundButton
            icon="create-outline"
            label="Edit coming visits"
            onPress={() => router.push(`/jobs/${next.id}/edit?reach=later`)}
          />
        )
      }
    >
      <RowCard>
        <View className="gap-1 py-3">
          <View className="flex-row flex-wrap items-center gap-1.5">
            <Text variant="strong" className="shrink grow">
              {repeatInWords(repeatOn(series, today))}
            </Text>
            <Pill {...seriesStatus(series, today)} />
          </View>
          <Text ink="muted">
            {format.clockTime(terms.startTime)} for {lengthInWords(terms.durationMinutes)}, from{' '}
            {format.date(openingDay(series))}
          </Text>
        </View>
        <Fact label="Crew" value={crewNames(terms)} />
        <Fact label="Price" value={priceInWords(terms, format)} />
        {terms.address ? <AddressFact address={terms.address} /> : null}
      </RowCard>
      {!hasEnded(series, today) && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            kind="secondary"
            label="Raise price"
            onPress={() => router.push(`/series/prices?seriesId=${series.id}`)}
            className="grow"
          />
          <Button kind="secondary" label="Pause" onPress={() => setSheet('pause')} className="grow" />
          <Button kind="destructive" label="End" onPress={() => setSheet('end')} className="grow" />
        </View>
      )}
      {customer && <PlannedChanges series={series} />}
      {coming.records.length > 0 && (
        <Section title="Coming visits" aside={series.unplannedFrom ? 'Kept 26 weeks ahead' : undefined}>
          <LongCard items={coming.records} atFirst={6} row={(job) => <JobRow key={job.id} job={job} />} />
        </Section>
      )}
      <LoadNotice of={coming} />
      {sheet === 'pause' && <PauseSheet {...sheetProps} />}
      {sheet === 'end' && <EndSheet {...sheetProps} />}
    </Screen>
  );
}
