import clsx from 'clsx';
import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDesk } from '@/hooks/useDesk';
import { goBack } from '@/utils/goBack';
import { RoundButton } from './Button';
import { PageGradient } from './Gradient';
import { useScreenFocus } from './keyboard';
import { View } from './plain';
import { Text } from './Text';

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Shows the back button. An address says where it leads if the screen was opened directly. */
  back?: Href | (() => void);
  /** At the far end of the header. */
  actions?: ReactNode;
  /** Pinned under the content: totals and the main buttons. */
  footer?: ReactNode;
  /** Takes a desk's whole width, for tables and columns. Otherwise content keeps to one column. */
  wide?: boolean;
  /** The content scrolls by itself, as a `DataList` does. */
  fixed?: boolean;
  /** The content may be long and hold no control, so it takes the focus itself and a keyboard can scroll it. */
  onlyText?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  back,
  actions,
  footer,
  wide,
  fixed,
  onlyText,
  children,
}: ScreenProps): ReactNode {
  const desk = useDesk();
  const ref = useScreenFocus(title);
  const insets = useSafeAreaInsets();
  // A screen with no way back is a tab, and the tab bar keeps it clear of the home bar.
  const clearOfHomeBar = { paddingBottom: back ? insets.bottom : 0 };
  const column = clsx('w-full self-center px-gutter desk:px-6', !wide && 'max-w-column');

  return (
    <View ref={ref} className="flex-1 bg-page" style={footer ? undefined : clearOfHomeBar}>
      <PageGradient />
      <View className={clsx(column, 'min-h-15 flex-row items-center gap-2 py-2 desk:pt-5 desk:pb-3')}>
        {back && (
          <RoundButton
            icon="arrow-back"
            label="Back"
            onPress={typeof back === 'function' ? back : () => goBack(back)}
          />
        )}
        <View className="flex-1">
          <Text role="heading" aria-level={1} variant={desk ? 'display' : 'title'}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" ink="grey">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
      {fixed ? (
        <View className={clsx(column, 'flex-1 gap-2.5')}>{children}</View>
      ) : (
        <ScrollView
          {...(onlyText && { tabIndex: 0, role: 'region', 'aria-label': title })}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName={clsx(column, 'gap-2.5 pt-0.5 pb-6')}
        >
          {children}
        </ScrollView>
      )}
      {footer ? (
        <View className="border-t border-line bg-white" style={clearOfHomeBar}>
          <View className={clsx(column, 'gap-2 py-3')}>{footer}</View>
        </View>
      ) : null}
    </View>
  );
}
