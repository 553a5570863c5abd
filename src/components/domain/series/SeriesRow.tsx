import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Row } from '@/components/ui';
import { repeatOn } from '@/domain/series/rules';
import { termsOn } from '@/domain/series/terms';
import { repeatInWords } from '@/domain/series/words';
import { useToday } from '@/hooks/useNow';
import { useFormat } from '@/hooks/useSession';
import type { Series } from '@contracts/series';
import type { Day } from '@contracts/stored';
import { useCrewNames } from './useCrewNames';
import { priceInWords, seriesStatus } from './wording';

/** For a screen that already names the customer. It tells the series as it is on `day`, by default today. */
export function SeriesRow({ series, day }: { series: Series; day?: Day }): ReactNode {
  const format = useFormat();
  const today = useToday();
  const crewNames = useCrewNames();
  const terms = termsOn(series, day ?? today);
  const { icon, tone, label } = seriesStatus(series, today);
  return (
    <Row
      icon={icon}
      tone={tone}
      title={repeatInWords(repeatOn(series, day ?? today))}
      detail={[label, format.clockTime(terms.startTime), crewNames(terms), priceInWords(terms, format)].join(
        ' · ',
      )}
      onPress={() => router.push(`/series/${series.id}`)}
    />
  );
}
