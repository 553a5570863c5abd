import clsx from 'clsx';
import type { ReactNode } from 'react';
import { initials } from '@/domain/text/words';
import { View } from './plain';
import { Text } from './Text';

const SIZES = {
  small: { box: 'size-7', text: 'tag' },
  medium: { box: 'size-[38px]', text: 'label' },
  target: { box: 'size-target', text: 'label' },
  large: { box: 'size-[52px]', text: 'title' },
} as const;

export function Avatar({ name, size = 'medium' }: { name: string; size?: keyof typeof SIZES }): ReactNode {
  return (
    <View
      aria-hidden
      className={clsx(
        'items-center justify-center rounded-full border border-blue-edge bg-blue-fill',
        SIZES[size].box,
      )}
    >
      <Text variant={SIZES[size].text} ink="blue" allowFontScaling={false}>
        {initials(name)}
      </Text>
    </View>
  );
}
