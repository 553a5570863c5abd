/** @jsxImportSource preact */
import type { VNode } from 'preact';
import type { Business } from '@contracts/business';
import type { Day } from '@contracts/stored';
import { Outcome } from '../shell/Outcome';
import { Page } from '../shell/Page';
import { BookingForm } from './BookingForm';
import { Confirmation } from './Confirmation';

export const bookingPage = (business: Business, today: Day): VNode => (
  <Page title="Request a booking" client="booking" business={business}>
    <BookingForm business={business} today={today} />
    <Confirmation business={business} />
  </Page>
);

export const inactivePage = (): VNode => (
  <Page title="This booking link is not active" client="booking">
    <Outcome tone="grey" icon="unlink" title="This booking link is not active">
      Ask the business for its new link.
    </Outcome>
  </Page>
);
