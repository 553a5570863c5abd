/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { Icon } from './Icon';
import { Outcome } from './Outcome';
import { Page } from './Page';

/** In place of any public page while the server cannot make it. */
export function UnavailablePage(): VNode {
  return (
    <Page title="Back in a moment" client="invoice">
      <Outcome tone="amber" icon="hourglass" title="Back in a moment">
        This page cannot be shown just now. If you have just booked or paid, you need not do so again.
      </Outcome>
      <a className="button" href="">
        <Icon name="retry" />
        Try again
      </a>
    </Page>
  );
}
