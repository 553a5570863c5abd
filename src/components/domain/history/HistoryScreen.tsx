import clsx from 'clsx';
import type { Href } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Avatar, Button, Card, EmptyPanel, IconTile, Screen, Text, View } from '@/components/ui';
import { useAsked } from '@/hooks/useAsked';
import { useToday } from '@/hooks/useNow';
import { useFormat } from '@/hooks/useSession';
import type { AnswerOf } from '@contracts/endpoint';
import { historyEndpoints, type HistoryItem, type HistoryKind } from '@contracts/history';
import { AskedNotice } from '../AskedNotice';

const PAGE_SIZE = 30;

interface Subject {
  kind: HistoryKind;
  id: string;
}

function Happening({ item, oldest }: { item: HistoryItem; oldest: boolean }): ReactNode {
  const { at, memberId, by, how, changes } = item;
  const when = useFormat().moment(at, useToday());
  return (
    <View className="flex-row gap-3">
      <View className="items-center">
        {memberId ? <Avatar name={by} /> : <IconTile name="flash-outline" tone="grey" />}
        {!oldest && <View className="my-1 w-0.5 flex-1 rounded-full bg-line" />}
      </View>
      <View className={clsx('flex-1 gap-1', !oldest && 'pb-5')}>
        <View>
          <Text variant="strong">{by}</Text>
          <Text variant="small" ink="muted">
            {how ? `${when} · ${how}` : when}
          </Text>
        </View>
        {changes.map((sentence, index) => (
          <Text key={index} selectable>
            {sentence}
          </Text>
        ))}
      </View>
    </View>
  );
}

function OlderPage({ kind, id, after }: Subject & { after: string }): ReactNode {
  const asked = useAsked(historyEndpoints[kind], { id, after, limit: PAGE_SIZE });
  return asked.answer ? <Page kind={kind} id={id} {...asked.answer} /> : <AskedNotice of={asked} />;
}

/** Each page holds the next, so when a change lengthens the first, the rest follow on from its new end. */
function Page({ items, next, ...subject }: Subject & AnswerOf<typeof historyEndpoints.jobs>): ReactNode {
  const [more, setMore] = useState(false);
  return (
    <View>
      {items.map((item) => (
        <Happening key={item.at} item={item} oldest={!next && item === items.at(-1)} />
      ))}
      {next === null ? null : more ? (
        <OlderPage {...subject} after={next} />
      ) : (
        <Button kind="secondary" label="Show earlier changes" onPress={() => setMore(true)} />
      )}
    </View>
  );
}

/** Who changed what on a job, an invoice or a time entry, newest first. */
export function HistoryScreen({
  kind,
  id,
  subtitle,
  back,
}: Subject & { subtitle?: string; back: Href }): ReactNode {
  const asked = useAsked(historyEndpoints[kind], { id, limit: PAGE_SIZE });
  const { answer } = asked;
  return (
    <Screen title="History" subtitle={subtitle} back={back} onlyText>
      <AskedNotice of={asked} />
      {answer &&
        (answer.items.length > 0 || answer.next ? (
          <Card>
            <Page kind={kind} id={id} {...answer} />
          </Card>
        ) : (
          <EmptyPanel
            icon="time-outline"
            title="No changes on record"
            detail="Each change shows here, with who made it, once it has reached the server."
          />
        ))}
    </Screen>
  );
}
