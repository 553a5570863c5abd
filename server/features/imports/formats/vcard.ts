/** Lays a phone's contacts out as a table, a row for each card. */
import { decode } from 'libqp';
import VCard from 'vcf';
import type { SheetRow } from '@/domain/imports/table';
import { fieldRefusal } from '@contracts/refusal';
import { collectRows } from './rows';
import { utf8Text } from './text';

const HEADERS = [
  'Name',
  'Last name',
  'First name',
  'Middle name',
  'Company',
  'Email',
  'Mobile',
  'Phone',
  'Notes',
];
const ADDRESS_PARTS = ['PO box', 'Extended address', 'Street', 'City', 'Region', 'Postal code', 'Country'];

interface Entry {
  /** With its escapes still in. */
  value: string;
  types: string;
}

function entriesOf(card: VCard, name: string): Entry[] {
  return [card.data[name] ?? []].flat().map((property) => {
    const { type, encoding } = property as { type?: string | string[]; encoding?: string };
    const types = String([type, encoding]).toLowerCase();
    const value = property.valueOf() ?? '';
    return { types, value: types.includes('quoted-printable') ? utf8Text(decode(value)) : value };
  });
}

const unescaped = (value = ''): string =>
  value.replace(/\\([nN,;:\\])/g, (_, sign: string) => (/n/i.test(sign) ? '\n' : sign));

function partsOf(entry: Entry | undefined, count: number): string[] {
  const parts = entry?.value.split(/(?<!\\);/) ?? [];
  return Array.from({ length: count }, (_, index) => unescaped(parts[index]));
}

function cellsOf(card: VCard): string[] {
  const lines = (entries: Entry[]): string => entries.map(({ value }) => unescaped(value)).join('\n');
  const phones = entriesOf(card, 'tel').filter(({ types }) => !types.includes('fax'));
  const isMobile = ({ types }: Entry): boolean => /cell|iphone|mobile/.test(types);
  return [
    lines(entriesOf(card, 'fn').slice(0, 1)),
    ...partsOf(entriesOf(card, 'n')[0], 3),
    ...partsOf(entriesOf(card, 'org')[0], 1),
    lines(entriesOf(card, 'email')),
    lines(phones.filter(isMobile)),
    lines(phones.filter((phone) => !isMobile(phone))),
    lines(entriesOf(card, 'note')),
    ...entriesOf(card, 'adr').flatMap((address) => partsOf(address, ADDRESS_PARTS.length)),
  ];
}

function parsed(text: string, number: number): VCard {
  // The parser wants CRLF, and does not know that in quoted-printable a closing `=` carries the line on.
  const lines = text
    .replace(/\r\n?|\n/g, '\r\n')
    .replace(/^[^:\r]{0,200}quoted-printable(.*=\r\n)+/gim, (value) => value.replaceAll('=\r\n', ''));
  try {
    return new VCard().parse(lines);
  } catch {
    throw fieldRefusal('file', `Card ${number} is cut short or damaged. Export the contacts again.`);
  }
}

function* cardsIn(text: string): Generator<string[]> {
  const cards = text.trim().split(/^(?=\uFEFF?BEGIN:VCARD)/im);
  for (const [index, card] of cards.entries()) yield cellsOf(parsed(card, index + 1));
}

export async function readVcard(text: string): Promise<SheetRow[]> {
  const rows = await collectRows(cardsIn(text));
  const widest = Math.max(...rows.map(({ cells }) => cells.length));
  const headers = [...HEADERS];
  for (let address = 1; headers.length < widest; address++) {
    headers.push(...ADDRESS_PARTS.map((part) => `Address ${address}: ${part}`));
  }
  return [{ row: 0, cells: headers }, ...rows];
}
