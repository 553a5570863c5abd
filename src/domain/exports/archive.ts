/** What the archive of a whole business says, and what it keeps back. */
import type { Business } from '@contracts/business';
import { type Kind, KINDS, type RecordOf } from '@contracts/kinds';
import { dayOf } from '../calendar/days';
import { minorDigits } from '../money/amounts';
import type { Occasion } from '../records/operation';

/** Whoever holds one of these can join the team, or open a customer's invoice. */
const SECRET_FIELDS: { [K in Kind]?: (keyof RecordOf<K>)[] } = {
  businesses: ['inviteCode'],
  invoices: ['publicToken', 'paymentLinkId'],
};
/** Sent mail quotes invoices' links. */
const INVOICE_LINK = /\/pay\/[0-9a-f]{32}/g;

export const archivedFields = (kind: Kind): string[] =>
  Object.keys(KINDS[kind].schema.shape).filter((field) => !SECRET_FIELDS[kind]?.includes(field as 'id'));

export const withoutLinks = (text: string): string => text.replace(INVOICE_LINK, '/pay/...');

/** `time-entries`, as in the API. */
export const archivedName = (kind: Kind): string => KINDS[kind].path.slice(1).replace('/', '-');

export const archiveName = ({ business, now }: Occasion): string =>
  `crewlark-${dayOf(now, business.timeZone)}.zip`;

export const archiveGuide = ({ name, currency, timeZone }: Business): string =>
  `All that ${name} keeps in Crewlark

spreadsheets/  Each kind of record as CSV, to open in a spreadsheet.
records/       The same as JSON, one record a line, for another program to read.
files/         Photos, documents and the logo. Records name them in attachmentKeys, fileKey and the like.

Records refer to each other by id. An amount whose name ends in "Minor" is in minor units:
${10 ** minorDigits(currency)} is 1 ${currency}. Times are in UTC, and days are those of ${timeZone}.

It holds customers' details, access notes and wages, so keep it safe. It holds no Stripe key, sign-in,
invite code or invoice link.
`;
