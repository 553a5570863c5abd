/** Any endpoint that speaks chat completions, a local model included. */
import * as z from 'zod';
import { ASSISTANT_SECONDS } from '@contracts/assistant';
import type { Settings } from '../settings';

export interface Assistant {
  /** Rejects unless there is an answer that is fit to show. */
  answer(instructions: string, prompt: string): Promise<string>;
}

/** A model's reasoning counts against this too. */
const MOST_TOKENS = 4_000;

const replySchema = z.object({
  choices: z
    .array(
      z.object({
        finish_reason: z.string().nullish(),
        message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
      }),
    )
    .min(1),
});

/** Some models close their thoughts without opening them, and one that is cut short never closes them. */
const withoutThoughts = (content: string): string => content.split('</think>').at(-1)!.split('<think>')[0];

export function chatAssistant(
  {
    ASSISTANT_URL: url,
    ASSISTANT_MODEL: model,
    ASSISTANT_KEY: key,
    ASSISTANT_TOKEN_FIELD: capName,
  }: Partial<Settings>,
  timeoutMs = ASSISTANT_SECONDS * 1_000,
): Assistant {
  return {
    async answer(instructions, prompt) {
      if (!url) throw new Error('ASSISTANT_URL is not set');
      // OpenAI's newer models refuse the older name, which is the only one that every local server reads.
      const cap =
        capName ?? (new URL(url).hostname === 'api.openai.com' ? 'max_completion_tokens' : 'max_tokens');
      const response = await fetch(`${url}/chat/completions`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', ...(key && { Authorization: `Bearer ${key}` }) },
        body: JSON.stringify({
          model,
          messages: [
            { role: 'system', content: instructions },
            { role: 'user', content: prompt },
          ],
          [cap]: MOST_TOKENS,
        }),
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (!response.ok) throw new Error(`it answered ${response.status}`);

      const [{ message, finish_reason }] = replySchema.parse(await response.json()).choices;
      const text = withoutThoughts(message.content ?? '')
        .replaceAll('\0', '')
        .toWellFormed()
        .trim();
      if (message.refusal || finish_reason === 'content_filter' || !text)
        throw new Error('it refused, or said nothing');
      return finish_reason === 'length' ? `${text}…\n\n(This answer was cut short.)` : text;
    },
  };
}
