import type { ReactNode } from 'react';
import { Card, Icon, type IconName, Section, Text, View } from '@/components/ui';
import type { Ink } from '@/theme/tones';

/** Those that are `false` are left out. */
type Lines = (string | false)[];

interface ListProps {
  title: string;
  icon: IconName;
  ink: Ink;
  lines: Lines;
}

function List({ title, icon, ink, lines }: ListProps): ReactNode {
  return (
    <Section title={title} className="desk:flex-1">
      <Card className="grow">
        <View role="list" className="gap-2.5">
          {lines
            .filter((line) => line !== false)
            .map((line) => (
              <View key={line} role="listitem" className="flex-row items-start gap-2.5">
                <Icon name={icon} ink={ink} />
                <Text className="flex-1">{line}</Text>
              </View>
            ))}
        </View>
      </Card>
    </Section>
  );
}

/** What a deletion takes and what it leaves, to be read before it is confirmed. */
export function Consequences({ goes, stays }: Record<'goes' | 'stays', Lines>): ReactNode {
  return (
    <View className="gap-2.5 pb-2 desk:flex-row desk:gap-4">
      <List title="Goes for good" icon="close-circle" ink="red" lines={goes} />
      <List title="Stays" icon="checkmark-circle" ink="green" lines={stays} />
    </View>
  );
}
