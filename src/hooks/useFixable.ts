/** Lets Fix bring a form back: its change remembers it, and `?fix=<change id>` opens it as it was typed. */
import { useLocalSearchParams, useSegments } from 'expo-router';
import { useState } from 'react';
import type { TypedForm } from '@/stores/outbox';
import type { Problem } from '@contracts/refusal';
import { useSession } from './useSession';

interface Typed<Values> {
  initial: Values;
  values: Values;
}

interface Fixable<Values> extends Typed<Values> {
  refused?: Problem;
  remembering<T>(typed: Typed<Values>, save: () => Promise<T>): Promise<T>;
  /** Whether the change that these values made has been refused already. */
  clashed(values: Values): boolean;
}

const sameFields = (one: object, other: object): boolean => Object.keys(one).every((name) => name in other);

export function useFixable<Values extends object>(blank: Values, enabled: boolean): Fixable<Values> {
  const { status, workspace } = useSession();
  const { fix, ...params } = useLocalSearchParams();
  const segments = useSegments();
  const active = enabled && status === 'member' ? workspace : undefined;
  const [fixes, setFixes] = useState(() =>
    active?.outbox
      .getState()
      .changes.find(
        ({ id, refused, form }) => id === fix && refused && form && sameFields(form.values, blank),
      ),
  );

  return {
    initial: { ...blank, ...fixes?.form?.initial },
    values: { ...blank, ...fixes?.form?.values },
    refused: fixes?.refused,
    async remembering(typed, save) {
      if (!active) return save();
      const form: TypedForm = { pathname: `/${segments.join('/')}`, params, ...typed };
      const result = await active.fromForm({ form, fixes }, save);
      setFixes(undefined);
      return result;
    },
    clashed: (values) =>
      Boolean(
        active?.outbox.getState().changes.some(({ form, refused }) => refused && form?.values === values),
      ),
  };
}
