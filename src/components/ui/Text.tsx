import clsx from 'clsx';
import type { ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { type Ink, INK_CLASS } from '@/theme/tones';
import { PlainText } from './plain';

const VARIANTS = {
  display: 'font-strong text-display',
  heading: 'font-strong text-heading',
  title: 'font-strong text-title',
  strong: 'font-strong text-body',
  value: 'font-emphasis text-body',
  body: 'font-body text-body',
  label: 'font-strong text-small',
  small: 'font-body text-small',
  tag: 'font-strong text-fine',
  fine: 'font-emphasis text-fine',
  tab: 'font-emphasis text-tab',
  currentTab: 'font-strong text-tab',
  overline: 'font-strong text-fine uppercase tracking-[1px]',
  // Money, hours and timers.
  timer: 'font-figure-strong text-timer',
  heroFigure: 'font-figure-strong text-giant',
  total: 'font-figure-strong text-display',
  metricFigure: 'font-figure-strong text-heading',
  figure: 'font-figure-strong text-body',
  labelFigure: 'font-figure-strong text-small',
  smallFigure: 'font-figure text-small',
};

export type TextVariant = keyof typeof VARIANTS;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  ink?: Ink;
}

export function Text({ variant = 'body', ink = 'ink', className, ...rest }: TextProps): ReactNode {
  return <PlainText {...rest} className={clsx('min-w-0', VARIANTS[variant], INK_CLASS[ink], className)} />;
}
