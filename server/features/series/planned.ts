/** Runs a change that can be previewed. The preview and the confirmation are the same plan. */
import { hash, randomUUID } from 'node:crypto';
import { inChunks } from '@/domain/lists';
import type { Context } from '@/domain/records/operation';
import type { Steps } from '@/domain/records/steps';
import { carryOut, type Plan } from '@/domain/series/plan';
import { previewOf } from '@/domain/series/preview';
import { refusal } from '@contracts/refusal';
import type { Preview } from '@contracts/series';
import type { MemberCall } from '../../http/serve';
import { readSteps } from '../../records/runSteps';
import type { Services } from '../../services';
import { SERIES_PER_BATCH } from './keepAhead';

type Planner<Input> = (input: Input, context: Context, only?: string[]) => Steps<Plan[]>;
type Handler<Input> = (
  input: Input & { preview?: boolean; seen?: string },
  call: MemberCall,
) => Promise<Preview>;

const digest = (text: string): string => hash('sha256', text, 'base64url');

export function planned<Input>({ database, writer }: Services, planner: Planner<Input>): Handler<Input> {
  return async ({ preview: previewOnly, seen, ...asked }, call) => {
    const input = asked as Input;
    function* plan(context: Context): Steps<{ plans: Plan[]; preview: Preview }> {
      const plans = yield* planner(input, context);
      return { plans, preview: yield* previewOf(plans, context, digest) };
    }
    // Before the business is locked, so that no clock-in waits while hundreds of series are planned.
    const planning = readSteps(database, call, plan({ ...call, newId: randomUUID }));
    if (previewOnly) return (await planning).preview;
    // A repeat is owed its first answer, even if the change can no longer be planned.
    const ahead = await planning.catch(() => undefined);

    const { preview, left } = await writer.asMember(call, async (tx, context) => {
      const stands = ahead && (tx.undisturbed || ahead.plans.length > SERIES_PER_BATCH);
      const { plans, preview } = stands ? ahead : await tx.run(plan(context));
      if (seen && seen !== preview.fingerprint) {
        throw refusal(
          'conflict',
          'The schedule has changed meanwhile. Check what will change, and confirm again.',
        );
      }
      if (plans.length > SERIES_PER_BATCH) return { preview, left: plans.map(({ series }) => series![0].id) };
      await tx.run(carryOut(plans));
      return { preview, left: [] };
    });

    // Each batch is planned again in its turn. It has a receipt of its own, so a repeated request finishes what was
    // cut off and redoes nothing.
    for (const [index, ids] of inChunks(left, SERIES_PER_BATCH).entries()) {
      const receipt = call.receipt && { ...call.receipt, key: `${call.receipt.key}\n${index}` };
      await writer.asMember({ ...call, receipt }, async (tx, context) =>
        tx.run(carryOut(await tx.run(planner(input, context, ids)))),
      );
    }
    return preview;
  };
}
