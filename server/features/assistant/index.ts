import { brief } from '@/domain/assistant/briefing';
import { instructionsWith } from '@/domain/assistant/instructions';
import { insert } from '@/domain/records/steps';
import { ASSISTANT_UNAVAILABLE, assistantEndpoints, type AssistantMessage } from '@contracts/assistant';
import { refusal } from '@contracts/refusal';
import { router } from '../../http/serve';
import { earlierAnswer } from '../../records/receipts';
import { readSteps } from '../../records/runSteps';
import type { Feature } from '../../services';

export const assistantFeature: Feature = {
  routes(app, services) {
    const { database, assistant, writer, log } = services;

    // Earlier messages are not sent along: they may name another customer.
    router(app, services)(assistantEndpoints.ask, 'assistant:ask', async ({ prompt, customerId }, call) => {
      const repeated = await earlierAnswer<AssistantMessage>(
        { db: database.db, businessId: call.business.id },
        call.receipt,
      );
      if (repeated) return repeated;

      const briefing = await readSteps(database, call, brief(customerId, call));
      const response = await assistant.answer(instructionsWith(briefing), prompt).catch((error: Error) => {
        log.warn(`The assistant gave no answer: ${error.message}`);
        throw refusal('unavailable', ASSISTANT_UNAVAILABLE);
      });
      return writer.asMember(call, (tx, { actor, newId }) =>
        tx.run(
          insert('assistantMessages', newId(), {
            memberId: actor.id,
            customerId: customerId ?? null,
            prompt,
            response,
          }),
        ),
      );
    });
  },
};
