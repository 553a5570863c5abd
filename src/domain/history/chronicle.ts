/** What the history keeps of one kind of record, and how it is told. */
import type { Kind, RecordOf } from '@contracts/kinds';
import type { Instant } from '@contracts/stored';
import type { Format } from '../text/format';

export interface Words extends Format {
  country: string;
  /** A member's or customer's name, a job's title or an invoice's number, as it is now. */
  nameOf(id: string): string;
  /** Thu, Jan 14; with its year if that is another. */
  dayAt(instant: Instant): string;
}

/** What is false or missing is left out. */
export type Sentences = (string | false | null | undefined)[];

export interface Chronicle<K extends Kind, Facts> {
  /** The job, invoice or entry in whose history it shows. */
  subjectOf(record: RecordOf<K>): string;
  /**
   * A fact is kept when it changes. One whose name ends in `Id` or `Ids` can be given to `nameOf`, so no name is
   * ever kept.
   */
  factsOf(record: RecordOf<K>): Facts;
  /** Kept of a new record, and of a deleted one. */
  atFirst: (keyof Facts)[];
  /** Kept with every change, since its sentences need them. */
  always?: (keyof Facts)[];
  /** Kept as null: the history says that they changed, and not to what. */
  withheld?: (keyof Facts)[];
  /** Made null when the customer's details are erased. */
  personal?: (keyof Facts)[];
  added(facts: Facts, words: Words): Sentences;
  /** In the order in which they are told. `others` holds what else was kept of the new version. */
  changed: { [F in keyof Facts]?: (was: Facts[F], now: Facts[F], words: Words, others: Facts) => Sentences };
  deleted?: string;
}

export const without = <T>(values: T[], others: T[]): T[] =>
  values.filter((value) => !others.includes(value));

export const quoted = (text: string): string => `“${text}”`;

export const textChange =
  (noun: string) =>
  (was: string | null, now: string | null): Sentences => {
    if (was === null || now === null) return [`Changed the ${noun}`];
    if (!was) return [`Set the ${noun} to ${quoted(now)}`];
    if (!now) return [`Took off the ${noun} ${quoted(was)}`];
    return [`Changed the ${noun} from ${quoted(was)} to ${quoted(now)}`];
  };

export const customerChange = (was: string, now: string, { nameOf }: Words): Sentences => [
  `Changed the customer from ${nameOf(was)} to ${nameOf(now)}`,
];

export const jobChange = (was: string | null, now: string | null, { nameOf }: Words): Sentences => [
  was && `Took it off the job ${quoted(nameOf(was))}`,
  now && `Linked it to the job ${quoted(nameOf(now))}`,
];
