import { type ReactNode, useState } from 'react';
import { Button, Notice, Row, RowCard } from '@/components/ui';
import { useSession } from '@/hooks/useSession';
import { crewlark } from '@/services/crewlark';
import { AccountScreen } from './AccountScreen';
import { CodeStep } from './CodeStep';
import { DeleteAccount } from './DeleteAccount';
import { Doorway } from './Doorway';
import { EmailStep } from './EmailStep';
import { JoinForm } from './JoinForm';
import { NewBusinessForm } from './NewBusinessForm';
import { UnsentHours } from './UnsentHours';

/** From an email address to being a member. With an invite code, signing in leads straight to Join. */
export function Entrance({ inviteCode }: { inviteCode?: string }): ReactNode {
  const { status, session } = useSession();
  if (status === 'member') return null;
  if (status === 'newcomer') return <Newcomer email={session!.email} inviteCode={inviteCode} />;
  return <SignIn invited={inviteCode !== undefined} />;
}

function SignIn({ invited }: { invited: boolean }): ReactNode {
  const { session } = useSession();
  const [{ email, mailed }, setStep] = useState({ email: session?.email ?? '', mailed: false });
  if (mailed) return <CodeStep email={email} onBack={() => setStep({ email, mailed: false })} />;
  return (
    <EmailStep email={email} invited={invited} onMailed={(to) => setStep({ email: to, mailed: true })} />
  );
}

function Newcomer({ email, inviteCode }: { email: string; inviteCode?: string }): ReactNode {
  const [way, setWay] = useState<'create' | 'join' | 'account' | 'delete' | undefined>(
    inviteCode === undefined ? undefined : 'join',
  );
  const back = (): void => setWay(undefined);
  if (way === 'create') return <NewBusinessForm onBack={back} />;
  if (way === 'join') return <JoinForm inviteCode={inviteCode} onBack={back} />;
  if (way === 'account') return <AccountScreen back={back} onDelete={() => setWay('delete')} />;
  if (way === 'delete') return <DeleteAccount back={() => setWay('account')} />;
  const deleted = crewlark.deletedBusiness();
  return (
    <Doorway title="Welcome" heading="How will you use Crewlark?" detail={`You are signed in as ${email}.`}>
      <Notice
        tone="blue"
        title={deleted && `${deleted} has been deleted`}
        detail="Its records are gone from this device too."
      />
      <UnsentHours />
      <RowCard>
        <Row
          icon="storefront-outline"
          title="Create a business"
          detail="For owners and managers"
          onPress={() => setWay('create')}
        />
        <Row
          icon="people-outline"
          title="Join a team"
          detail="With the invite code from your admin"
          onPress={() => setWay('join')}
        />
      </RowCard>
      <Button kind="plain" label="Use a different email" onPress={crewlark.signOut} />
      <Button kind="plain" label="Account and devices" onPress={() => setWay('account')} />
    </Doorway>
  );
}
