/** The headers of Jobber, Housecall Pro, QuickBooks, Google, Outlook and Square, and those that owners type. */
import type { ImportOptions } from '@contracts/imports';
import { byHeaders, type Column, wordsOf } from '../table';
import type { UseOf } from '../uses';

export type CustomerUse = UseOf<'customers'>;

/** Which of a customer's addresses a column is a part of. */
const WHICH =
  /^(address \d+(?= \w)|bill(?:ing)?(?: to)?|ship(?:ping)?(?: to)?|service|property|job|site|cleaning|home|business|work|other|mailing)(?: |$)/;
const WHOSE = /^(customer|client|contact|primary)( s)? (?=\w)/;

const addressPart = byHeaders<CustomerUse>([
  [
    'unit',
    /(address |street )+(line )?[23]|line [23]|extended address|po box|(apt|apartment|unit|suite|flat)( \w+)?/,
  ],
  [
    'address',
    /(full |street |postal )?(address|addresses|street)( line)?( 1)?|addr|location|adresse|direccion/,
  ],
  ['city', /(address )?(city|town|suburb|town city|city town)/],
  ['region', /(address )?(state|province|county|region|state province)/],
  ['postcode', /(address )?(zip|zipcode|postcode|(zip |postal |post )+code)/],
  ['country', /(address )?country( region)?/],
  ['wholeAddress', /formatted/],
]);

const otherColumn = byHeaders<CustomerUse>([
  ['reference', /(j |square customer |customer |client |account )?id|(customer|client|account) (no|number)/],
  ['name', /(customer|client)s?( s)?( full| display)?( name)?|display name|names?|nom|nombre/],
  ['contact', /full ?name|contact( name| person)?/],
  ['firstName', /(first|given|fore) ?name|first/],
  ['middleName', /(middle|additional) name/],
  ['lastName', /(last|family|sur) ?name|last/],
  ['company', /(company|business|organi[sz]ation)( 1)?( name)?/],
  ['email', /(\w+ )?emails?( \d+)?( address(es)?| value)?( \d+)?|emailaddress|mail/],
  ['phoneLabel', /phone \d+ (label|type)/],
  ['mainPhone', /main phone( number)?/],
  ['mobile', /(mobile|cell|mob) ?(phone)?( number| no)?( \d+)?/],
  [
    'phone',
    /((home|work|business|office|other|alt|alternate|second|secondary|day|evening) )?(phones?|telephone|tel|landline)( ?numbers?| no)?( \d+)?( value)?|(home|work|contact) (number|no)/,
  ],
  ['flag', /archived|inactive|do not service/],
  ['officeNotes', /(office|private|internal|admin) (notes?|comments?)|tags/],
  [
    'crewNotes',
    /(\w+ )?(notes?|comments?|instructions)|memo|remarks|details|(key|gate|door|alarm|lockbox|access|entry|parking)( code| info| details)?|pets/,
  ],
]);

export const whichAddress = (header: string): string => WHICH.exec(wordsOf(header))?.[1] ?? '';

/** "E-mail 2" and "Additional emails" come after "Email", wherever their columns stand. */
export const turnOf = (header: string): number =>
  Number(/\d+/.exec(header)?.[0] ?? (/additional|other|alt|second/i.test(header) ? 2 : 1));

export function recogniseCustomerColumn(words: string): CustomerUse | undefined {
  const plain = words.replace(WHOSE, '');
  const part = plain.replace(WHICH, '');
  if (part !== plain && part === 'billing') return 'billedHere';
  if (part === 'notes') return 'crewNotes';
  return otherColumn(words) ?? otherColumn(plain) ?? addressPart(part);
}

export function refineCustomerColumns(
  columns: Column<CustomerUse>[],
  { notesFor }: ImportOptions,
): Column<CustomerUse>[] {
  const inParts = columns.some(({ use }) => use === 'city' || use === 'postcode');

  function settled({ header, example, use }: Column<CustomerUse>): CustomerUse {
    const words = wordsOf(header);
    // Notes may say anything about a customer, so the crew gets them only when that is asked for.
    if (use === 'crewNotes' && notesFor !== 'crew') return 'officeNotes';
    if (use === 'address' && words.startsWith('bill')) return 'billingAddress';
    // Where addresses are written whole, "Address 2" that starts with a house number is another home.
    if (use === 'unit' && !inParts && /^address \d$/.test(words) && /^\d+\w? \D/.test(example))
      return 'address';
    return use;
  }
  return columns.map((column) => ({ ...column, use: settled(column) }));
}
