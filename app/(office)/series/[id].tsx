import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SeriesDetail } from '@/components/domain/series/SeriesDetail';
import { WithRecord } from '@/components/domain/WithRecord';

export default function SeriesRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithRecord kind="series" id={id} title="Recurring job" back="/series">
      {(series) => <SeriesDetail series={series} />}
    </WithRecord>
  );
}
