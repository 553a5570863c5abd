import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Notice, Row, RowCard, Screen, Section, Text } from '@/components/ui';
import { isOn } from '@/domain/messages/topics';
import { useBusiness, useWorkspace } from '@/hooks/useSession';
import type { Topic } from '@contracts/messages';
import { ReminderDays } from '../chasing/ReminderDays';
import { RefusedNotice, UnsentPill } from '../outbox/Unsent';
import { TopicRow } from './TopicRow';
import { CUSTOMER_TOPICS } from './words';

export function MessageSettings(): ReactNode {
  const business = useBusiness();
  const { change } = useWorkspace();
  const row = (topic: Topic): ReactNode => (
    <TopicRow
      key={topic}
      topic={topic}
      on={isOn(business, topic)}
      onChange={(on) => change('updateMessaging', { on: { [topic]: on } })}
    />
  );

  return (
    <Screen
      title="Messages"
      subtitle="Mail that goes out in your name"
      back="/settings"
      actions={<UnsentPill id={business.id} />}
    >
      <RefusedNotice id={business.id} />
      {!business.replyToEmail && (
        <Notice tone="amber" title="No reply-to email" detail="Answers cannot reach you without one.">
          <Button kind="secondary" label="Add one" onPress={() => router.push('/settings/profile')} />
        </Notice>
      )}
      <Section title="Booking requests">
        <RowCard>{CUSTOMER_TOPICS.requests.map(row)}</RowCard>
      </Section>
      <Section title="Visits">
        <RowCard>{CUSTOMER_TOPICS.visits.map(row)}</RowCard>
        <Text variant="small" ink="grey" className="px-0.5">
          Changes wait for 10 quiet minutes. The customer then gets one mail with the outcome, or none if you
          put things back.
        </Text>
      </Section>
      <Section title="Money">
        <RowCard>
          {CUSTOMER_TOPICS.money.map(row)}
          {isOn(business, 'overdueReminder') && <ReminderDays />}
        </RowCard>
      </Section>
      <Section title="To cleaners">
        <RowCard>{row('scheduleChange')}</RowCard>
      </Section>
      <Section title="History">
        <RowCard>
          <Row
            icon="paper-plane-outline"
            title="Sent mail"
            detail="And what is queued or has failed"
            onPress={() => router.push('/messages')}
          />
        </RowCard>
      </Section>
    </Screen>
  );
}
