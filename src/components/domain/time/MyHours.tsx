import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Pressable } from 'react-native';
import {
  Button,
  Card,
  EmptyPanel,
  LoadNotice,
  Metric,
  MetricGrid,
  PeriodSwitch,
  Pill,
  Row,
  RowCard,
  Screen,
  Section,
  Text,
  View,
} from '@/components/ui';
import { addDays, weekOf } from '@/domain/calendar/days';
import { payTotalsOf } from '@/domain/payroll/lines';
import { payPeriodOf } from '@/domain/payroll/periods';
import { periodName } from '@/domain/time/periods';
import { totalsOf } from '@/domain/time/wages';
import { useList } from '@/hooks/useFetched';
import { useToday } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { useBusiness, useFormat, useMe } from '@/hooks/useSession';
import type { PayPeriod } from '@contracts/payroll';
import type { Day } from '@contracts/stored';
import type { TimeClaim, TimeEntry } from '@contracts/time';
import { OvertimeNote } from '../payroll/OvertimeNote';
import { PayLines } from '../payroll/PayLines';
import { usePay, usePayroll } from '../payroll/usePay';
import { periodState } from '../payroll/wording';
import { ClaimSummary } from './ClaimSummary';
import { EditTrail } from './EditTrail';
import { PaySum } from './PaySum';
import { useTaskName } from './tasks';
import { TimesLine } from './TimesLine';
import { flagStatus, RUNNING, shortDay } from './wording';

const correct = ({ id }: TimeEntry): void => router.push(`/propose-times?entryId=${id}`);

function FinishedEntry({
  entry,
  title,
  caveat,
}: {
  entry: TimeEntry;
  title: string;
  caveat?: string;
}): ReactNode {
  const format = useFormat();
  return (
    <Pressable role="button" onPress={() => correct(entry)} className="gap-1.5 py-3 active:opacity-60">
      <View>
        <View className="flex-row justify-between gap-3">
          <Text variant="strong" className="flex-1">
            {title}
          </Text>
          <Text variant="figure">{format.hours(entry.minutes)} h</Text>
        </View>
        <TimesLine worked={entry} statuses={entry.flags.map(flagStatus)} />
      </View>
      <PaySum {...entry} />
      <EditTrail entry={entry} />
      {caveat && (
        <Text variant="small" ink="amber">
          {caveat}
        </Text>
      )}
    </Pressable>
  );
}

function Claims({ title, claims }: { title: string; claims: TimeClaim[] }): ReactNode {
  if (claims.length === 0) return null;
  return (
    <Section title={title}>
      <RowCard>
        {claims.map((claim) => (
          <ClaimSummary key={claim.id} claim={claim} />
        ))}
      </RowCard>
    </Section>
  );
}

export function MyHours(): ReactNode {
  const format = useFormat();
  const today = useToday();
  const nameOf = useTaskName();
  const { id: memberId, hourlyWageMinor } = useMe();
  const { weekStartsOn } = useBusiness();
  const payroll = usePayroll();
  const [day = today, setDay] = useState<Day>();
  const period: PayPeriod = payroll
    ? payPeriodOf(payroll, day)
    : { ...weekOf(day, weekStartsOn), status: 'before_payroll' };
  const { from, to } = period;

  const pay = usePay(period, memberId);
  const lines = pay.members[0]?.lines ?? [];
  const declined = useList('timeClaims', { memberId, status: 'declined', from, to }).records;
  const waiting = useRecords('timeClaims', { memberId, status: 'waiting' }, { by: 'clockIn' });
  // Entries are named after their jobs, which an older week has to fetch.
  useList('jobs', { assigneeId: memberId, from, to });

  const running = pay.entries.find(({ clockOut }) => !clockOut);
  const finished = pay.entries.filter(({ clockOut }) => clockOut);
  const { minutes, wageMinor } = payroll ? payTotalsOf(lines) : totalsOf(finished);
  const cameLate = (entry: TimeEntry): boolean =>
    period.status === 'approved' &&
    entry.wageMinor !== totalsOf(lines.filter(({ entryId }) => entryId === entry.id)).wageMinor;
  function caveatOf(entry: TimeEntry): string | undefined {
    if (waiting.some(({ entryId }) => entryId === entry.id))
      return 'This changes once the office approves your times.';
    if (cameLate(entry))
      return 'It arrived or changed after approval, so a later period pays it as an adjustment.';
  }
  const titleOf = (entry: TimeEntry): string => `${shortDay(entry.day, format)} · ${nameOf(entry)}`;

  return (
    <Screen
      title="My Hours"
      subtitle={
        hourlyWageMinor ? `Your wage is ${format.money(hourlyWageMinor)} an hour` : 'Your wage is not set yet'
      }
    >
      <PeriodSwitch
        title={format.dayRange(period)}
        detail={payroll ? periodState(period, today) : periodName(period, 'week', today)}
        unit={payroll ? 'period' : 'week'}
        onStep={(direction) => setDay(addDays(direction < 0 ? from : to, direction))}
      />
      <MetricGrid>
        <Metric figure label="Hours" icon="time-outline" value={format.hours(minutes)} />
        <Metric
          figure
          label="Pay before tax"
          icon="wallet-outline"
          ink="green"
          value={format.money(wageMinor)}
        />
      </MetricGrid>
      <LoadNotice of={pay} />
      {running && (
        <RowCard>
          <Row
            title={titleOf(running)}
            detail="Counted when you clock out"
            end={<Pill {...RUNNING} />}
            onPress={() => correct(running)}
          />
        </RowCard>
      )}
      <Claims title="Waiting for the office" claims={waiting} />
      {lines.length > 0 && (
        <Section title="How it adds up">
          <Card>
            <PayLines lines={lines} />
          </Card>
          <OvertimeNote range={period} />
        </Section>
      )}
      {finished.length > 0 && (
        <Section title="Finished entries" aside={`${format.number(totalsOf(finished).minutes)} min`}>
          <RowCard>
            {finished.map((entry) => (
              <FinishedEntry key={entry.id} entry={entry} title={titleOf(entry)} caveat={caveatOf(entry)} />
            ))}
          </RowCard>
          <Text variant="small" ink="grey" className="px-0.5">
            Is an entry wrong? Open it to correct the times.
          </Text>
        </Section>
      )}
      {pay.entries.length + lines.length === 0 && pay.state === 'ready' && (
        <EmptyPanel
          icon="wallet-outline"
          title={`No hours in this ${payroll ? 'period' : 'week'}`}
          detail="Clock in when you start work, and your hours and pay show here."
        />
      )}
      <Claims title="Not counted" claims={declined} />
      <Button
        kind="secondary"
        icon="add"
        label="Add hours you forgot"
        onPress={() => router.push('/propose-times')}
      />
    </Screen>
  );
}
