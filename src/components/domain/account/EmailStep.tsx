import type { ReactNode } from 'react';
import { EmailField, Notice, SaveFooter } from '@/components/ui';
import { useEditor } from '@/hooks/useEditor';
import { useSession } from '@/hooks/useSession';
import { crewlark } from '@/services/crewlark';
import { Doorway } from './Doorway';

interface EmailStepProps {
  email: string;
  invited: boolean;
  onMailed(email: string): void;
}

export function EmailStep({ email, invited, onMailed }: EmailStepProps): ReactNode {
  const ended = useSession().session !== undefined;
  const form = useEditor({
    initial: { email },
    guarded: false,
    async save(values) {
      await crewlark.mailCode(values.email);
      return values.email.trim();
    },
    done: onMailed,
  });

  return (
    <Doorway
      title="Sign in"
      heading={invited ? 'Sign in to join your team' : 'Sign in or get started'}
      detail="We will email you a code. There is no password."
    >
      {ended && (
        <Notice
          tone="amber"
          title="Your session has ended"
          detail="Unsent changes are still on this device. Sign in to send them or, if you have left the team, to share your hours."
        />
      )}
      <EmailField
        form={form}
        name="email"
        label="Email"
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <SaveFooter form={form} label="Email me a code" />
    </Doorway>
  );
}
