import { useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { Refusal } from '@contracts/refusal';
import { useAction } from './useAction';
import { useLeaveGuard } from './useLeaveGuard';

interface EditorOptions<Values, Result> {
  initial: Values;
  /** Rules are not repeated in forms: a refusal from here puts its messages under the fields it names. */
  save(values: Values, initial: Values): Promise<Result>;
  done?(result: Result): void;
  /** The form's field for one that a refusal names differently, like `{ start: 'startTime' }`. */
  fieldFor?: Record<string, Path<Values>>;
  /** Whether leaving the screen with unsaved changes asks first. By default it does. */
  guarded?: boolean;
}

export type Editor<Values extends FieldValues> = UseFormReturn<Values> & {
  submit(): Promise<void>;
  busy: boolean;
  dirty: boolean;
  /** Why the last save failed, to show beside the button. */
  problem?: string;
};

/** A form that keeps what was typed through any failure. `initial` is read once. */
export function useEditor<Values extends FieldValues, Result>({
  save,
  done,
  fieldFor,
  guarded = true,
  ...options
}: EditorOptions<Values, Result>): Editor<Values> {
  const [initial, setInitial] = useState(options.initial);
  const [problem, setProblem] = useState<string>();
  const form = useForm<Values>({ defaultValues: initial as DefaultValues<Values> });
  const dirty = form.formState.isDirty;
  const leaveFreely = useLeaveGuard(guarded && dirty);

  const { run, busy } = useAction(async () => {
    const values = form.getValues();
    form.clearErrors();
    setProblem(undefined);
    try {
      const result = await save(values, initial);
      setInitial(values);
      form.reset(values);
      leaveFreely();
      done?.(result);
    } catch (error) {
      const fields = Object.entries((error instanceof Refusal && error.problem.fields) || {})
        .map(([name, message]) => ({ name: fieldFor?.[name] ?? (name as Path<Values>), message }))
        .filter(({ name }) => form.getValues(name) !== undefined);
      for (const { name, message } of fields) form.setError(name, { message }, { shouldFocus: true });
      if (fields.length === 0) setProblem((error as Error).message);
    }
  });

  return { ...form, submit: () => run(), busy, dirty, problem };
}
