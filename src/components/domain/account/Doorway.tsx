import type { ReactNode } from 'react';
import { Mark, Screen, Text, View } from '@/components/ui';

interface DoorwayProps {
  title: string;
  heading: string;
  detail: ReactNode;
  back?(): void;
  children: ReactNode;
}

/** The page that the steps of signing in share: the mark, a heading and one narrow form. */
export function Doorway({ title, heading, detail, back, children }: DoorwayProps): ReactNode {
  return (
    <Screen title={title} back={back}>
      <View className="w-full max-w-sheet gap-3 self-center">
        <View className="items-center gap-1 py-6">
          <Mark size="large" />
          <Text variant="display" ink="blue">
            Crewlark
          </Text>
        </View>
        <View className="gap-1 pb-2">
          <Text role="heading" aria-level={2} variant="heading" className="text-center">
            {heading}
          </Text>
          <Text ink="grey" className="text-center">
            {detail}
          </Text>
        </View>
        {children}
      </View>
    </Screen>
  );
}
