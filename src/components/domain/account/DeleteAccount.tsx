import type { ReactNode } from 'react';
import { EmailField, SaveFooter, Screen, toast, useWhyOffline } from '@/components/ui';
import type { ScreenProps } from '@/components/ui/Screen';
import { useEditor } from '@/hooks/useEditor';
import { useSession } from '@/hooks/useSession';
import { crewlark } from '@/services/crewlark';
import { Consequences } from '../privacy/Consequences';
import { UnsentHours } from './UnsentHours';

interface DeleteAccountProps extends Pick<ScreenProps, 'back'> {
  /** What a member must do first. */
  whyNot?: string;
  /** Notices, above all else. */
  children?: ReactNode;
}

export function DeleteAccount({ back, whyNot, children }: DeleteAccountProps): ReactNode {
  const { email, business } = useSession().session ?? {};
  const offline = useWhyOffline();
  const form = useEditor({
    initial: { email: '' },
    guarded: false,
    save: (typed) => crewlark.deleteAccount(typed.email),
    done: () => toast.done('Your account has been deleted'),
  });

  return (
    <Screen
      title="Delete your account"
      subtitle={email}
      back={back}
      footer={
        <SaveFooter form={form} kind="confirmDestructive" label="Delete account" whyNot={offline || whyNot} />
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
      {!whyNot && (
        <EmailField
          form={form}
          name="email"
          label="Your email"
          hint="Type it to confirm."
          autoComplete="off"
        />
      )}
    </Screen>
  );
}
