import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, EmptyPanel, Notice, RoundButton, RowCard, Screen, Section } from '@/components/ui';
import { patchBetween } from '@/domain/records/patch';
import { useBusiness, useWorkspace } from '@/hooks/useSession';
import type { Customer } from '@contracts/customers';
import type { Topic } from '@contracts/messages';
import { RefusedNotice, UnsentPill } from '../outbox/Unsent';
import { MessageList } from './MessageList';
import { TopicRow } from './TopicRow';
import { topicsInUse } from './words';

/** Which of the business's mails one customer gets, and those that they were sent. */
export function CustomerMessages({ customer }: { customer: Customer }): ReactNode {
  const { id, name, email, mutedMessages: muted = [] } = customer;
  const business = useBusiness();
  const { change } = useWorkspace();
  const offered = topicsInUse(business);

  function turn(topic: Topic, on: boolean): Promise<unknown> {
    const mutedMessages = on ? muted.filter((other) => other !== topic) : [...muted, topic];
    return change('updateCustomer', { id, ...patchBetween(customer, { mutedMessages }) });
  }

  return (
    <Screen
      title="Messages"
      subtitle={name}
      back={`/customers/${id}`}
      fixed
      actions={
        <>
          <UnsentPill id={id} />
          <RoundButton
            icon="settings-outline"
            label="Settings for all customers"
            onPress={() => router.push('/settings/messages')}
          />
        </>
      }
    >
      <MessageList
        filters={{ recipientId: id }}
        header={
          <>
            <RefusedNotice id={id} />
            {!email && (
              <Notice tone="amber" title="They have no email address">
                <Button
                  kind="secondary"
                  label="Add one"
                  onPress={() => router.push(`/customers/${id}/edit`)}
                />
              </Notice>
            )}
            {offered.length > 0 && (
              <RowCard>
                {offered.map((topic) => (
                  <TopicRow
                    key={topic}
                    topic={topic}
                    on={!muted.includes(topic)}
                    onChange={(on) => turn(topic, on)}
                  />
                ))}
              </RowCard>
            )}
            <Section title="History" />
          </>
        }
        empty={
          <EmptyPanel
            icon="paper-plane-outline"
            title="No mail yet"
            detail="What they are sent is listed here."
          />
        }
      />
    </Screen>
  );
}
