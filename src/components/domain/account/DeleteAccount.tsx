import { type ReactNode, useState } from 'react';
import { Button, EmailField, FormSheet, Screen, Text, toast, useWhyOffline } from '@/components/ui';
import type { ScreenProps } from '@/components/ui/Screen';
import { useEditor } from '@/hooks/useEditor';
import { useSession } from '@/hooks/useSession';
import { crewlark } from '@/services/crewlark';
import { Consequences } from '../privacy/Consequences';
import { UnsentHours } from './UnsentHours';

function ConfirmSheet({ onClose }: { onClose(): void }): ReactNode {
  const form = useEditor({
    initial: { email: '' },
    guarded: false,
    save: ({ email }) => crewlark.deleteAccount(email),
    done: () => toast.done('Your account has been deleted'),
  });
  return (
    <FormSheet
      title="Delete your account?"
      onClose={onClose}
      form={{ ...form, dirty: false }}
      kind="confirmDestructive"
      label="Delete for good"
      whyNot={useWhyOffline()}
    >
      <Text ink="muted">This cannot be undone. Type the email that you sign in with to confirm.</Text>
      <EmailField form={form} name="email" label="Your email" autoComplete="off" />
    </FormSheet>
  );
}

interface DeleteAccountProps extends Pick<ScreenProps, 'back'> {
  /** What a member must do first. */
  whyNot?: string;
  /** Notices, above all else. */
  children?: ReactNode;
}

export function DeleteAccount({ back, whyNot, children }: DeleteAccountProps): ReactNode {
  const { email, business } = useSession().session ?? {};
  const offline = useWhyOffline();
  const [confirming, setConfirming] = useState(false);

  return (
    <Screen
      title="Delete your account"
      subtitle={email}
      back={back}
      footer={
        <Button
          kind="destructive"
          icon="trash-outline"
          label="Delete account"
          whyNot={offline || whyNot}
          onPress={() => setConfirming(true)}
        />
      }
    >
      {children}
      <UnsentHours />
      <Consequences
        goes={[
          'Your sign-in, on every device',
          'Your email address',
          business ? `Your place at ${business.name}, and your view of your hours and pay` : false,
        ]}
        stays={[
          'Your name, hours and pay, with any business that you have worked for',
          'Hours that a device has not sent. Sign in on that device to share them',
        ]}
      />
      {confirming && <ConfirmSheet onClose={() => setConfirming(false)} />}
    </Screen>
  );
}
