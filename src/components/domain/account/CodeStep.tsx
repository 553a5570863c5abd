import { type ReactNode, useEffect, useState } from 'react';
import { Button, SaveFooter, Text, toast } from '@/components/ui';
import { CodeField } from '@/components/ui/fields/CodeField';
import { useAction } from '@/hooks/useAction';
import { useEditor } from '@/hooks/useEditor';
import { crewlark } from '@/services/crewlark';
import { CODE_DIGITS, CODE_MINUTES } from '@contracts/accounts';
import { fieldRefusal } from '@contracts/refusal';
import { Doorway } from './Doorway';

const RESEND_SECONDS = 45;

export function CodeStep({ email, onBack }: { email: string; onBack(): void }): ReactNode {
  const form = useEditor({
    initial: { code: '' },
    guarded: false,
    async save({ code }) {
      // A code has only five tries, and half of one should not spend any.
      if (code.length < CODE_DIGITS) throw fieldRefusal('code', `Enter all ${CODE_DIGITS} digits.`);
      await crewlark.signIn(email, code);
    },
  });

  return (
    <Doorway
      title="Sign in"
      back={onBack}
      heading="Check your email"
      detail={
        <>
          We sent a {CODE_DIGITS}-digit code to{'\n'}
          <Text variant="strong">{email}</Text>
        </>
      }
    >
      <CodeField
        form={form}
        name="code"
        label="Sign-in code"
        aside={`Expires in ${CODE_MINUTES} minutes`}
        digits={CODE_DIGITS}
        onFilled={form.submit}
      />
      <SaveFooter form={form} label="Sign in" />
      <Resend email={email} />
      <Button kind="plain" label="Use a different email" onPress={onBack} />
    </Doorway>
  );
}

function Resend({ email }: { email: string }): ReactNode {
  const [seconds, setSeconds] = useState(RESEND_SECONDS);
  useEffect(() => {
    const timer = setInterval(() => setSeconds((left) => Math.max(0, left - 1)), 1_000);
    return () => clearInterval(timer);
  }, []);
  const resend = useAction(async () => {
    await crewlark.mailCode(email);
    setSeconds(RESEND_SECONDS);
    toast.done('A new code is on its way');
  });

  if (seconds === 0)
    return <Button kind="plain" label="Send a new code" busy={resend.busy} onPress={resend.run} />;
  return (
    <Text ink="grey" className="py-3 text-center">
      No email? Send a new code in{' '}
      <Text variant="figure" ink="grey">
        0:{String(seconds).padStart(2, '0')}
      </Text>
    </Text>
  );
}
