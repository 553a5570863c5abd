import { type ReactNode, useState } from 'react';
import { Button, ChoiceChip, ChoiceRow, DateField, FieldRow, RoundButton, Sheet } from '@/components/ui';
import { addDays, type DayRange, monthOf, weekOf } from '@/domain/calendar/days';
import { boardDates } from '@/domain/jobs/board';
import { useEditor } from '@/hooks/useEditor';
import { useToday } from '@/hooks/useNow';
import { useBusiness } from '@/hooks/useSession';
import { parseInput } from '@contracts/refusal';
import type { Board } from './useBoard';

function DatesSheet({ board: { dates, filter }, onClose }: { board: Board; onClose(): void }): ReactNode {
  const today = useToday();
  const usual: Record<string, DayRange> = {
    Today: { from: today, to: today },
    'This week': weekOf(today, useBusiness().weekStartsOn),
    'This month': monthOf(today),
    'Last 30 days': { from: addDays(today, -29), to: today },
    'Next 30 days': { from: today, to: addDays(today, 29) },
  };

  function choose(chosen: DayRange): void {
    onClose();
    filter(chosen);
  }
  const form = useEditor({
    initial: dates,
    save: async (values) => parseInput(boardDates, values),
    done: choose,
    guarded: false,
  });

  return (
    <Sheet title="Dates" onClose={onClose} footer={<Button label="Show jobs" onPress={form.submit} />}>
      <ChoiceRow label="Usual dates">
        {Object.entries(usual).map(([label, range]) => (
          <ChoiceChip
            key={label}
            label={label}
            selected={range.from === dates.from && range.to === dates.to}
            onPress={() => choose(range)}
          />
        ))}
      </ChoiceRow>
      <FieldRow>
        <DateField form={form} name="from" label="First day" className="min-w-36 flex-1" />
        <DateField form={form} name="to" label="Last day" className="min-w-36 flex-1" />
      </FieldRow>
    </Sheet>
  );
}

export function DatesButton({ board }: { board: Board }): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <RoundButton icon="calendar-outline" label="Choose dates" onPress={() => setOpen(true)} />
      {open && <DatesSheet board={board} onClose={() => setOpen(false)} />}
    </>
  );
}
