import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { DataList, Pill, Row, Text, View } from '@/components/ui';
import { dayOf } from '@/domain/calendar/days';
import { useList } from '@/hooks/useFetched';
import { useToday } from '@/hooks/useNow';
import { useBusiness, useFormat } from '@/hooks/useSession';
import type { FiltersOf } from '@contracts/kinds';
import type { Message } from '@contracts/messages';
import { UnsentPill } from '../outbox/Unsent';
import { useRecipient } from './useRecipient';
import { MESSAGE_STATUS, subjectOf } from './words';

interface MessageListProps {
  filters: FiltersOf<'messages'>;
  header?: ReactNode;
  empty: ReactElement;
}

const standing = ({ id, state }: Message, day?: string): ReactNode => (
  <View className="items-end gap-1">
    <Pill {...MESSAGE_STATUS[state]} />
    <UnsentPill id={id} />
    {day && (
      <Text variant="fine" ink="muted">
        {day}
      </Text>
    )}
  </View>
);

export function MessageList({ filters, header, empty }: MessageListProps): ReactNode {
  const format = useFormat();
  const today = useToday();
  const { timeZone } = useBusiness();
  const recipientOf = useRecipient();
  const messages = useList('messages', filters, { paged: true });
  return (
    <DataList
      items={messages.records}
      loading={messages}
      onEndReached={messages.loadMore}
      header={header}
      empty={empty}
      columns={[
        ...(filters.recipientId
          ? []
          : [{ title: 'To', share: 3, cell: (message: Message) => recipientOf(message).name }]),
        { title: 'Subject', share: 6, cell: subjectOf },
        { title: 'When', share: 4, cell: ({ sendAt }) => format.moment(sendAt, today) },
        { title: 'Status', share: 2, alignEnd: true, cell: standing },
      ]}
      row={(message) => (
        <Row
          {...(filters.recipientId
            ? { title: subjectOf(message) }
            : { title: recipientOf(message).name, detail: subjectOf(message) })}
          end={standing(message, format.relativeDay(dayOf(message.sendAt, timeZone), today))}
        />
      )}
      onOpen={({ id }) => router.push(`/messages/${id}`)}
    />
  );
}
