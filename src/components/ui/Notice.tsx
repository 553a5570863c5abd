import clsx from 'clsx';
import type { ReactNode } from 'react';
import { TINT_CLASS, type Tone } from '@/theme/tones';
import { Icon, type IconName } from './Icon';
import { View } from './plain';
import { Text } from './Text';

const ICONS: Record<Tone, IconName> = {
  blue: 'information-circle',
  grey: 'information-circle',
  amber: 'warning',
  green: 'checkmark-circle',
  red: 'alert-circle',
};

interface NoticeProps {
  tone: Tone;
  /** Without one, nothing is shown. */
  title: string | undefined;
  detail?: string;
  icon?: IconName;
  /** A button, at the far end. */
  children?: ReactNode;
}

export function Notice({ tone, title, detail, icon = ICONS[tone], children }: NoticeProps): ReactNode {
  if (!title) return null;
  return (
    <View
      role={tone === 'red' ? 'alert' : 'status'}
      className={clsx(
        'flex-row flex-wrap items-center justify-end gap-2 rounded-metric border px-3.5 py-3',
        TINT_CLASS[tone],
      )}
    >
      <View className="min-w-40 flex-1 flex-row items-start gap-2.5">
        <Icon name={icon} ink={tone} />
        <View className="flex-1 gap-0.5 pt-0.5">
          <Text variant="label" ink={tone}>
            {title}
          </Text>
          {detail ? (
            <Text variant="small" ink={tone}>
              {detail}
            </Text>
          ) : null}
        </View>
      </View>
      {children}
    </View>
  );
}
