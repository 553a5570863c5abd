/** The customers that rows are matched against: those in the business, and those of earlier rows. */
import { nameKeyOf } from '../customers/duplicates';
import { addressKeyOf } from '../places/addresses';

export interface Person {
  name: string;
  email?: string | null;
  phoneKey?: string | null;
  address?: string | null;
  /** Their id in the product that the file came from. */
  reference?: string;
  /** Their id here, if they are a customer already. */
  id?: string;
}

type Keys = Record<'name' | 'email' | 'phone' | 'street' | 'reference', string>;
type Entry = Keys & { person: Person };

const keysOf = ({ name, email, phoneKey, address, reference = '' }: Person): Keys => ({
  name: nameKeyOf(name) || name,
  email: email ?? '',
  phone: phoneKey ?? '',
  street: addressKeyOf(address?.split(',')[0]),
  reference,
});

/**
 * An email makes a match. So does a phone, unless both name and email say that it is only shared, and so does a
 * name that nothing contradicts. Two that the old product kept apart must agree in name and in email or phone.
 */
function areOne(a: Keys, b: Keys): boolean {
  const same = (key: keyof Keys): boolean => a[key] !== '' && a[key] === b[key];
  const differ = (key: keyof Keys): boolean => a[key] !== '' && b[key] !== '' && a[key] !== b[key];
  if (differ('reference')) return same('name') && (same('email') || same('phone'));
  return (
    same('email') ||
    (same('phone') && !(differ('email') && differ('name'))) ||
    (same('name') && !differ('email') && !differ('phone') && !differ('street'))
  );
}

/** A stand-in like 000-0000 may be on every row of a file, and comparing each with each would take minutes. */
const MOST_ALIKE = 20;

export interface Directory {
  add(person: Person): void;
  /** Everyone who could be this person, the surest first. */
  find(person: Person): Person[];
}

export function createDirectory(): Directory {
  const alike = new Map<string, Entry[]>();
  const signsOf = ({ name, email, phone, street }: Keys): string[] =>
    [email, phone, street && `${name}\n${street}`, name].filter(Boolean);

  return {
    add(person) {
      const entry = { ...keysOf(person), person };
      for (const sign of signsOf(entry)) {
        const entries = alike.get(sign);
        if (!entries) alike.set(sign, [entry]);
        else if (entries.length < MOST_ALIKE) entries.push(entry);
      }
    },
    find(person) {
      const keys = keysOf(person);
      return signsOf(keys)
        .flatMap((sign) => alike.get(sign) ?? [])
        .filter((entry) => areOne(keys, entry))
        .map((entry) => entry.person);
    },
  };
}
