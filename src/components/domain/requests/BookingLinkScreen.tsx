import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Button, Card, confirm, Screen, Section, Text, toast, useWhyOffline, View } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useBusiness, useWorkspace } from '@/hooks/useSession';
import { serverUrl } from '@/services/device/serverUrl';
import { copyText, shareText } from '@/services/device/shareText';
import { palette } from '@/theme/tokens';
import { businessEndpoints } from '@contracts/business';

const QR_SIZE = 208;

export function BookingLinkScreen(): ReactNode {
  const { ask } = useWorkspace();
  const offline = useWhyOffline();
  const link = `${serverUrl}/book/${useBusiness().slug}`;

  const regenerate = useAction(async () => {
    const question = {
      title: 'Regenerate the link?',
      message:
        'The current link and its QR code stop working for good, wherever you have shared or printed them. You keep the requests that you have.',
      action: 'Regenerate',
    };
    if (!(await confirm(question))) return;
    await ask(businessEndpoints.newSlug, {});
    toast.done('Your new link is ready');
  });

  return (
    <Screen title="Share booking link" subtitle="Customers need no app and no account" back="/requests">
      <Card>
        <View role="img" aria-label="QR code of the booking link" className="items-center py-4">
          <QRCode value={link} size={QR_SIZE} color={palette.ink} backgroundColor={palette.white} />
        </View>
        <Text variant="value" ink="blue" selectable className="text-center">
          {link}
        </Text>
        <Text variant="small" ink="muted" className="pb-1 text-center">
          Put it on your website or in a message, or let a customer scan the code.
        </Text>
        <View className="flex-row flex-wrap items-center gap-2.5">
          <Button
            kind="secondary"
            icon="copy-outline"
            label="Copy"
            onPress={() => copyText(link, 'Link')}
            className="grow"
          />
          <Button
            icon="share-social-outline"
            label="Share"
            onPress={() => shareText(link, 'Link')}
            className="grow"
          />
        </View>
        <Button kind="plain" icon="open-outline" label="See the form" onPress={() => Linking.openURL(link)} />
      </Card>
      <Section title="Unwanted requests?">
        <Card>
          <Text ink="muted" className="pb-1">
            Replace the link with a new one. The old link stops working at once.
          </Text>
          <Button
            kind="destructive"
            icon="refresh"
            label="Regenerate link"
            busy={regenerate.busy}
            whyNot={offline}
            onPress={regenerate.run}
          />
        </Card>
      </Section>
    </Screen>
  );
}
