import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Avatar, Notice, Pill, Row, RowCard, Screen } from '@/components/ui';
import { wasNotDelivered } from '@/domain/messages/operations';
import { useToday } from '@/hooks/useNow';
import { useFormat } from '@/hooks/useSession';
import { goBack } from '@/utils/goBack';
import type { Message } from '@contracts/messages';
import { RefusedNotice } from '../outbox/Unsent';
import { MailCard } from './MailCard';
import { SettleButtons } from './SettleButtons';
import { useRecipient } from './useRecipient';
import { MESSAGE_STATUS, PROBLEMS, subjectOf } from './words';

export function MessageDetail({ message }: { message: Message }): ReactNode {
  const { id, state, mail, problem, sendAt } = message;
  const when = useFormat().moment(sendAt, useToday());
  const { name, href } = useRecipient()(message);
  const undelivered = wasNotDelivered(message);
  return (
    <Screen
      title="Mail"
      subtitle={when}
      back="/messages"
      actions={<Pill {...MESSAGE_STATUS[state]} />}
      footer={undelivered && <SettleButtons messages={[message]} onDone={() => goBack('/messages')} />}
    >
      <RefusedNotice id={id} />
      {problem && (
        <Notice
          tone={undelivered ? 'red' : 'amber'}
          title={undelivered ? 'This mail was not delivered' : 'Crewlark will try again'}
          detail={PROBLEMS[problem]}
        />
      )}
      <RowCard>
        <Row
          lead={<Avatar name={name} />}
          title={name}
          detail={href && 'Their email and other details'}
          onPress={href ? () => router.push(href) : undefined}
        />
      </RowCard>
      {mail ? (
        <MailCard {...mail} />
      ) : (
        <Notice
          tone="blue"
          title={subjectOf(message)}
          detail="It is written when it goes out, and dropped if it no longer applies by then."
        />
      )}
    </Screen>
  );
}
