import clsx from 'clsx';
import type { ReactNode, Ref } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { View } from '../plain';
import { Text } from '../Text';

export interface FrameProps {
  label: string;
  /** A word at the far end of the label, like "Optional". */
  aside?: string;
  /** Under the field, while there is no error. */
  hint?: string;
  className?: string;
}

/** A field is bound to one value of a `useEditor` form. */
export interface FieldProps<Values extends FieldValues> extends FrameProps {
  form: { control: Control<Values>; clearErrors(name: Path<Values>): void };
  name: Path<Values>;
}

interface Bound<Value> {
  value: Value;
  error?: string;
  set(value: Value): void;
  /** For the control that takes the focus when the field is refused. */
  register(control: { focus(): void } | null): void;
}

/** Changing a value takes its error away. */
export function useField<Value, Values extends FieldValues>({
  form,
  name,
}: FieldProps<Values>): Bound<Value> {
  const { field, fieldState } = useController({ control: form.control, name });
  return {
    value: field.value,
    error: fieldState.error?.message,
    register: field.ref,
    set(value) {
      field.onChange(value);
      if (fieldState.error) form.clearErrors(name);
    },
  };
}

interface FieldFrameProps extends FrameProps {
  error?: string;
  /** For the control to name the hint or the error by. */
  noteId?: string;
  /** Lets the frame take the focus, for a control that offers no way to. */
  ref?: Ref<View>;
  children: ReactNode;
}

export function FieldFrame({
  label,
  aside,
  hint,
  error,
  noteId,
  className,
  children,
  ref,
}: FieldFrameProps): ReactNode {
  return (
    <View {...(ref && { ref, tabIndex: -1 as const })} className={clsx('gap-1.5 outline-none', className)}>
      <View className="flex-row items-end justify-between gap-2 px-0.5">
        <Text variant="label" className="shrink">
          {label}
        </Text>
        {aside ? (
          <Text variant="small" ink="grey">
            {aside}
          </Text>
        ) : null}
      </View>
      {children}
      {error || hint ? (
        <Text
          id={noteId}
          role={error ? 'alert' : undefined}
          variant="small"
          ink={error ? 'red' : 'grey'}
          className="px-0.5"
        >
          {error ?? hint}
        </Text>
      ) : null}
    </View>
  );
}

/** Fields side by side, each with `className="min-w-36 flex-1"`, so that they stack when text is enlarged. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap items-start gap-2.5">{children}</View>;
}
