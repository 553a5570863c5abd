import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Fact, RoundButton, toast } from '@/components/ui';
import { dialled } from '@/domain/text/words';
import { copyText } from '@/services/device/shareText';

const open = (url: string): Promise<void> =>
  Linking.openURL(url).catch(() => toast.failed('No app on this device can do that.'));

export function PhoneFact({ phone, label = 'Phone' }: { phone: string; label?: string }): ReactNode {
  return (
    <Fact label={label} value={phone}>
      <RoundButton
        icon="chatbubble-outline"
        label={`Text ${phone}`}
        onPress={() => open(`sms:${dialled(phone)}`)}
      />
      <RoundButton
        icon="call-outline"
        label={`Call ${phone}`}
        onPress={() => open(`tel:${dialled(phone)}`)}
      />
    </Fact>
  );
}

export function EmailFact({ email }: { email: string }): ReactNode {
  return (
    <Fact label="Email" value={email}>
      <RoundButton icon="mail-outline" label={`Email ${email}`} onPress={() => open(`mailto:${email}`)} />
    </Fact>
  );
}

export function AddressFact({ address }: { address: string }): ReactNode {
  return (
    <Fact label="Address" value={address}>
      <RoundButton
        icon="copy-outline"
        label="Copy the address"
        onPress={() => copyText(address, 'Address')}
      />
    </Fact>
  );
}
