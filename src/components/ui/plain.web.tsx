/**
 * Most views and texts have nothing but class names. In a browser those are drawn as one element, which saves
 * react-native-web's work on roles, touches and layout events. Any other prop brings that back.
 */
import './plain.css';
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Text as FullText, View as FullView, type TextProps, type ViewProps } from 'react-native';

function hasOnly(props: object, names: string[]): boolean {
  for (const name in props) if (!names.includes(name)) return false;
  return true;
}

const VIEW_PROPS = ['className', 'children'];
const TEXT_PROPS = [...VIEW_PROPS, 'numberOfLines', 'aria-hidden', 'allowFontScaling'];

export function View(props: ViewProps): ReactNode {
  if (!hasOnly(props, VIEW_PROPS)) return <FullView {...props} />;
  return <div className={clsx('plain-view', props.className)}>{props.children}</div>;
}

export function PlainText(props: TextProps): ReactNode {
  const { className, children, numberOfLines = 0 } = props;
  if (numberOfLines > 2 || !hasOnly(props, TEXT_PROPS)) return <FullText {...props} />;
  return (
    <div
      dir="auto"
      aria-hidden={props['aria-hidden']}
      className={clsx('plain-text', numberOfLines && `lines-${numberOfLines}`, className)}
    >
      {children}
    </div>
  );
}
