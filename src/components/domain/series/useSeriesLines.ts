import { useMemo } from 'react';
import { customerName } from '@/domain/customers/names';
import { repeatOn } from '@/domain/series/rules';
import { hasEnded } from '@/domain/series/slots';
import { termsOn } from '@/domain/series/terms';
import { repeatInWords } from '@/domain/series/words';
import { fold } from '@/domain/text/search';
import { useTable } from '@/hooks/useRecords';
import type { Series, Terms } from '@contracts/series';
import type { Day } from '@contracts/stored';

export interface SeriesLine {
  id: string;
  series: Series;
  terms: Terms;
  customer: string;
  repeats: string;
  /** Folded, and beginning with the customer. */
  keywords: string;
}

export const keywordsOf = ({ keywords }: SeriesLine): string => keywords;

/** The series that run on that day, or else those that are over by then, by customer. */
export function useSeriesLines(day: Day, ended = false): SeriesLine[] {
  const all = useTable('series');
  const customers = useTable('customers');
  const members = useTable('members');
  return useMemo(
    () =>
      [...all.values()]
        .filter((series) => hasEnded(series, day) === ended)
        .map((series) => {
          const terms = termsOn(series, day);
          const customer = customerName(customers.get(series.customerId));
          const repeats = repeatInWords(repeatOn(series, day));
          const crew = terms.assigneeIds.map((id) => members.get(id)?.name);
          const keywords = fold(
            [customer, terms.title, terms.serviceType, terms.address, repeats, ...crew].join('\n'),
          );
          return { id: series.id, series, terms, customer, repeats, keywords };
        })
        .sort((a, b) => (a.keywords < b.keywords ? -1 : 1)),
    [all, customers, members, day, ended],
  );
}
