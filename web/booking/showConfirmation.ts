import { preferredTime } from '@/domain/requests/timeWindows';
import { firstName, plural } from '@/domain/text/words';
import { byId, hide } from '../shell/dom';
import type { Fields } from './draft';

const joined = (parts: unknown[], between: string): string => parts.filter(Boolean).join(between);

/** Puts the confirmation in the form's place. `earlier` means that the server holds an earlier try, not these fields. */
export function showConfirmation(fields: Fields, photoCount: number, earlier: boolean): void {
  const {
    name = '',
    email,
    phone,
    address = '',
    serviceType = '',
    preferredDate = null,
    timeWindow = '',
  } = fields;
  const confirmation = byId('confirmation');
  const days = new Intl.DateTimeFormat(confirmation.lang, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    timeZone: 'UTC',
  });
  const facts = {
    service: serviceType,
    date: preferredTime({ preferredDate, timeWindow }, (day) => days.format(Date.parse(day))),
    address,
    photos: photoCount ? plural(photoCount, 'photo') : '',
    contact: joined([phone, email], '\n'),
  };
  for (const [fact, value] of Object.entries(facts)) {
    const line = byId(`sent-${fact}`);
    line.textContent = value;
    if (!value.trim()) line.parentElement!.remove();
  }
  byId('sent-name').textContent = firstName(name);
  byId('sent-means').textContent = joined([phone && 'call', email && 'email'], ' or ');

  hide('booking', earlier ? 'sent-summary' : 'sent-earlier');
  confirmation.hidden = false;
  confirmation.querySelector('h1')!.focus();
  scrollTo(0, 0);
}
