import { startTransition, useEffect, useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { toast } from '@/components/ui/toast';
import { type Problem, Refusal } from '@contracts/refusal';
import { useAction } from './useAction';
import { useFixable } from './useFixable';
import { useLeaveGuard } from './useLeaveGuard';

interface EditorOptions<Values, Result> {
  initial: Values;
  /** Rules are not repeated in forms: a refusal from here puts its messages under the fields it names. */
  save(values: Values, initial: Values): Promise<Result>;
  done?(result: Result): void;
  /** The form's field for one that a refusal names differently, like `{ start: 'startTime' }`. */
  fieldFor?: Record<string, Path<Values>>;
  /** Whether it is its screen's own form, as by default: leaving asks first, and Fix can open it again. */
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
  const fixable = useFixable(options.initial, guarded);
  const [initial, setInitial] = useState(fixable.initial);
  const form = useForm<Values>({ defaultValues: fixable.values as DefaultValues<Values> });
  const dirty = form.formState.isDirty;
  const leaveFreely = useLeaveGuard(guarded && dirty);

  const faultsIn = (refused?: Problem): { name: Path<Values>; message: string }[] =>
    Object.entries(refused?.fields ?? {})
      .map(([name, message]) => ({ name: fieldFor?.[name] ?? (name as Path<Values>), message }))
      .filter(({ name }) => form.getValues(name) !== undefined);

  const [faultsToFix] = useState(() => faultsIn(fixable.refused));
  const [problem, setProblem] = useState(faultsToFix.length === 0 ? fixable.refused?.message : undefined);
  const faulted = useRef(faultsToFix.length > 0);
  const { setError } = form;
  useEffect(
    () => faultsToFix.forEach(({ name, message }) => setError(name, { message })),
    [faultsToFix, setError],
  );

  const { run, busy } = useAction(async () => {
    const values = form.getValues();
    // Clearing draws every field again.
    if (faulted.current) form.clearErrors();
    setProblem(undefined);
    try {
      const result = await fixable.remembering({ values, initial }, () => save(values, initial));
      // Most forms now close, and need not be drawn once more first.
      startTransition(() => {
        setInitial(values);
        form.reset(values);
      });
      leaveFreely();
      done?.(result);
      if (fixable.clashed(values)) toast.failed('Someone else has changed this too. Choose which to keep.');
    } catch (error) {
      const faults = faultsIn(error instanceof Refusal ? error.problem : undefined);
      for (const { name, message } of faults) setError(name, { message }, { shouldFocus: true });
      faulted.current = faults.length > 0;
      if (!faulted.current) setProblem((error as Error).message);
    }
  });

  return { ...form, submit: () => run(), busy, dirty, problem };
}
