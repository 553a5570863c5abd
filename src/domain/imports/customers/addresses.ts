/** Puts a row's addresses together from their columns. */
import countries from 'i18n-iso-countries';
import { addressKeyOf } from '../../places/addresses';
import { cellsByUse, type Column } from '../table';
import { type CustomerUse, turnOf, whichAddress } from './columns';

interface AddressCells {
  address: string;
  crewNotes: string[];
  officeNotes: string[];
}

const STREETS: CustomerUse[] = ['address', 'billingAddress'];
const PARTS: CustomerUse[] = ['unit', 'city', 'region', 'postcode', 'country', 'wholeAddress', 'billedHere'];

export const isTrue = (cell: string): boolean => /^(true|yes|y|x|1)$/i.test(cell);

export const isAddressNote = ({ use, header }: Column<CustomerUse>): boolean =>
  (use === 'crewNotes' || use === 'officeNotes') && whichAddress(header).startsWith('address');

const oneLine = (parts: string[]): string =>
  parts
    .flatMap((part) => part.split('\n'))
    .map((line) => line.trim().replace(/,$/, ''))
    .filter(Boolean)
    .join(', ');

/** The columns of each address. A part belongs to the street of the same name, or else to the one before it. */
function groupsOf(columns: Column<CustomerUse>[]): Column<CustomerUse>[][] {
  const groups = columns
    .filter(({ use }) => STREETS.includes(use))
    .map((street) => ({ which: whichAddress(street.header), at: street.index, columns: [street] }));
  if (groups.length === 0) groups.push({ which: '', at: 0, columns: [] });
  for (const part of columns.filter((column) => PARTS.includes(column.use) || isAddressNote(column))) {
    const which = whichAddress(part.header);
    const named = groups.filter((group) => group.which === which);
    const near = named.length > 0 ? named : groups;
    (near.filter(({ at }) => at < part.index).pop() ?? near[0]).columns.push(part);
  }
  return groups.sort((a, b) => turnOf(a.which) - turnOf(b.which)).map((group) => group.columns);
}

export function placeReader(
  columns: Column<CustomerUse>[],
  country: string,
): (cells: string[]) => AddressCells[] {
  const groups = groupsOf(columns).map((group) => ({ group, byUse: cellsByUse(group) }));
  const names = countries.getName(country, 'en', { select: 'all' }) ?? [];
  const atHome = [country, countries.alpha2ToAlpha3(country) ?? '', ...names].map(addressKeyOf);

  return (cells) => {
    const listed = groups
      .filter(({ group }) => group.some(({ index }) => cells[index]))
      .map(({ group, byUse }) => {
        const { all, first } = byUse(cells);
        const street = first('address') || first('billingAddress');
        const whole = street ? '' : first('wholeAddress');
        const address = oneLine(
          whole
            ? [whole]
            : [
                street,
                ...all('unit'),
                first('city'),
                [...all('region'), ...all('postcode')].join(' '),
                ...all('country').filter((name) => !atHome.includes(addressKeyOf(name))),
              ],
        );
        return {
          place: { address, crewNotes: all('crewNotes'), officeNotes: all('officeNotes') },
          // A billing address counts only without a home, and a bare town only without either.
          rank: !street && !whole ? 2 : group[0].use === 'billingAddress' ? 1 : 0,
          billedHere: isTrue(first('billedHere')),
        };
      })
      .filter(({ place }) => place.address);
    const best = Math.min(...listed.map(({ rank }) => rank));
    return listed
      .filter(({ rank }) => rank === best)
      .sort((a, b) => Number(a.billedHere) - Number(b.billedHere))
      .map(({ place }) => place);
  };
}
