/** Reads one customer from a row. What has no field of its own goes into the office's notes. */
import * as field from '@contracts/fields';
import { phoneKeyOf } from '../../customers/matching';
import type { Person } from '../directory';
import { checked, type Mention, quoted, RowFault } from '../importer';
import { cellsByUse, type Column } from '../table';
import { isAddressNote, isTrue, placeReader } from './addresses';
import { type CustomerUse, turnOf } from './columns';
import { emailsIn, phoneReader } from './contacts';

export interface ListedPlace {
  address: string;
  crewNotes: string;
}

export interface ListedCustomer extends Person {
  reference: string;
  phone?: string;
  notes: string;
  places: ListedPlace[];
}

/** "4471" means nothing without its header, "Gate code". Plain notes need no label. */
const labelFor = (header: string): string =>
  /note|comment|memo|remark/i.test(header) ? '' : header[0].toUpperCase() + header.slice(1).toLowerCase();

const labelled = (label: string, values: string[]): string[] =>
  values.length > 0 ? [`${label}: ${values.join(', ')}`] : [];

export function rowReader(
  columns: Column<CustomerUse>[],
  country: string,
): (cells: string[], mention: Mention) => ListedCustomer {
  const inTurn = [...columns].sort((a, b) => turnOf(a.header) - turnOf(b.header));
  const byUse = cellsByUse(inTurn);
  const phonesIn = phoneReader(inTurn);
  const placesIn = placeReader(columns, country);
  const [flags, forOffice, forCrew] = (['flag', 'officeNotes', 'crewNotes'] as const).map((use) =>
    columns
      .filter((column) => column.use === use && !isAddressNote(column))
      .map((column) => ({ ...column, header: labelFor(column.header) }))
      .sort((a, b) => a.header.localeCompare(b.header)),
  );

  return (cells, mention) => {
    const { all, first } = byUse(cells);
    const inParts = [first('firstName'), first('middleName'), first('lastName')].filter(Boolean).join(' ');
    const person = first('contact') || inParts;
    const name = first('name') || person || first('company');
    if (!name) throw new RowFault('There is no name.');

    const notesIn = (noteColumns: Column[]): string[] =>
      noteColumns
        .filter(({ index }) => cells[index])
        .map(({ index, header }) => (header ? `${header}: ${cells[index]}` : cells[index]));
    const emails = emailsIn(all('email'));
    const phones = phonesIn(cells);
    const raised = flags.filter(({ index }) => isTrue(cells[index] ?? '')).map(({ header }) => header);
    const crewNotes = notesIn(forCrew);
    const places = placesIn(cells);
    if (places.length === 0 && crewNotes.length > 0)
      places.push({ address: '', crewNotes: [], officeNotes: [] });
    places[0]?.crewNotes.unshift(...crewNotes);

    const notes = [
      ...raised.map((flag) => `Marked “${flag}” when imported.`),
      ...notesIn(forOffice),
      ...places.flatMap(({ address, officeNotes }) => labelled(address.split(',')[0], officeNotes)),
      ...labelled('Contact', name.includes(person) ? [] : [person]),
      ...labelled(
        'Company',
        all('company').filter((company) => company !== name),
      ),
      ...labelled('Other email', [...emails.usable.slice(1), ...emails.unusable]),
      ...labelled('Other phone', [...phones.usable.slice(1), ...phones.unusable]),
    ];
    const customer = {
      reference: first('reference').replace(/^(\d+)_\d*$/, '$1'),
      name: checked('The name', field.requiredText, name.replace(/\s+/g, ' ')),
      email: emails.usable[0],
      phone: phones.usable[0],
      phoneKey: phoneKeyOf(phones.usable[0], country),
      address: places[0]?.address || null,
      notes: checked('The notes', field.notes, notes.join('\n')),
      places: places.map((place) => ({
        address: checked('The address', field.address, place.address),
        crewNotes: checked('The notes', field.notes, place.crewNotes.join('\n')),
      })),
    };

    const [[email], [phone]] = [emails.unusable, phones.unusable];
    if (email) mention.problem(`${quoted(email)} is not an email address, so it goes into the notes.`);
    if (phone) mention.problem(`${quoted(phone)} is not a whole phone number, so it goes into the notes.`);
    for (const flag of raised) mention.remark(`${customer.name} is marked “${flag}”. Their notes say so.`);
    return customer;
  };
}
