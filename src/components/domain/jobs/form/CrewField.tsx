import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChoiceChip, ChoiceRow, FieldFrame, useField } from '@/components/ui';
import { useTeam } from '../useTeam';
import { nameOnTeam } from '../wording';
import type { JobEditor, JobValues } from './jobValues';

const LABEL = 'Assign to';

export function CrewField({ form }: { form: JobEditor }): ReactNode {
  const {
    value: chosen,
    error,
    set,
  } = useField<string[], JobValues>({ form, name: 'assigneeIds', label: LABEL });
  return (
    <FieldFrame
      label={LABEL}
      aside={chosen.length > 0 ? `${chosen.length} selected` : 'Nobody yet'}
      error={error}
    >
      <ChoiceRow label={LABEL}>
        {useTeam(chosen).map((member) => {
          const { id } = member;
          const selected = chosen.includes(id);
          return (
            <View key={id} className="min-w-36 grow basis-[40%] desk:grow-0 desk:basis-[24%]">
              <ChoiceChip
                multiple
                label={nameOnTeam(member)}
                icon={selected ? 'checkmark-circle' : 'add'}
                selected={selected}
                onPress={() => set(selected ? chosen.filter((other) => other !== id) : [...chosen, id])}
              />
            </View>
          );
        })}
      </ChoiceRow>
    </FieldFrame>
  );
}
