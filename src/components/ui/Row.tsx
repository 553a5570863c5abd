import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { Tone } from '@/theme/tones';
import { Icon, type IconName, IconTile } from './Icon';
import { View } from './plain';
import { Text } from './Text';

interface RowProps {
  title: string;
  detail?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** In place of an icon: an avatar, say. */
  lead?: ReactNode;
  /** In place of the chevron. */
  end?: ReactNode;
  onPress?(): void;
}

/** One line of a list: a title, a detail under it, and something at each end. */
export function Row({ title, detail, icon, tone, lead, end, onPress }: RowProps): ReactNode {
  const content = (
    <View className="min-h-14 flex-row flex-wrap items-center justify-end gap-x-[12px] gap-y-1 py-2.5">
      {icon ? <IconTile name={icon} tone={tone} /> : lead}
      <View className="min-w-24 flex-1">
        <Text variant="strong">{title}</Text>
        {detail ? (
          <Text variant="small" ink="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {end ?? (onPress && <Icon name="chevron-forward" ink="muted" size="medium" />)}
    </View>
  );
  if (!onPress) return content;
  return (
    <Pressable role="button" onPress={() => onPress()} className="active:opacity-60">
      {content}
    </Pressable>
  );
}

interface FactProps {
  label: string;
  value: string;
  icon?: IconName;
  /** Buttons that act on the value. */
  children?: ReactNode;
}

/** A labelled value on a detail screen. */
export function Fact({ label, value, icon, children }: FactProps): ReactNode {
  return (
    <View className="min-h-14 flex-row items-center gap-[12px] py-2">
      {icon && <IconTile name={icon} />}
      <View className="flex-1">
        <Text variant="small" ink="muted">
          {label}
        </Text>
        <Text variant="value" selectable>
          {value}
        </Text>
      </View>
      {children}
    </View>
  );
}
