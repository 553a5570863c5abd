import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Button,
  ChoiceField,
  DateField,
  EmptyPanel,
  FieldRow,
  LongList,
  MoneyField,
  NumberField,
  SaveFooter,
  Screen,
  SearchBox,
  Section,
  TickBox,
  TickField,
  toast,
  View,
} from '@/components/ui';
import { addDays, monthOf } from '@/domain/calendar/days';
import { toggled } from '@/domain/lists';
import { raisedPrice, raiseSchema } from '@/domain/series/raise';
import { plural } from '@/domain/text/words';
import { useEditor } from '@/hooks/useEditor';
import { useToday } from '@/hooks/useNow';
import { useSearch } from '@/hooks/useSearch';
import { useBusiness, useFormat, useOnline } from '@/hooks/useSession';
import { goBack } from '@/utils/goBack';
import * as field from '@contracts/fields';
import { parseInput } from '@contracts/refusal';
import { seriesEndpoints } from '@contracts/series';
import { NEEDS_CONNECTION } from './usePlan';
import { useReview } from './useReview';
import { keywordsOf, type SeriesLine, useSeriesLines } from './useSeriesLines';
import { priceInWords } from './wording';

const WAYS = [
  { value: 'percent', label: 'A percentage' },
  { value: 'amount', label: 'An amount' },
];

/** The address may name one series, which is then the only one offered. */
export function RaisePrices(): ReactNode {
  const { seriesId } = useLocalSearchParams<{ seriesId?: string }>();
  const format = useFormat();
  const today = useToday();
  const online = useOnline();
  const { currency } = useBusiness();
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState(new Set(seriesId ? [seriesId] : []));
  const { review, sheet } = useReview(seriesEndpoints.setPrices, 'New prices', 'Raise prices');

  const form = useEditor({
    initial: {
      from: addDays(monthOf(today).to, 1),
      by: 'percent',
      percent: null as number | null,
      amountMinor: null as number | null,
      roundUp: false,
    },
    save(values): Promise<void> {
      const raise = parseInput(raiseSchema, values);
      const prices = lines
        .filter(({ id }) => chosen.has(id))
        .map(({ id, terms }) => ({
          seriesId: id,
          priceMinor: raisedPrice(terms.priceMinor, raise, currency),
        }));
      return review({ from: values.from, prices });
    },
    done() {
      toast.done('Prices raised');
      goBack('/series');
    },
  });
  const values = useWatch({ control: form.control });
  const raise = raiseSchema.safeParse(values).data;
  const from = field.day.safeParse(values.from).data ?? today;
  const lines = useSeriesLines(from).filter(({ id }) => id === (seriesId ?? id));
  const found = useSearch(lines, keywordsOf, typed);
  const count = lines.filter(({ id }) => chosen.has(id)).length;
  const allFound = found.every(({ id }) => chosen.has(id));

  const choose = (those: SeriesLine[], on: boolean): void => setChosen(toggled(chosen, those, on));

  function priceOf({ id, terms }: SeriesLine): string {
    if (!raise || !chosen.has(id)) return priceInWords(terms, format);
    const raised = { ...terms, priceMinor: raisedPrice(terms.priceMinor, raise, currency) };
    return `${priceInWords(terms, format)} becomes ${priceInWords(raised, format)}`;
  }

  const fields = (
    <View className="gap-2.5">
      <ChoiceField form={form} name="by" label="Raise by" options={WAYS} />
      <FieldRow>
        {values.by === 'percent' ? (
          <NumberField form={form} name="percent" label="Percent" className="min-w-36 flex-1" />
        ) : (
          <MoneyField form={form} name="amountMinor" label="Amount" className="min-w-36 flex-1" />
        )}
        <DateField form={form} name="from" label="From" className="min-w-36 flex-1" />
      </FieldRow>
      <TickField form={form} name="roundUp" label="Round up to a whole amount" />
      <Section title="Recurring jobs" aside={`${count} of ${lines.length} chosen`} />
      {lines.length > 1 && (
        <View className="flex-row flex-wrap items-center justify-end">
          <SearchBox placeholder="Search" value={typed} onChangeText={setTyped} className="min-w-44 flex-1" />
          {found.length > 0 && (
            <Button
              kind="plain"
              label={allFound ? 'Choose none' : 'Choose all'}
              onPress={() => choose(found, !allFound)}
            />
          )}
        </View>
      )}
    </View>
  );

  return (
    <Screen
      title="Raise prices"
      back="/series"
      fixed
      footer={
        <SaveFooter
          form={form}
          label={count > 0 ? `Review ${plural(count, 'new price')}` : 'Review new prices'}
          whyNot={online ? count === 0 && 'Choose at least one recurring job.' : NEEDS_CONNECTION}
        />
      }
    >
      <LongList
        items={found}
        itemHeight={85}
        above={400}
        contentContainerClassName="gap-2 pb-6"
        ListHeaderComponent={fields}
        ListEmptyComponent={
          <EmptyPanel
            icon="repeat"
            title="No recurring job here"
            detail="Try another date, or other words."
          />
        }
        draw={(item) => (
          <View className="rounded-metric border border-line bg-white px-3.5 py-2">
            <TickBox
              label={item.customer}
              hint={`${item.repeats}\n${priceOf(item)}`}
              value={chosen.has(item.id)}
              set={(on) => choose([item], on)}
            />
          </View>
        )}
      />
      {sheet}
    </Screen>
  );
}
