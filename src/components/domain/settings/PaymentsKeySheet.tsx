import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Button, FormSheet, Text, TextField, toast, View } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useEditor } from '@/hooks/useEditor';
import { useWorkspace } from '@/hooks/useSession';
import { checkoutEndpoints } from '@contracts/checkout';

const KEYS_PAGE = 'https://dashboard.stripe.com/apikeys';

const STEPS = [
  'In Stripe, open API keys and create a restricted key.',
  'Give it Write for Checkout Sessions and Webhook Endpoints, and Read for Charges and Disputes.',
  'Copy the key, and paste it here. Crewlark sets up the rest.',
];

/** The server may wait on Stripe several times over. */
const PATIENCE_MS = 45_000;

interface PaymentsKeySheetProps {
  whyNot: string | false;
  onClose(): void;
}

export function PaymentsKeySheet({ whyNot, onClose }: PaymentsKeySheetProps): ReactNode {
  const { ask } = useWorkspace();
  const openStripe = useAction(() => Linking.openURL(KEYS_PAGE));
  const form = useEditor({
    initial: { secretKey: '' },
    guarded: false,
    save: (keys) => ask(checkoutEndpoints.connect, keys, { timeoutMs: PATIENCE_MS }),
    done() {
      onClose();
      toast.done('Stripe connected');
    },
  });

  return (
    <FormSheet
      form={form}
      title="Your Stripe key"
      label="Check and connect"
      whyNot={whyNot}
      onClose={onClose}
    >
      {STEPS.map((step, index) => (
        <View key={step} className="flex-row gap-2.5">
          <Text variant="figure" ink="blue">
            {index + 1}
          </Text>
          <Text className="flex-1">{step}</Text>
        </View>
      ))}
      <Button kind="secondary" label="Open Stripe’s API keys" icon="open-outline" onPress={openStripe.run} />
      <TextField
        form={form}
        name="secretKey"
        label="Restricted key"
        hint="It is stored encrypted, and never shown again."
        placeholder="rk_live_…"
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
