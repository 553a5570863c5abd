/** The lines of one member's timesheet: their name and totals, each entry, and the sum. */
import clsx from 'clsx';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Avatar, Button, Icon, Pill, Text, View } from '@/components/ui';
import { hoursLines } from '@/domain/payroll/lines';
import { FLAG_WORDS, needsReview } from '@/domain/time/flags';
import type { Timesheet } from '@/domain/time/timesheets';
import { useFormat } from '@/hooks/useSession';
import type { TimeClaim, TimeEntry } from '@contracts/time';
import { UnsentPill } from '../outbox/Unsent';
import { PayLines } from '../payroll/PayLines';
import { OVERTIME } from '../payroll/wording';
import { ClaimSummary } from './ClaimSummary';
import { taskValue, useTaskName } from './tasks';
import { RUNNING, shortDay, timesOf } from './wording';

const ratesIn = (entries: TimeEntry[]): number[] => [...new Set(entries.map((entry) => entry.wageRateMinor))];

interface MemberLineProps {
  sheet: Timesheet;
  open: boolean;
  onPress(): void;
}

export function MemberLine({ sheet, open, onPress }: MemberLineProps): ReactNode {
  const format = useFormat();
  const { member, entries, minutes, wageMinor } = sheet;
  const rates = ratesIn(entries);
  const flagged = entries.filter(needsReview).length;
  return (
    <Pressable
      role="button"
      aria-expanded={open}
      onPress={() => onPress()}
      className="flex-row items-center gap-2.5 py-3 active:opacity-60"
    >
      <Avatar name={member.name} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row justify-between gap-2">
          <Text variant="strong" numberOfLines={2} className="flex-1">
            {member.name}
          </Text>
          <Text variant="figure">{format.money(wageMinor)}</Text>
        </View>
        <View className="flex-row flex-wrap items-center gap-1">
          <Text variant="small" ink="muted" className="grow">
            {format.hours(minutes)} h{rates.length === 1 && ` at ${format.money(rates[0])}`}
            {!member.active && ' · Former member'}
          </Text>
          {sheet.overtimeMinutes > 0 && <Pill {...OVERTIME} />}
          {flagged > 0 ? (
            <Pill label={`${flagged} flagged`} icon="flag" tone="red" />
          ) : (
            entries.some(({ clockOut }) => !clockOut) && <Pill {...RUNNING} />
          )}
        </View>
      </View>
      <Icon name={open ? 'chevron-up' : 'chevron-down'} ink="muted" size="medium" />
    </Pressable>
  );
}

export function EntryLine({ entry }: { entry: TimeEntry }): ReactNode {
  const format = useFormat();
  const nameOf = useTaskName();
  const flagged = needsReview(entry);
  const detail = [
    entry.editedBy && (entry.edits.at(-1)?.before ? 'Edited' : 'Added'),
    taskValue(entry) && nameOf(entry),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/timesheets/${entry.id}`)}
      className={clsx(
        '-mx-2.5 min-h-target justify-center gap-1 rounded-field border px-2.5 py-2 active:opacity-60',
        flagged ? 'my-1 border-red-edge bg-red-fill' : 'border-transparent hover:bg-soft',
      )}
    >
      <View className="flex-row items-center gap-2.5">
        <View className="flex-1 desk:flex-row desk:flex-wrap desk:gap-x-2.5">
          <View className="flex-row flex-wrap gap-x-2 desk:min-w-64 desk:max-w-full">
            <Text variant="label" className="min-w-12">
              {shortDay(entry.day, format)}
            </Text>
            <Text variant="small" className="shrink">
              {timesOf(entry, format)}
            </Text>
          </View>
          {detail ? (
            <Text variant="small" ink="grey" numberOfLines={1} className="max-w-full">
              {detail}
            </Text>
          ) : null}
        </View>
        <View className="items-end gap-1">
          {entry.clockOut ? (
            <Text variant="labelFigure" ink={flagged ? 'red' : 'ink'}>
              {format.hours(entry.minutes)} h
            </Text>
          ) : (
            <Pill {...RUNNING} />
          )}
          <UnsentPill id={entry.id} />
        </View>
        <View className="hidden min-w-22 items-end desk:flex">
          {entry.clockOut ? <Text variant="smallFigure">{format.money(entry.wageMinor)}</Text> : null}
        </View>
        <Icon name="chevron-forward" ink="grey" size="medium" />
      </View>
      {entry.flags.map((flag) => (
        <View key={flag} className="flex-row items-center gap-1.5">
          <Icon name="flag" ink="red" size="small" />
          <Text variant="small" className="flex-1">
            <Text variant="label" ink="red">
              {FLAG_WORDS[flag].label}
            </Text>{' '}
            · {FLAG_WORDS[flag].hint}
          </Text>
        </View>
      ))}
    </Pressable>
  );
}

/** Times that were declined or removed. A removed entry leads to its history, which holds the times first clocked. */
export function UnpaidLine({ claim }: { claim: TimeClaim }): ReactNode {
  if (claim.source !== 'removed') return <ClaimSummary claim={claim} />;
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/timesheets/${claim.entryId ?? claim.id}/history`)}
      className="-mx-2.5 flex-row items-center gap-2.5 rounded-field border border-transparent px-2.5 hover:bg-soft active:opacity-60"
    >
      <View className="flex-1">
        <ClaimSummary claim={claim} />
      </View>
      <Icon name="chevron-forward" ink="grey" size="medium" />
    </Pressable>
  );
}

interface SumLinesProps {
  sheet: Timesheet;
  onAdd(): void;
}

export function SumLines({ sheet: { entries, overtime }, onAdd }: SumLinesProps): ReactNode {
  return (
    <View className="gap-1 py-3">
      <PayLines lines={[...hoursLines(entries), ...overtime]} />
      <Button
        kind="secondary"
        icon="add"
        label="Add an entry"
        onPress={onAdd}
        className="mt-1.5 desk:self-start"
      />
    </View>
  );
}
