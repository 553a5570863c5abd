/** Two people have set the same field: both values are shown, and this person chooses. */
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Button, Icon, Text, toast, View } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useWorkspace } from '@/hooks/useSession';
import type { Change } from '@/stores/outbox';
import { afterChoosing, clashesOf } from '@/stores/revisions';
import { labelOf, valueInWords } from './describe';
import { useReader } from './useReader';

const SIDES = { mine: 'Keep mine', theirs: 'Keep theirs' };
type Side = keyof typeof SIDES;

/** By the first field of each clash. */
export type Choices = Partial<Record<string, Side>>;

interface ConflictProps {
  change: Change;
  choices: Choices;
}

export function ConflictChoices({
  change,
  choices,
  onChange,
}: ConflictProps & { onChange(choices: Choices): void }): ReactNode {
  const reader = useReader();
  const versions = { mine: { ...change.input.was, ...change.input }, theirs: change.refused?.current };

  return clashesOf(change).map((clash) => (
    <View key={clash[0]} role="radiogroup" aria-label={labelOf(clash[0])} className="gap-1.5">
      <Text variant="label">{labelOf(clash[0])}</Text>
      <View className="gap-2 desk:flex-row">
        {(Object.keys(SIDES) as Side[]).map((side) => {
          const chosen = choices[clash[0]] === side;
          const values: Record<string, unknown> = versions[side] ?? {};
          const value = clash.map((field) => valueInWords(field, values[field], reader)).join(' – ');
          return (
            <Pressable
              key={side}
              role="radio"
              aria-checked={chosen}
              aria-label={`${SIDES[side]}: ${value}`}
              onPress={() => onChange({ ...choices, [clash[0]]: side })}
              className={clsx(
                'min-h-target flex-row items-center gap-3 rounded-metric border px-3.5 py-2.5 active:opacity-70 desk:flex-1',
                chosen ? 'border-brand bg-blue-fill' : 'border-blue-edge bg-white',
              )}
            >
              <Icon name={chosen ? 'radio-button-on' : 'radio-button-off'} />
              <View className="flex-1">
                <Text variant="small" ink="grey">
                  {SIDES[side]}
                </Text>
                <Text variant="value">{value}</Text>
              </View>
            </Pressable>
          );
        })}
      </View>
    </View>
  ));
}

export function SaveChoicesButton({ change, choices }: ConflictProps): ReactNode {
  const { revise, discard } = useWorkspace();
  const clashes = clashesOf(change);
  const save = useAction(async () => {
    const input = afterChoosing(change, clashes.filter(([field]) => choices[field] === 'theirs').flat());
    await (input ? revise(change, input) : discard(change));
    toast.done('Choice saved');
  });
  return (
    <Button
      label="Save choice"
      busy={save.busy}
      whyNot={clashes.some(([field]) => !choices[field]) && 'Choose which to keep.'}
      onPress={save.run}
      className="grow-2"
    />
  );
}
