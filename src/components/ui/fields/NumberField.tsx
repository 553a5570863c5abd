/** Their value is a number: null while empty, and NaN while unreadable, which the input's rules then refuse. */
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { decimalText, minorDigits, parseDecimal } from '@/domain/money/amounts';
import { useBusiness, useFormat } from '@/hooks/useSession';
import { Text } from '../Text';
import { useField } from './FieldFrame';
import { TextField, type TextFieldProps } from './TextField';
import { useTyped } from './useTyped';

/** iOS has no minus on its decimal keypad. */
const SIGNED_KEYPAD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
  default: 'default',
} as const);

const scaled = (text: string, digits: number): number | null =>
  text.trim() ? (parseDecimal(text, digits) ?? NaN) : null;

/** An amount, held in minor units of the business's currency. */
export function MoneyField<Values extends FieldValues>({
  signed,
  ...props
}: TextFieldProps<Values> & { signed?: boolean }): ReactNode {
  const digits = minorDigits(useBusiness().currency);
  const symbol = useFormat()
    .money(0)
    .replace(/[\d.,\s]/g, '');
  const typed = useTyped(
    useField<number | null, Values>(props),
    (text) => scaled(text, digits),
    (minor) => (minor === null || !Number.isSafeInteger(minor) ? null : decimalText(minor, digits)),
  );
  return (
    <TextField
      figure
      keyboardType={signed ? SIGNED_KEYPAD : 'decimal-pad'}
      start={<Text ink="muted">{symbol}</Text>}
      {...props}
      {...typed}
    />
  );
}

/** A quantity or a rate, with up to three decimals. */
export function NumberField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  const typed = useTyped(
    useField<number | null, Values>(props),
    (text) => {
      const thousandths = scaled(text, 3);
      return thousandths && thousandths / 1_000;
    },
    (value) => (Number.isFinite(value) ? String(value) : null),
  );
  return <TextField figure keyboardType="decimal-pad" {...props} {...typed} />;
}
