import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import {
  Button,
  Card,
  confirm,
  Notice,
  RoundButton,
  Text,
  toast,
  useWhyOffline,
  View,
} from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useBusiness, useWorkspace } from '@/hooks/useSession';
import { serverUrl } from '@/services/device/serverUrl';
import { copyText, shareText } from '@/services/device/shareText';
import { businessEndpoints } from '@contracts/business';

export function InviteCard(): ReactNode {
  const { id, name, inviteCode } = useBusiness();
  const { ask, records } = useWorkspace();
  const offline = useWhyOffline();
  const confirmedCode = useStore(records, ({ tables }) => tables.businesses.get(id)?.inviteCode);
  const replace = useAction(async () => {
    const question = {
      title: 'Replace the invite code?',
      message: 'The current code and link stop working. People who have joined stay.',
      action: 'Replace code',
    };
    if (!(await confirm(question))) return;
    await ask(businessEndpoints.newInviteCode, {});
    toast.done('Invite code replaced');
  });

  // Removing someone replaces the code, and only the server's new one counts.
  if (!inviteCode || inviteCode !== confirmedCode) {
    return (
      <Notice
        tone="amber"
        title="The invite code is being replaced"
        detail="The new one shows here once the removal has been sent."
      />
    );
  }

  const invitation = `Join ${name} on Crewlark: ${serverUrl}/app/join?code=${inviteCode}`;
  return (
    <Card>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="small" ink="muted">
            Invite code
          </Text>
          <Text variant="total" ink="blue" selectable testID="invite-code">
            {inviteCode}
          </Text>
        </View>
        <RoundButton
          icon="copy-outline"
          label="Copy the invite code"
          onPress={() => copyText(inviteCode, 'Code')}
        />
      </View>
      <Text variant="small" ink="muted">
        Whoever has the code or the link can join as staff, and sees only the jobs that you assign to them.
      </Text>
      <Button
        icon="share-social-outline"
        label="Share invite link"
        onPress={() => shareText(invitation, 'Invite link')}
      />
      <Button
        kind="plain"
        label="Replace the code"
        busy={replace.busy}
        whyNot={offline}
        onPress={replace.run}
      />
    </Card>
  );
}
