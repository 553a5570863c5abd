import type { ReactNode } from 'react';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Mark } from './Mark';
import { View } from './plain';
import { Text } from './Text';

interface EmptyPanelProps {
  title: string;
  /** What to do next. */
  detail: string;
  /** Without one, Crewlark's mark. */
  icon?: IconName;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyPanel({ title, detail, icon, children }: EmptyPanelProps): ReactNode {
  return (
    <Card>
      <View className="w-full max-w-sheet gap-2 self-center pt-3">
        <View className="mb-1 size-24 items-center justify-center self-center rounded-full bg-blue-fill">
          {icon ? <Icon name={icon} size="huge" /> : <Mark size="medium" />}
        </View>
        <Text role="heading" aria-level={2} variant="heading" className="text-center">
          {title}
        </Text>
        <Text ink="muted" className="mb-2 text-center">
          {detail}
        </Text>
        {children}
      </View>
    </Card>
  );
}
