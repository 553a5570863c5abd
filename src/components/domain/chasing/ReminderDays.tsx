import type { ReactNode } from 'react';
import { ChoiceChip, ChoiceRow, Text, View } from '@/components/ui';
import { reminderDays } from '@/domain/chasing/reminders';
import { plural } from '@/domain/text/words';
import { useAction } from '@/hooks/useAction';
import { useBusiness, useWorkspace } from '@/hooks/useSession';

const OFFERED = [1, 3, 7, 14, 28, 56];
const LABEL = 'Remind this long after the due date';

const inOrder = (days: number[]): number[] => [...new Set(days)].sort((a, b) => a - b);

export function ReminderDays(): ReactNode {
  const chosen = reminderDays(useBusiness());
  const { change } = useWorkspace();
  const toggle = useAction((days: number) =>
    change('updateMessaging', {
      reminderDays: chosen.includes(days)
        ? chosen.filter((other) => other !== days)
        : inOrder([...chosen, days]),
    }),
  );
  return (
    <View className="gap-2 py-3">
      <Text variant="label">{LABEL}</Text>
      <ChoiceRow label={LABEL}>
        {inOrder([...OFFERED, ...chosen]).map((days) => (
          <View key={days} className="min-w-[30%] grow flex-row desk:min-w-0 desk:grow-0">
            <ChoiceChip
              multiple
              label={days % 7 === 0 ? plural(days / 7, 'week') : plural(days, 'day')}
              selected={chosen.includes(days)}
              onPress={() => toggle.run(days)}
            />
          </View>
        ))}
      </ChoiceRow>
      <Text variant="small" ink="muted">
        Days that have passed already are not made up. For older debts, mail a statement.
      </Text>
    </View>
  );
}
