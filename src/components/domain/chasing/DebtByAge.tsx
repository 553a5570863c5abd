import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Hero, Text, View } from '@/components/ui';
import { AGES, type Debt } from '@/domain/chasing/ageing';
import { plural } from '@/domain/text/words';
import { useFormat } from '@/hooks/useSession';

export function DebtByAge({ totalMinor, byAge, invoices }: Debt): ReactNode {
  const { money } = useFormat();
  return (
    <Hero>
      <Text variant="value" ink="white">
        Unpaid · {plural(invoices, 'invoice')}
      </Text>
      <Text variant="heroFigure" ink="white">
        {money(totalMinor)}
      </Text>
      <View className="gap-x-4 gap-y-2 pt-1 desk:flex-row">
        {AGES.map(({ label }, age) => (
          <View key={label} className={clsx('gap-1 desk:flex-1', byAge[age] === 0 && 'hidden desk:flex')}>
            <View className="flex-row flex-wrap justify-between gap-x-3 desk:flex-col">
              <Text variant="small" ink="white">
                {label}
              </Text>
              <Text variant="labelFigure" ink="white">
                {money(byAge[age])}
              </Text>
            </View>
            <View className="h-1.5 rounded-full bg-white/30">
              <View
                className="h-1.5 rounded-full bg-white"
                style={{ width: `${(100 * byAge[age]) / totalMinor}%` }}
              />
            </View>
          </View>
        ))}
      </View>
    </Hero>
  );
}
