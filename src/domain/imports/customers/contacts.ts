/** A row's emails and phone numbers, the one to use first. Several may share a cell. */
import * as field from '@contracts/fields';
import type { Column } from '../table';
import { type CustomerUse, turnOf } from './columns';

export interface Sorted {
  usable: string[];
  unusable: string[];
}

/** What people type to say that there is none. */
const isNothing = (cell: string): boolean => /^(n\/?a|none|null|unknown|no( \w+)?|[\s?–—-]*)$/i.test(cell);

export function emailsIn(cells: string[]): Sorted {
  const sorted: Sorted = { usable: [], unusable: [] };
  for (const piece of cells.flatMap((cell) => cell.split(/:::|[;,\n]| \/ /))) {
    const typed = piece.trim();
    if (isNothing(typed)) continue;
    const { data } = field.email.safeParse(typed.replace(/^mailto:|^[^<]*<|>$/gi, ''));
    if (!data) sorted.unusable.push(typed);
    else if (!sorted.usable.includes(data)) sorted.usable.push(data);
  }
  return sorted;
}

const PHONES: CustomerUse[] = ['mainPhone', 'mobile', 'phone'];

/** QuickBooks writes `Phone: … Mobile: … Fax: …` in one cell. An extension stays with its number. */
const BETWEEN_PHONES = /:::|[;\n]|,(?! ?(?:ext|x))| \/ | or |(?=(?:phone|mobile|cell|fax|home|work|other):)/i;

/** A spreadsheet that took the number for a quantity has kept only its first digits: 6.08555E+09. */
const ROUNDED = /^\d[.,]\d+e\+?\d+$/i;

/** Or it has grouped the thousands. */
const asTyped = (cell: string): string =>
  /^\d{1,3}(,\d{3})+$/.test(cell) ? cell.replaceAll(',', '') : cell.normalize('NFKC');

export function phoneReader(columns: Column<CustomerUse>[]): (cells: string[]) => Sorted {
  const labels = new Map(
    columns.filter(({ use }) => use === 'phoneLabel').map(({ header, index }) => [turnOf(header), index]),
  );
  const phones = columns
    .filter(({ use }) => PHONES.includes(use))
    .map((column) => ({ ...column, labelAt: labels.get(turnOf(column.header)) }));

  return (cells) => {
    const listed = phones
      .filter(({ index }) => cells[index])
      .flatMap(({ index, use, labelAt }) =>
        asTyped(cells[index])
          .split(BETWEEN_PHONES)
          .map((piece) => {
            const [, own = '', number] = /^(?:([a-z]+):)?'?(.*)$/is.exec(piece.trim())!;
            const label = own || (labelAt === undefined ? '' : cells[labelAt]);
            const rank = PHONES.indexOf(
              use === 'phone' && /mobile|cell|iphone/i.test(label) ? 'mobile' : use,
            );
            return { number: number.trim(), label, rank };
          }),
      )
      .filter(({ number, label }) => !isNothing(number) && !/fax/i.test(label))
      .sort((a, b) => a.rank - b.rank);

    const sorted: Sorted = { usable: [], unusable: [] };
    for (const number of new Set(listed.map((phone) => phone.number))) {
      const usable = !ROUNDED.test(number) && field.phone.safeParse(number).success;
      sorted[usable ? 'usable' : 'unusable'].push(number);
    }
    return sorted;
  };
}
