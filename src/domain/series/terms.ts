/** A series' price, crew, time and so on, which can change from any day. */
import equal from 'fast-deep-equal';
import { type Series, type Terms, termsSchema } from '@contracts/series';
import type { Day } from '@contracts/stored';

type Timeline = Terms & Pick<Series, 'earlierTerms'>;

const NAMES = termsSchema.keyof().options;

export const pick = <T, Name extends keyof T>(source: T, names: readonly Name[]): Pick<T, Name> =>
  Object.fromEntries(names.map((name) => [name, source[name]])) as Pick<T, Name>;

export const termsOn = (series: Timeline, day: Day): Terms =>
  series.earlierTerms.reduceRight<Terms>(
    (terms, { before, ...earlier }) => (day < before ? { ...terms, ...earlier } : terms),
    pick(series, NAMES),
  );

/** The terms on that day, and each that follows. */
export const termsFrom = (series: Timeline, day: Day): (Terms & { from: Day })[] =>
  [day, ...series.earlierTerms.map(({ before }) => before).filter((before) => before > day)].map((from) => ({
    ...termsOn(series, from),
    from,
  }));

/** A change that is already planned for a later day stays, in the fields that this one leaves alone. */
export function withTerms(series: Series, from: Day, change: (terms: Terms) => Partial<Terms>): Series {
  const turns = [...new Set([from, ...series.earlierTerms.map(({ before }) => before)])].sort();
  const stretches = ['', ...turns].map((day) => {
    const terms = termsOn(series, day);
    return day < from ? terms : { ...terms, ...change(terms) };
  });
  const earlierTerms = turns.flatMap((before, index) => {
    const differing = NAMES.filter((name) => !equal(stretches[index][name], stretches[index + 1][name]));
    return differing.length > 0 ? { ...pick(stretches[index], differing), before } : [];
  });
  return { ...series, ...stretches[turns.length], earlierTerms };
}
