import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from './plain';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** A count or a range, at the far end. */
  aside?: string;
  children?: ReactNode;
  className?: string;
}

export function Section({ title, aside, children, className }: SectionProps): ReactNode {
  return (
    <View className={clsx('gap-2 pt-2', className)}>
      <View className="flex-row items-center justify-between gap-3 px-0.5">
        <Text role="heading" aria-level={2} variant="overline" ink="grey" className="shrink">
          {title}
        </Text>
        {aside ? (
          <Text variant="small" ink="grey">
            {aside}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
