import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { formatWithMask } from 'react-native-mask-input';
import { parseDay, typedDay } from '@/domain/calendar/typed';
import { useFormat } from '@/hooks/useSession';
import { DaySheet } from '../DaySheet';
import { BoxButton } from './BoxButton';
import { useField } from './FieldFrame';
import { TextField, type TextFieldProps } from './TextField';
import { useTyped } from './useTyped';

/** Its value is a day like `2027-01-14`, or the text as typed while that is not a date. */
export function DateField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  const { datePattern } = useFormat();
  const [choosing, setChoosing] = useState(false);
  const field = useField<string, Values>(props);
  const day = parseDay(field.value, datePattern);
  const typed = useTyped(
    field,
    (text) => parseDay(text, datePattern) ?? text,
    (value) => (day ? typedDay(day, datePattern) : value),
  );

  /** The mask puts the slashes between bare digits. A date that is spelled any other way is left alone. */
  function mask(text: string): string {
    const { masked } = formatWithMask({
      text,
      mask: [...datePattern].map((part) => (part === '/' ? part : /\d/)),
    });
    const typedSoFar = text.replace(/\d+$/, '');
    return /^(\d\/?){0,7}\d$/.test(text) && masked.startsWith(typedSoFar) ? masked : text;
  }

  return (
    <>
      <TextField
        inputMode="numeric"
        selectTextOnFocus
        placeholder={datePattern}
        end={
          <BoxButton
            icon="calendar-outline"
            label={`Choose ${props.label.toLowerCase()} in a calendar`}
            onPress={() => setChoosing(true)}
          />
        }
        {...props}
        {...typed}
        onChangeText={(text) => typed.onChangeText(mask(text))}
      />
      {choosing && (
        <DaySheet
          title={props.label}
          selected={day}
          onChoose={field.set}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
