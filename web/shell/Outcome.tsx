/** @jsxImportSource preact */
import type { ComponentChildren, VNode } from 'preact';
import { Icon, type IconName } from './Icon';
import type { Tone } from './Notice';

interface OutcomeProps {
  tone: Tone;
  icon: IconName;
  title: string;
  children: ComponentChildren;
}

/** The head of a page that has one thing to say. A script can move the focus to its title. */
export function Outcome({ tone, icon, title, children }: OutcomeProps): VNode {
  return (
    <div className="outcome">
      <span className={tone}>
        <Icon name={icon} />
      </span>
      <h1 tabIndex={-1}>{title}</h1>
      <p>{children}</p>
    </div>
  );
}
