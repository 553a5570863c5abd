/** @jsxImportSource preact */
import type { ComponentChildren, VNode } from 'preact';
import { TIME_WINDOWS } from '@/domain/requests/timeWindows';
import type { Business } from '@contracts/business';
import type { Day } from '@contracts/stored';
import { CallLink } from '../shell/BusinessHead';
import { Icon } from '../shell/Icon';
import { Notice } from '../shell/Notice';
import { PhotoWells } from './PhotoWells';

const control = (name: string): Record<string, string> => ({
  name,
  id: name,
  'aria-describedby': `${name}-error`,
});

interface FieldProps {
  name: string;
  label: string;
  aside?: string;
  children: ComponentChildren;
}

function Field({ name, label, aside, children }: FieldProps): VNode {
  return (
    <div className="field">
      <div className="label">
        <label htmlFor={name}>{label}</label>
        {aside && <small>{aside}</small>}
      </div>
      {children}
      <p className="error" id={`${name}-error`} />
    </div>
  );
}

export function BookingForm({ business, today }: { business: Business; today: Day }): VNode {
  const { slug, phone, serviceTypes } = business;
  return (
    // Outside a dialog this method sends nothing, so a tap before the script has loaded loses nothing.
    <form id="booking" className="stack" method="dialog" noValidate data-slug={slug}>
      <div className="hero">
        <h1>Request a booking</h1>
        <p>Give your name and an email or a phone number, and we will confirm a time.</p>
      </div>
      <noscript>
        <Notice tone="amber" icon="alert" title="This form needs JavaScript">
          Turn it on in your browser, or contact us directly.
        </Notice>
      </noscript>
      <Field name="name" label="Name" aside="Required">
        <input {...control('name')} autoComplete="name" autoCapitalize="words" required />
      </Field>
      <div className="pair roomy">
        <Field name="email" label="Email">
          <input {...control('email')} type="email" autoComplete="email" />
        </Field>
        <Field name="phone" label="Phone">
          <input {...control('phone')} type="tel" autoComplete="tel" />
        </Field>
      </div>
      <Field name="address" label="Address">
        <input {...control('address')} autoComplete="street-address" />
      </Field>
      <div className="pair">
        {serviceTypes.length > 0 && (
          <Field name="serviceType" label="Service type">
            <div className="select">
              <select {...control('serviceType')}>
                <option value="">Not sure yet</option>
                {serviceTypes.map((service) => (
                  <option key={service} value={service}>
                    {service}
                  </option>
                ))}
              </select>
              <Icon name="down" />
            </div>
          </Field>
        )}
        <Field name="preferredDate" label="Preferred date">
          <input {...control('preferredDate')} type="date" min={today} max="2999-12-31" />
        </Field>
      </div>
      <div className="field" role="radiogroup" aria-labelledby="time-window">
        <div className="label" id="time-window">
          Time window
        </div>
        <div className="chips">
          {TIME_WINDOWS.map((timeWindow) => (
            <label key={timeWindow}>
              <input type="radio" name="timeWindow" value={timeWindow} />
              <span>
                <Icon name="done" />
                {timeWindow}
              </span>
            </label>
          ))}
        </div>
      </div>
      <Field name="notes" label="Notes">
        <textarea {...control('notes')} rows={3} />
      </Field>
      <PhotoWells />
      <Notice
        id="failed"
        hidden
        tone="red"
        icon="offline"
        title="We could not send your request"
        action={<button className="button">Retry</button>}
      >
        <span id="failed-because" /> What you typed is still here.
      </Notice>
      <Notice id="limited" hidden tone="amber" icon="hourglass" title="Too many requests">
        Try again in an hour
        {phone && (
          <>
            , or call <CallLink phone={phone} />
          </>
        )}
        .
      </Notice>
      <Notice id="inactive" hidden tone="grey" icon="unlink" title="This booking link is not active">
        Ask the business for its new link.
      </Notice>
      <button id="send" className="button primary">
        Send request
      </button>
    </form>
  );
}
