import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { formatWithMask, Masks } from 'react-native-mask-input';
import { useBusiness } from '@/hooks/useSession';
import { useField } from './FieldFrame';
import { TextField, type TextFieldProps } from './TextField';

/** Up to ten digits of a North American number. Anything else, such as `+44 …`, stays as it is typed. */
const FITS_MASK = /^[\s(]*[2-9]([\s().-]*\d){0,9}$/;

export function PhoneField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  const { country } = useBusiness();
  const { set } = useField<string, Values>(props);
  const masked = (text: string): string =>
    ['US', 'CA'].includes(country) && FITS_MASK.test(text)
      ? formatWithMask({ text: text.replace(/\D/g, ''), mask: Masks.USA_PHONE }).masked
      : text;
  return <TextField inputMode="tel" {...props} onChangeText={(text) => set(masked(text))} />;
}
