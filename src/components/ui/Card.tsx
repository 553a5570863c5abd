import clsx from 'clsx';
import { Children, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { View } from './plain';

const LOOKS = {
  plain: 'border-line bg-white',
  soft: 'border-line bg-soft',
  /** The next thing to do. */
  next: 'border-brand bg-blue-fill',
  refused: 'border-red bg-white',
};

interface CardProps {
  children: ReactNode;
  look?: keyof typeof LOOKS;
  onPress?(): void;
  /** The card's own buttons, outside the part that `onPress` covers. */
  actions?: ReactNode;
  className?: string;
}

export function Card({ children, look = 'plain', onPress, actions, className }: CardProps): ReactNode {
  const content = 'gap-2 rounded-card px-[17px] py-[15px]';
  return (
    <View className={clsx('rounded-card border', LOOKS[look], className)}>
      {onPress ? (
        <Pressable role="button" onPress={() => onPress()} className={clsx(content, 'active:opacity-60')}>
          {children}
        </Pressable>
      ) : (
        <View className={content}>{children}</View>
      )}
      {actions ? <View className="gap-2 px-[17px] pb-[15px]">{actions}</View> : null}
    </View>
  );
}

export function Rule(): ReactNode {
  return <View className="h-px bg-line" />;
}

/** A card of rows with a line between them. */
export function RowCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="rounded-card border border-line bg-white px-[17px] py-1">
      {Children.toArray(children).flatMap((row, index) =>
        index === 0 ? [row] : [<Rule key={index} />, row],
      )}
    </View>
  );
}
