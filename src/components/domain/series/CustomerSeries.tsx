import type { ReactNode } from 'react';
import { RowCard, Section } from '@/components/ui';
import { useList } from '@/hooks/useFetched';
import { SeriesRow } from './SeriesRow';

/** Nothing for a customer who has no series. */
export function CustomerSeries({ customerId }: { customerId: string }): ReactNode {
  const { records } = useList('series', { customerId });
  if (records.length === 0) return null;
  return (
    <Section title="Recurring jobs">
      <RowCard>
        {records.map((series) => (
          <SeriesRow key={series.id} series={series} />
        ))}
      </RowCard>
    </Section>
  );
}
