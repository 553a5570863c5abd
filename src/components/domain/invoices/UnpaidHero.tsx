import type { ReactNode } from 'react';
import { Hero, HeroProgress, Text, View } from '@/components/ui';
import type { Tallies } from '@/domain/invoices/tallies';
import { plural } from '@/domain/text/words';
import { useFormat } from '@/hooks/useSession';
import { BillingButtons } from '../billing/BillingLinks';

export function UnpaidHero({ sent, overdue }: Tallies): ReactNode {
  const { money } = useFormat();
  const unpaidMinor = sent.amountMinor + overdue.amountMinor;
  return (
    <Hero>
      <Text variant="value" ink="white">
        Unpaid · {plural(sent.count + overdue.count, 'invoice')}
      </Text>
      <Text variant="heroFigure" ink="white">
        {money(unpaidMinor)}
      </Text>
      <HeroProgress fraction={overdue.amountMinor / unpaidMinor} label="Share that is overdue" />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        {Object.entries({ overdue, 'not yet due': sent }).map(([words, { amountMinor }]) => (
          <Text key={words} variant="small" ink="white">
            <Text variant="labelFigure" ink="white">
              {money(amountMinor)}
            </Text>{' '}
            {words}
          </Text>
        ))}
      </View>
      <BillingButtons />
    </Hero>
  );
}
