import { type ReactNode, useState } from 'react';
import { useWorkspace } from '@/hooks/useSession';
import type { ArgsOf } from '@contracts/endpoint';
import type { PlannedEndpoint } from '@contracts/series';
import { PlanSheet } from './PlanSheet';

/** For the `save` of a whole screen's form: shows what the change will do, and resolves once it has been made. */
export function useReview<E extends PlannedEndpoint>(
  endpoint: E,
  title: string,
  action: string,
): { review(args: ArgsOf<E>): Promise<void>; sheet: ReactNode } {
  const { ask } = useWorkspace();
  const [asked, setAsked] = useState<{ args: ArgsOf<E>; answer(confirmed: boolean): void }>();
  return {
    async review(args) {
      // Tried here first, so that a refusal lands under its field and not behind the sheet.
      await ask(endpoint, { ...args, preview: true });
      const confirmed = await new Promise<boolean>((answer) => setAsked({ args, answer }));
      setAsked(undefined);
      // An error without a message leaves the form as it is, and says nothing.
      if (!confirmed) throw new Error();
    },
    sheet: asked && (
      <PlanSheet
        {...{ endpoint, title, action }}
        initial={{}}
        argsOf={() => asked.args}
        onClose={asked.answer}
      />
    ),
  };
}
