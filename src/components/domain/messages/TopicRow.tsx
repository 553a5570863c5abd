import { type ReactNode, useState } from 'react';
import { Pressable } from 'react-native';
import { Sheet, Text, Toggle, View } from '@/components/ui';
import { previewOf } from '@/domain/messages/previews';
import { useAction } from '@/hooks/useAction';
import { useOccasion } from '@/hooks/useRecords';
import { serverUrl } from '@/services/device/serverUrl';
import type { Topic } from '@contracts/messages';
import { MailCard } from './MailCard';
import { TOPICS } from './words';

interface TopicRowProps {
  topic: Topic;
  on: boolean;
  onChange(on: boolean): Promise<unknown>;
}

/** One kind of mail, with its preview and its switch. */
export function TopicRow({ topic, on, onChange }: TopicRowProps): ReactNode {
  const { title, when } = TOPICS[topic];
  const occasion = useOccasion();
  const [previewing, setPreviewing] = useState(false);
  const turn = useAction(onChange);
  return (
    <View className="flex-row items-center gap-3">
      <Pressable
        role="button"
        aria-label={`Preview: ${title}`}
        onPress={() => setPreviewing(true)}
        className="min-h-14 flex-1 justify-center py-2.5 active:opacity-60"
      >
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="strong">{title}</Text>
          <Text variant="label" ink="blue">
            Preview
          </Text>
        </View>
        <Text variant="small" ink="muted">
          {when}
        </Text>
      </Pressable>
      <Toggle label={title} on={on} onChange={turn.run} />
      {previewing && (
        <Sheet title={title} onClose={() => setPreviewing(false)}>
          <Text variant="small" ink="muted">
            An example, with made-up details.
          </Text>
          <MailCard {...previewOf(topic, { ...occasion, publicUrl: serverUrl })} />
        </Sheet>
      )}
    </View>
  );
}
