import type { ReactNode } from 'react';
import { Pill, type Status, Text, View } from '@/components/ui';
import { useFormat } from '@/hooks/useSession';
import { UnsentPill } from '../outbox/Unsent';

interface AmountEndProps {
  id: string;
  amountMinor: number;
  status: Status;
}

/** The far end of an invoice's or a payment's row. */
export function AmountEnd({ id, amountMinor, status }: AmountEndProps): ReactNode {
  return (
    <View className="items-end gap-1">
      <Text variant="figure">{useFormat().money(amountMinor)}</Text>
      <Pill {...status} />
      <UnsentPill id={id} />
    </View>
  );
}
