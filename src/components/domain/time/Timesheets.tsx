import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { ScrollView } from 'react-native';
import { AddButton, Button, confirm, EmptyPanel, LoadNotice, Screen, TotalLine, View } from '@/components/ui';
import { type DayRange, weekOf } from '@/domain/calendar/days';
import { plural } from '@/domain/text/words';
import { timesheetCsv } from '@/domain/time/csv';
import { needsReview } from '@/domain/time/flags';
import { includesDay, type PeriodUnit } from '@/domain/time/periods';
import { type Timesheet, timesheetReach, timesheetsOf } from '@/domain/time/timesheets';
import { totalsOf } from '@/domain/time/wages';
import { useAction } from '@/hooks/useAction';
import { useDesk } from '@/hooks/useDesk';
import { useList } from '@/hooks/useFetched';
import { useToday } from '@/hooks/useNow';
import { useTable } from '@/hooks/useRecords';
import { useBusiness, useFormat, useWorkspace } from '@/hooks/useSession';
import { saveFile } from '@/services/device/saveFile';
import * as field from '@contracts/fields';
import { PeriodPicker } from './PeriodPicker';
import { ReviewQueue } from './ReviewQueue';
import { TimesheetList } from './TimesheetList';
import { useToReview } from './useToReview';

const INCOMPLETE = {
  title: 'Export what is on this device?',
  message: 'This period could not be loaded in full, so the file may be missing hours.',
  action: 'Export anyway',
  cancel: 'Cancel',
  harmless: true,
};

export type TimesheetsParams = Partial<Record<'day' | 'to' | 'memberId', string>>;

/** Opens on the week of `day`, or on the days from it up to `to`, with the entries of `memberId` in sight. */
export function Timesheets({ day, to, memberId }: TimesheetsParams): ReactNode {
  const { shown } = useWorkspace();
  const business = useBusiness();
  const format = useFormat();
  const today = useToday();
  const desk = useDesk();
  const [{ unit, range }, setPeriod] = useState((): { unit: PeriodUnit; range: DayRange } => {
    const from = field.day.safeParse(day).data ?? today;
    const last = field.day.safeParse(to).data;
    return last && last >= from
      ? { unit: 'period', range: { from, to: last } }
      : { unit: 'week', range: weekOf(from, business.weekStartsOn) };
  });

  const entries = useList('timeEntries', timesheetReach(range, business));
  const unpaid = useList('timeClaims', { status: 'declined', ...range });
  const loading = [entries, unpaid, useList('jobs', range)].find(({ state }) => state !== 'ready');
  const members = useTable('members');
  const sheets = useMemo(() => {
    const rank = (sheet: Timesheet): number =>
      sheet.member.id === memberId ? 0 : sheet.entries.some(needsReview) ? 1 : 2;
    return timesheetsOf(entries.records, range, members, business)
      .filter(
        (sheet) =>
          sheet.entries.length + sheet.overtime.length > 0 ||
          unpaid.records.some((claim) => claim.memberId === sheet.member.id),
      )
      .sort((a, b) => rank(a) - rank(b));
  }, [entries.records, unpaid.records, range, members, business, memberId]);

  const { claims, flagged } = useToReview();
  const items = [...claims, ...flagged];
  const review = items.length > 0 && (
    <ReviewQueue title="To review" aside={`${items.length} in all periods`} items={items} />
  );
  const { minutes, wageMinor } = totalsOf(sheets);
  const doubtful = sheets
    .flatMap((sheet) => sheet.entries)
    .filter((entry) => entry.clockOut && needsReview(entry)).length;
  const caveat = doubtful > 0 ? ` · ${plural(doubtful, 'entry', 'entries')} flagged` : '';

  const exportCsv = useAction(async () => {
    if (loading && !(await confirm(INCOMPLETE))) return;
    await saveFile(timesheetCsv(entries.records, range, shown.getState().tables, business));
  });
  const addEntry = (forMember = ''): void =>
    router.push(
      `/timesheets/new?day=${includesDay(range, today) ? today : range.from}&memberId=${forMember}`,
    );

  const header = (
    <View className="gap-2.5 pb-2.5">
      {!desk && review}
      <PeriodPicker unit={unit} range={range} onChange={setPeriod} />
      {loading && <LoadNotice of={loading} />}
      {!loading && sheets.length === 0 && (
        <EmptyPanel
          icon="time-outline"
          title="No hours in this period"
          detail="They show here as your crew clocks in and out."
        >
          <Button kind="secondary" icon="add" label="Add an entry" onPress={addEntry} />
        </EmptyPanel>
      )}
    </View>
  );

  return (
    <Screen
      title="Timesheets"
      back="/more"
      wide
      fixed
      actions={
        <>
          <Button
            kind="secondary"
            icon={desk ? 'download-outline' : undefined}
            label="CSV"
            busy={exportCsv.busy || loading?.state === 'loading'}
            onPress={exportCsv.run}
            className="-ml-2"
          />
          <AddButton label="New entry" onPress={addEntry} />
        </>
      }
      footer={
        <TotalLine
          label="Total wages"
          detail={`${format.hours(minutes)} h${caveat}`}
          value={format.money(wageMinor)}
        />
      }
    >
      <View className="flex-1 flex-row gap-5">
        {desk && review && (
          <View className="w-[32%] min-w-70">
            <ScrollView>{review}</ScrollView>
          </View>
        )}
        <View className="flex-1">
          <TimesheetList
            sheets={sheets}
            range={range}
            unpaid={unpaid.records}
            openAtFirst={memberId}
            onAdd={addEntry}
            header={header}
          />
        </View>
      </View>
    </Screen>
  );
}
