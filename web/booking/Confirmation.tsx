/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { localeOf } from '@/domain/text/format';
import type { Business } from '@contracts/business';
import { CallLink } from '../shell/BusinessHead';
import { Icon, type IconName } from '../shell/Icon';
import { Notice } from '../shell/Notice';
import { Outcome } from '../shell/Outcome';

function Fact({ id, icon, label }: { id: string; icon: IconName; label: string }): VNode {
  return (
    <div className="fact">
      <Icon name={icon} />
      <small>{label}</small>
      <p id={id} />
    </div>
  );
}

/** Hidden until the script has filled it with what was sent. */
export function Confirmation({ business: { country, phone, slug } }: { business: Business }): VNode {
  return (
    <div id="confirmation" className="stack" hidden lang={localeOf(country)}>
      <Outcome tone="green" icon="check" title="Request sent">
        Thank you, <span id="sent-name" />. Your time is not booked yet. We will <span id="sent-means" /> you
        to confirm it.
      </Outcome>
      <Notice id="sent-earlier" tone="amber" icon="alert" title="It arrived before your last changes">
        We have your request as you first sent it. If the changes matter,{' '}
        {phone && (
          <>
            call <CallLink phone={phone} /> or{' '}
          </>
        )}
        send another request. What you typed is still there.
      </Notice>
      <section id="sent-summary" className="stack">
        <h2>What you asked for</h2>
        <div className="card facts">
          <Fact id="sent-service" icon="sparkles" label="Service" />
          <Fact id="sent-date" icon="calendar" label="Preferred date" />
          <Fact id="sent-address" icon="home" label="Address" />
          <Fact id="sent-photos" icon="camera" label="Attached" />
          <Fact id="sent-contact" icon="person" label="We will reach you at" />
        </div>
      </section>
      <a className="button" href={`/book/${slug}`}>
        Send another request
      </a>
    </div>
  );
}
