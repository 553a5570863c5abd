/** @jsxImportSource preact */
import type { ComponentChildren, VNode } from 'preact';
import { Icon, type IconName } from './Icon';

/** Each is also the class name that tints a notice or a pill. */
export type Tone = 'blue' | 'amber' | 'green' | 'red' | 'grey';

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  title: string;
  children: ComponentChildren;
  /** A button or a link, at the right. */
  action?: ComponentChildren;
  /** A notice that a script shows later is rendered hidden, with an id. */
  id?: string;
  hidden?: boolean;
}

export function Notice({ tone, icon, title, children, action, ...attributes }: NoticeProps): VNode {
  return (
    <div
      className={`notice ${tone}`}
      role={tone === 'red' || tone === 'amber' ? 'alert' : 'status'}
      {...attributes}
    >
      <Icon name={icon} />
      <div>
        <strong>{title}</strong>
        <p>{children}</p>
      </div>
      {action}
    </div>
  );
}
