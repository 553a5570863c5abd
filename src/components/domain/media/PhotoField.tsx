import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FieldFrame, type FieldProps, useField } from '@/components/ui';
import { PhotoGrid } from './PhotoGrid';

/** Its value is a list of media keys. */
export function PhotoField<Values extends FieldValues>(
  props: FieldProps<Values> & { most: number },
): ReactNode {
  const { value, error, set } = useField<string[], Values>(props);
  return (
    <FieldFrame {...props} error={error}>
      <PhotoGrid
        keys={value}
        most={props.most}
        onAdd={(keys) => set([...value, ...keys])}
        onRemove={(removed) => set(value.filter((key) => key !== removed))}
      />
    </FieldFrame>
  );
}
