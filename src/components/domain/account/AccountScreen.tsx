import type { ReactNode } from 'react';
import { Row, RowCard, Screen, Section } from '@/components/ui';
import type { ScreenProps } from '@/components/ui/Screen';
import { useSession } from '@/hooks/useSession';
import { SignedInDevices } from './SignedInDevices';

/** For members and newcomers alike, so it reads no workspace. */
export function AccountScreen({
  back,
  onDelete,
}: Pick<ScreenProps, 'back'> & { onDelete(): void }): ReactNode {
  return (
    <Screen title="Account and devices" subtitle={useSession().session?.email} back={back}>
      <SignedInDevices />
      <Section title="Leaving Crewlark">
        <RowCard>
          <Row
            icon="trash-outline"
            tone="red"
            title="Delete your account"
            detail="Your sign-in and your email"
            onPress={onDelete}
          />
        </RowCard>
      </Section>
    </Screen>
  );
}
