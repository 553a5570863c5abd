/** What the history keeps of a change. Only the facts that a chronicle names get in, so no door code or token does. */
import equal from 'fast-deep-equal';
import type { Kind, RecordOf } from '@contracts/kinds';
import type { Chronicle } from './chronicle';
import { invoiceChronicle } from './invoices';
import { jobChronicle } from './jobs';
import { paymentChronicle } from './payments';
import { claimChronicle, entryChronicle } from './time';

type Facts = Record<string, unknown>;

/** There is no `was` for a new record, and no `now` for a deleted one. */
export interface Detail {
  kind: Kind;
  was?: Facts;
  now?: Facts;
}

const CHRONICLES: Partial<Record<Kind, unknown>> = {
  jobs: jobChronicle,
  invoices: invoiceChronicle,
  payments: paymentChronicle,
  timeEntries: entryChronicle,
  timeClaims: claimChronicle,
};

export const chronicleOf = (kind: Kind): Chronicle<Kind, Facts> | undefined =>
  CHRONICLES[kind] as Chronicle<Kind, Facts> | undefined;

const only = (facts: Facts | undefined, names: string[], blanked: string[] = []): Facts | undefined =>
  facts &&
  Object.fromEntries(names.map((name) => [name, blanked.includes(name) ? null : (facts[name] ?? null)]));

/** Nothing, if the kind has no history or none of its facts changed. */
export function detailOf(
  kind: Kind,
  before: RecordOf<Kind> | undefined,
  after: RecordOf<Kind> | undefined,
): { subjectId: string; detail: Detail } | undefined {
  const chronicle = chronicleOf(kind);
  if (!chronicle) return undefined;
  const { subjectOf, factsOf, atFirst, always = [], withheld } = chronicle;
  const [was, now] = [before && factsOf(before), after && factsOf(after)];
  const changed = was && now ? Object.keys(now).filter((name) => !equal(was[name], now[name])) : atFirst;
  if (changed.length === 0) return undefined;
  const names = [...changed, ...always];
  return {
    subjectId: subjectOf((after ?? before)!),
    detail: { kind, was: only(was, names, withheld), now: only(now, names, withheld) },
  };
}

/** For when a customer's details are erased. Who, when and how much all stay. */
export function withoutPersonal({ kind, was, now }: Detail): Detail {
  const names = Object.keys((now ?? was)!);
  const { personal } = chronicleOf(kind)!;
  return { kind, was: only(was, names, personal), now: only(now, names, personal) };
}
