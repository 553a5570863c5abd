import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { ClockTime } from '@/domain/calendar/days';
import { parseClockTime } from '@/domain/calendar/typed';
import { useFormat } from '@/hooks/useSession';
import { ChoiceChip, ChoiceRow } from '../Choice';
import { View } from '../plain';
import { Sheet } from '../Sheet';
import { BoxButton } from './BoxButton';
import { useField } from './FieldFrame';
import { TextField, type TextFieldProps } from './TextField';
import { useTyped } from './useTyped';

/** Every half hour, beginning with the working day. */
const HALF_HOURS: ClockTime[] = Array.from(
  { length: 48 },
  (_, index) => `${String((6 + Math.floor(index / 2)) % 24).padStart(2, '0')}:${index % 2 ? '30' : '00'}`,
);

/** Its value is a time like `09:30`, or the text as typed while that is not a time. */
export function TimeField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  const format = useFormat();
  const [choosing, setChoosing] = useState(false);
  const field = useField<string, Values>(props);
  const typed = useTyped(
    field,
    (text) => parseClockTime(text) ?? text,
    (value) => (parseClockTime(value) ? format.clockTime(value) : value),
  );

  function choose(time: ClockTime): void {
    field.set(time);
    setChoosing(false);
  }

  return (
    <>
      <TextField
        selectTextOnFocus
        autoCorrect={false}
        end={
          <BoxButton
            icon="time-outline"
            label={`Choose ${props.label.toLowerCase()} from a list`}
            onPress={() => setChoosing(true)}
          />
        }
        {...props}
        {...typed}
      />
      {choosing && (
        <Sheet title={props.label} onClose={() => setChoosing(false)}>
          <ChoiceRow label="Times">
            {HALF_HOURS.map((time) => (
              <View key={time} className="min-w-22 grow basis-[30%]">
                <ChoiceChip
                  label={format.clockTime(time)}
                  selected={time === field.value}
                  onPress={() => choose(time)}
                />
              </View>
            ))}
          </ChoiceRow>
        </Sheet>
      )}
    </>
  );
}
