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
  RoundButton,
  Screen,
  Text,
  View,
} from '@/components/ui';
import { preferredTime } from '@/domain/requests/timeWindows';
import { plural } from '@/domain/text/words';
import { useList } from '@/hooks/useFetched';
import { useToday } from '@/hooks/useNow';
import { useFormat } from '@/hooks/useSession';
import { type BookingRequest, type RequestStatus, requestStatusSchema } from '@contracts/requests';
import { useNewRequestCount } from '../frame/useNewRequests';
import { UnsentPill } from '../outbox/Unsent';
import { REQUEST_STATUS } from '../statuses';

const shareLink = (): void => router.push('/booking-link');

const askedFor = ({ serviceType, photoKeys }: BookingRequest): string =>
  [serviceType, photoKeys.length > 0 && plural(photoKeys.length, 'photo')].filter(Boolean).join(' · ');

function Pills({ request: { id, status } }: { request: BookingRequest }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-1">
      <Pill {...REQUEST_STATUS[status]} />
      <UnsentPill id={id} />
    </View>
  );
}

export function RequestList(): ReactNode {
  const format = useFormat();
  const today = useToday();
  const waiting = useNewRequestCount();
  const [status, setStatus] = useState<RequestStatus>();
  const requests = useList('requests', { status }, { paged: true });

  const preferred = (request: BookingRequest): string =>
    preferredTime(request, (day) => format.relativeDay(day, today));
  const received = ({ createdAt }: BookingRequest): string => format.moment(createdAt, today);
  const columns: Column<BookingRequest>[] = [
    { title: 'From', share: 3, cell: ({ name }) => name },
    { title: 'Service', share: 3, cell: askedFor },
    { title: 'Preferred', share: 3, cell: preferred },
    { title: 'Address', share: 3, cell: ({ address }) => address },
    { title: 'Received', share: 3, cell: received },
    { title: 'Status', share: 2, cell: (request) => <Pills request={request} /> },
  ];

  return (
    <Screen
      title="Booking requests"
      subtitle={waiting > 0 ? `${waiting} to answer` : undefined}
      back="/more"
      wide
      fixed
      actions={
        <>
          <RoundButton icon="share-social-outline" label="Share booking link" onPress={shareLink} />
          <AddButton label="New request" onPress={() => router.push('/requests/new')} />
        </>
      }
    >
      <DataList
        items={requests.records}
        loading={requests}
        onEndReached={requests.loadMore}
        onOpen={({ id }) => router.push(`/requests/${id}`)}
        columns={columns}
        header={
          <ChoiceRow label="Status">
            <ChoiceChip label="All" selected={!status} onPress={() => setStatus(undefined)} />
            {requestStatusSchema.options.map((option) => (
              <ChoiceChip
                key={option}
                label={REQUEST_STATUS[option].label}
                selected={option === status}
                onPress={() => setStatus(option)}
              />
            ))}
          </ChoiceRow>
        }
        row={(request) => (
          <View className="gap-0.5 py-3">
            <View className="flex-row items-start gap-3">
              <Text variant="strong" numberOfLines={2} className="flex-1">
                {request.name}
              </Text>
              <Pills request={request} />
            </View>
            <Text variant="small" numberOfLines={2}>
              {[askedFor(request), preferred(request)].filter(Boolean).join(' · ') ||
                (request.phone ?? request.email)}
            </Text>
            <Text variant="small" ink="muted">
              {received(request)}
            </Text>
          </View>
        )}
        empty={
          <EmptyPanel
            icon="mail-unread-outline"
            title={status ? `No ${status} requests` : 'No requests yet'}
            detail="Customers send them through your booking link. You can also add one that was phoned in."
          >
            <Button icon="share-social-outline" label="Share your booking link" onPress={shareLink} />
          </EmptyPanel>
        }
      />
    </Screen>
  );
}
