import { useMemo } from 'react';
import { customerName } from '@/domain/customers/names';
import { repeatOn } from '@/domain/series/rules';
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

/** Every series as it is on that day, by customer. */
export function useSeriesLines(day: Day): SeriesLine[] {
  const all = useTable('series');
  const customers = useTable('customers');
  const members = useTable('members');
  return useMemo(
    () =>
      Array.from(all.values(), (series) => {
        const terms = termsOn(series, day);
        const customer = customerName(customers.get(series.customerId));
        const repeats = repeatInWords(repeatOn(series, day));
        const crew = terms.assigneeIds.map((id) => members.get(id)?.name);
        const keywords = fold(
          [customer, terms.title, terms.serviceType, terms.address, repeats, ...crew].join('\n'),
        );
        return { id: series.id, series, terms, customer, repeats, keywords };
      }).sort((a, b) => (a.keywords < b.keywords ? -1 : 1)),
    [all, customers, members, day],
  );
}
