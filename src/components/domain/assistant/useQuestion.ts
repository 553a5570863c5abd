import { useState } from 'react';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useWorkspace } from '@/hooks/useSession';
import { isFinal } from '@/services/api/api';
import { ASSISTANT_SECONDS, ASSISTANT_UNAVAILABLE, assistantEndpoints } from '@contracts/assistant';

interface Draft {
  prompt: string;
  customerId?: string;
}

export interface Question {
  draft: Draft;
  type(prompt: string): void;
  ask(draft: Draft): Promise<void>;
  /** The prompt that is being answered. */
  waitingFor?: string;
  problem?: string;
}

const TIMEOUT_MS = (ASSISTANT_SECONDS + 10) * 1_000;

/** The question being put. It stays in the box until it has been answered. */
export function useQuestion(): Question {
  const workspace = useWorkspace();
  const [draft, setDraft] = useState<Draft>({ prompt: '' });
  const [problem, setProblem] = useState<string>();

  const asking = useAction(async (asked: Draft) => {
    if (!asked.prompt.trim()) return;
    setDraft(asked);
    setProblem(undefined);
    try {
      await workspace.ask(assistantEndpoints.ask, asked, { timeoutMs: TIMEOUT_MS });
      setDraft({ prompt: '' });
    } catch (error) {
      setProblem(isFinal(error) ? error.message : ASSISTANT_UNAVAILABLE);
    }
  });
  useLeaveGuard(draft.prompt !== '' && !asking.busy);

  return {
    draft,
    type(prompt) {
      setDraft({ prompt, customerId: prompt ? draft.customerId : undefined });
      setProblem(undefined);
    },
    ask: asking.run,
    waitingFor: asking.busy ? draft.prompt : undefined,
    problem,
  };
}
