import equal from 'fast-deep-equal';
import { useState } from 'react';
import { patchBetween } from '@/domain/records/patch';
import { type Slot, slotOf } from '@/domain/schedule/moves';
import { useWorkspace } from '@/hooks/useSession';
import type { Job } from '@contracts/jobs';

/** Rejects if the move is refused. */
export type MoveJob = (job: Job, to: Slot) => Promise<void>;

export interface Move {
  /** As it was before. */
  job: Job;
  to: Slot;
}

interface Moves {
  move: MoveJob;
  last?: Move;
  undo(move: Move): Promise<void>;
  forget(): void;
}

export function useMoves(): Moves {
  const { change } = useWorkspace();
  const [last, setLast] = useState<Move>();
  // The patch says what it replaces, so neither a move nor its Undo overwrites someone else's change.
  const save = (id: string, from: Slot, to: Slot): Promise<Job> =>
    change('updateJob', { id, ...patchBetween(from, to, ['start', 'end']) });

  return {
    last,
    async move(job, to) {
      if (equal(slotOf(job), to)) return;
      await save(job.id, job, to);
      setLast({ job, to });
    },
    async undo({ job, to }) {
      await save(job.id, to, slotOf(job));
      setLast(undefined);
    },
    forget: () => setLast(undefined),
  };
}
