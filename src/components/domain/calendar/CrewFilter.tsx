import { type ReactNode, useState } from 'react';
import { ChoiceChip, ChoiceRow, RoundButton, Sheet } from '@/components/ui';
import { useRecords } from '@/hooks/useRecords';

/** One cleaner, or without an id the jobs that have none. */
export interface Whose {
  id?: string;
  name: string;
}

const UNASSIGNED: Whose = { name: 'Unassigned' };

/** Narrows the calendar, which otherwise shows everyone. */
export function CrewFilter({ value, onChange }: { value?: Whose; onChange(whose?: Whose): void }): ReactNode {
  const [open, setOpen] = useState(false);
  const members = useRecords('members', { active: true }, { by: 'name' });

  function choose(whose?: Whose): void {
    setOpen(false);
    onChange(whose);
  }

  return (
    <>
      <RoundButton
        icon="people-outline"
        label={`Whose jobs: ${value?.name ?? 'Everyone'}`}
        primary={Boolean(value)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title="Whose jobs" onClose={() => setOpen(false)}>
          <ChoiceRow label="Cleaners">
            <ChoiceChip label="Everyone" selected={!value} onPress={() => choose()} />
            {[...members, UNASSIGNED].map((whose) => (
              <ChoiceChip
                key={whose.id ?? whose.name}
                label={whose.name}
                selected={value !== undefined && value.id === whose.id}
                onPress={() => choose(whose)}
              />
            ))}
          </ChoiceRow>
        </Sheet>
      )}
    </>
  );
}
