import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon, type IconName } from './Icon';
import { View } from './plain';
import { Text } from './Text';

const CHIP =
  'min-h-target max-w-full grow flex-row items-center justify-center gap-1.5 rounded-full border px-[10px] py-1 desk:px-4 active:opacity-70 desk:grow-0';

/** A suggestion that acts when it is pressed. */
export function ActionChip({ label, onPress }: { label: string; onPress(): void }): ReactNode {
  return (
    <Pressable role="button" onPress={() => onPress()} className={clsx(CHIP, 'border-blue-edge bg-white')}>
      <Text variant="tag" ink="blue">
        {label}
      </Text>
    </Pressable>
  );
}

interface ChoiceChipProps {
  label: string;
  selected: boolean;
  onPress(): void;
  icon?: IconName;
  count?: number | string;
  /** One of several that can be on together, not one of which only one is. */
  multiple?: boolean;
}

export function ChoiceChip({ label, selected, onPress, icon, count, multiple }: ChoiceChipProps): ReactNode {
  const ink = selected ? 'white' : 'blue';
  return (
    <Pressable
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={selected}
      aria-label={count === undefined ? label : `${label} ${count}`}
      onPress={() => onPress()}
      className={clsx(CHIP, selected ? 'border-blue bg-blue' : 'border-blue-edge bg-white')}
    >
      {icon && <Icon name={icon} ink={ink} size="small" />}
      <Text variant="label" ink={ink} className="shrink text-center">
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="small" ink={ink} className="shrink-0">
          {count}
        </Text>
      )}
    </Pressable>
  );
}

export function ChoiceRow({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap gap-2">
      {children}
    </View>
  );
}

interface SegmentsProps<Value extends string> {
  /** The label of each value, in order. */
  options: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
  className?: string;
}

export function Segments<Value extends string>({
  options,
  value,
  onChange,
  className,
}: SegmentsProps<Value>): ReactNode {
  return (
    <View role="tablist" className={clsx('flex-row flex-wrap rounded-card bg-track', className)}>
      {(Object.keys(options) as Value[]).map((option) => (
        <Pressable
          key={option}
          role="tab"
          aria-selected={option === value}
          onPress={() => onChange(option)}
          className="min-h-target grow rounded-full p-[3px] active:opacity-70"
        >
          <View
            className={clsx(
              'grow items-center justify-center rounded-full px-[8px] desk:px-3',
              option === value && 'bg-white',
            )}
          >
            <Text variant="label" ink={option === value ? 'ink' : 'blue'}>
              {options[option]}
            </Text>
          </View>
        </Pressable>
      ))}
    </View>
  );
}
