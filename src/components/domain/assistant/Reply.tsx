import type { ReactNode } from 'react';
import { Button, Card, View } from '@/components/ui';
import { copyText, shareText } from '@/services/device/shareText';
import { ReplyText } from '../frame/later';

export function Reply({ text }: { text: string }): ReactNode {
  return (
    <Card>
      <ReplyText text={text} />
      <View className="-mx-2 -mb-2 flex-row justify-end">
        <Button kind="plain" icon="copy-outline" label="Copy" onPress={() => copyText(text, 'Answer')} />
        <Button
          kind="plain"
          icon="share-social-outline"
          label="Share"
          onPress={() => shareText(text, 'Answer')}
        />
      </View>
    </Card>
  );
}
