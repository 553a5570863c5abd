import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Deferred, LoadNotice, RoundButton, Screen, View } from '@/components/ui';
import { clockTimeOf, dayOf, weekOf } from '@/domain/calendar/days';
import { dayOutlook, greetingAt } from '@/domain/dashboard/today';
import { firstName } from '@/domain/text/words';
import { useDesk } from '@/hooks/useDesk';
import { useList } from '@/hooks/useFetched';
import { useOccasion, useTable } from '@/hooks/useRecords';
import { useFormat, useMe } from '@/hooks/useSession';
import { useShown } from '@/hooks/useShown';
import type { Kind } from '@contracts/kinds';
import { AccountButton } from '../frame/AccountButton';
import { DayHero } from '../jobs/DayHero';
import { Counts } from './Counts';
import { NeedsYou } from './NeedsYou';
import { NoActivity } from './NoActivity';
import { SettingUp } from './SettingUp';
import { Shortcuts } from './Shortcuts';
import { StillToday } from './StillToday';
import { useFirstSync } from './useFirstSync';
import { WeekHours } from './WeekHours';

const ACTIVITY: Kind[] = ['customers', 'requests', 'jobs', 'timeEntries', 'invoices'];

export function Dashboard(): ReactNode {
  const me = useMe();
  const desk = useDesk();
  const format = useFormat();
  const { business, now } = useOccasion();
  const today = dayOf(now, business.timeZone);
  const week = weekOf(today, business.weekStartsOn);
  const firstSync = useFirstSync();
  const customers = useTable('customers');
  const jobs = useList('jobs', { from: today, to: today });
  const entries = useList('timeEntries', week);
  const active = useShown(({ tables }) => ACTIVITY.some((kind) => tables[kind].size > 0));
  const synced = firstSync.state === 'ready';
  const greeting = synced && !active ? 'Welcome' : greetingAt(clockTimeOf(now, business.timeZone));

  return (
    <Screen
      title={`${greeting}, ${firstName(me.name)}`}
      subtitle={business.name}
      actions={
        <>
          <RoundButton
            icon="share-social-outline"
            label="Share"
            onPress={() => router.push('/booking-link')}
          />
          <AccountButton />
        </>
      }
      wide
    >
      <LoadNotice of={jobs.state === 'ready' ? entries : jobs} />
      {synced && (
        <>
          {active ? (
            <DayHero
              title={`Today, ${format.day(today)}`}
              jobs={jobs.records}
              detail={dayOutlook(jobs.records, customers, now, format)}
            />
          ) : (
            <NoActivity />
          )}
          <Counts today={today} jobs={jobs.records} entries={entries.records} />
          <Deferred>
            <View className="gap-2.5 desk:flex-row">
              <View className="gap-2.5 desk:flex-1">
                {active && <NeedsYou />}
                <SettingUp />
                {desk && <StillToday today={today} jobs={jobs.records} />}
              </View>
              <View className="gap-2.5 desk:flex-1">
                {active && <WeekHours week={week} today={today} entries={entries.records} />}
                <Shortcuts />
              </View>
            </View>
          </Deferred>
        </>
      )}
    </Screen>
  );
}
