import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Button, Card, Fact, MoreMenu, Pill, RowCard, Screen, Section, Text, View } from '@/components/ui';
import { preferredTime } from '@/domain/requests/timeWindows';
import { plural } from '@/domain/text/words';
import { useToday } from '@/hooks/useNow';
import { useFormat } from '@/hooks/useSession';
import type { BookingRequest } from '@contracts/requests';
import { EmailFact, PhoneFact } from '../ContactFacts';
import { PhotoGrid } from '../media/PhotoGrid';
import { RefusedNotice } from '../outbox/Unsent';
import { REQUEST_STATUS } from '../statuses';
import { DeclineSheet } from './DeclineSheet';
import { MatchedCustomer, useCustomerChoice } from './MatchedCustomer';
import { AcceptedAs, DeclinedNotice } from './RequestAnswer';

export function RequestDetail({ request }: { request: BookingRequest }): ReactNode {
  const { id, status, name, phone, email, address, notes, photoKeys } = request;
  const format = useFormat();
  const today = useToday();
  const choice = useCustomerChoice(request);
  const [declining, setDeclining] = useState(false);

  return (
    <Screen
      title="Booking request"
      back="/requests"
      actions={
        <>
          <Pill {...REQUEST_STATUS[status]} />
          <MoreMenu
            title={name}
            items={[
              {
                label: 'Erase personal details',
                icon: 'shield-checkmark-outline',
                destructive: true,
                onPress: () => router.push(`/settings/erase/${id}?from=requests`),
              },
            ]}
          />
        </>
      }
      footer={
        status === 'new' && (
          <View className="flex-row items-center gap-2.5">
            <Button
              kind="destructive"
              label="Decline"
              onPress={() => setDeclining(true)}
              className="min-w-1/3"
            />
            <Button
              icon="checkmark"
              label="Accept"
              onPress={() => router.push(`/requests/${id}/accept?customerId=${choice.value}`)}
              className="flex-1"
            />
          </View>
        )
      }
    >
      <RefusedNotice id={id} />
      {status === 'declined' && <DeclinedNotice request={request} />}
      <Card>
        <View>
          <Text role="heading" aria-level={2} variant="heading">
            {request.serviceType || 'No service chosen'}
          </Text>
          <Text variant="small" ink="muted" className="pb-1">
            From {name} · {format.moment(request.createdAt, today)}
          </Text>
          <Fact
            icon="calendar-outline"
            label="Preferred date"
            value={preferredTime(request, (day) => format.relativeDay(day, today)) || 'No preference'}
          />
          <Fact icon="home-outline" label="Address" value={address || 'Not given'} />
        </View>
      </Card>
      {status === 'accepted' && <AcceptedAs request={request} />}
      <Section title="Contact">
        <RowCard>
          {phone && <PhoneFact phone={phone} />}
          {email && <EmailFact email={email} />}
        </RowCard>
      </Section>
      {notes ? (
        <Section title="Notes">
          <Card>
            <Text selectable>{notes}</Text>
          </Card>
        </Section>
      ) : null}
      {photoKeys.length > 0 && (
        <Section title="Photos" aside={plural(photoKeys.length, 'photo')}>
          <PhotoGrid keys={photoKeys} />
        </Section>
      )}
      {status === 'new' && <MatchedCustomer request={request} choice={choice} />}
      {declining && <DeclineSheet request={request} onClose={() => setDeclining(false)} />}
    </Screen>
  );
}
