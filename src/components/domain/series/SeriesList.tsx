import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import {
  AddButton,
  Button,
  ChoiceChip,
  ChoiceRow,
  type Column,
  DataList,
  EmptyPanel,
  Pill,
  Row,
  Screen,
  SearchBox,
  Text,
  View,
} from '@/components/ui';
import { useList } from '@/hooks/useFetched';
import { useToday } from '@/hooks/useNow';
import { useSearch } from '@/hooks/useSearch';
import { useFormat } from '@/hooks/useSession';
import { HandOverSheet } from './HandOverSheet';
import { useCrewNames } from './useCrewNames';
import { keywordsOf, type SeriesLine, useSeriesLines } from './useSeriesLines';
import { priceInWords, seriesStatus } from './wording';

const addSeries = (): void => router.push('/jobs/new?repeats=weekly');

export function SeriesList(): ReactNode {
  const format = useFormat();
  const today = useToday();
  const crewNames = useCrewNames();
  const all = useList('series', {});
  const [typed, setTyped] = useState('');
  const [showsEnded, setShowsEnded] = useState(false);
  const [handingOver, setHandingOver] = useState(false);
  const lines = useSeriesLines(today, showsEnded);
  const found = useSearch(lines, keywordsOf, typed);
  const total = all.records.length;

  const price = ({ terms }: SeriesLine): ReactNode => (
    <Text variant="labelFigure">{priceInWords(terms, format)}</Text>
  );
  const status = ({ series }: SeriesLine): ReactNode => <Pill {...seriesStatus(series, today)} />;
  const columns: Column<SeriesLine>[] = [
    { title: 'Customer', share: 3, cell: ({ customer }) => customer },
    { title: 'Work', share: 3, cell: ({ terms }) => terms.title },
    { title: 'Repeats', share: 5, cell: ({ repeats }) => repeats },
    { title: 'Start', share: 1.5, cell: ({ terms }) => format.clockTime(terms.startTime) },
    { title: 'Crew', share: 2, cell: ({ terms }) => crewNames(terms) },
    { title: 'Status', share: 1.5, cell: status },
    { title: 'Price', share: 1.5, alignEnd: true, cell: price },
  ];

  const tools = (
    <View className="gap-2.5 desk:flex-row desk:flex-wrap desk:items-center">
      <SearchBox
        placeholder="Customer, cleaner, service or day"
        value={typed}
        onChangeText={setTyped}
        className="desk:min-w-72 desk:flex-1"
      />
      <ChoiceRow label="Status">
        {[false, true].map((ended) => (
          <ChoiceChip
            key={String(ended)}
            label={ended ? 'Ended' : 'Current'}
            count={ended === showsEnded ? lines.length : total - lines.length}
            selected={ended === showsEnded}
            onPress={() => setShowsEnded(ended)}
          />
        ))}
      </ChoiceRow>
      <View className="flex-row flex-wrap gap-2">
        <Button
          kind="secondary"
          icon="trending-up"
          label="Raise prices"
          onPress={() => router.push('/series/prices')}
          className="grow"
        />
        <Button
          kind="secondary"
          icon="people-outline"
          label="Hand over"
          onPress={() => setHandingOver(true)}
          className="grow"
        />
      </View>
    </View>
  );

  return (
    <Screen
      title="Recurring jobs"
      back="/more"
      wide
      fixed
      actions={<AddButton label="New job" onPress={addSeries} />}
    >
      <DataList
        items={found}
        loading={all}
        header={total > 0 && tools}
        columns={columns}
        row={(line) => (
          <Row
            title={line.customer}
            detail={`${line.repeats} · ${format.clockTime(line.terms.startTime)} · ${crewNames(line.terms)}`}
            end={
              <View className="items-end gap-1">
                {price(line)}
                {status(line)}
              </View>
            }
          />
        )}
        onOpen={({ id }) => router.push(`/series/${id}`)}
        empty={
          total > 0 ? (
            <EmptyPanel
              icon="search-outline"
              title="None here"
              detail="Try other words, or the other list."
            />
          ) : (
            <EmptyPanel
              icon="repeat"
              title="Nothing repeats yet"
              detail="Choose how often under “Repeats” in a job’s form, and its visits fill the calendar by themselves."
            >
              <Button icon="add" label="Add a job" onPress={addSeries} />
            </EmptyPanel>
          )
        }
      />
      {handingOver && <HandOverSheet onClose={() => setHandingOver(false)} />}
    </Screen>
  );
}
