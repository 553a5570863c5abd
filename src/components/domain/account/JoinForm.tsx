import type { ReactNode } from 'react';
import { SaveFooter, TextField } from '@/components/ui';
import { useEditor } from '@/hooks/useEditor';
import { crewlark } from '@/services/crewlark';
import { accountEndpoints } from '@contracts/accounts';
import { Doorway } from './Doorway';

export function JoinForm({ inviteCode = '', onBack }: { inviteCode?: string; onBack(): void }): ReactNode {
  const form = useEditor({
    initial: { inviteCode, name: '' },
    guarded: false,
    save: (values) => crewlark.enter(accountEndpoints.join, values),
  });
  return (
    <Doorway
      title="Join a team"
      back={onBack}
      heading="Join your team"
      detail={
        inviteCode
          ? 'Your invite code is filled in. Add the name that your team knows you by.'
          : 'Ask the office for the invite code.'
      }
    >
      <TextField
        form={form}
        name="inviteCode"
        label="Invite code"
        figure
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        form={form}
        name="name"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={form.submit}
      />
      <SaveFooter form={form} label="Join" />
    </Doorway>
  );
}
