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

type Key = 'name' | 'email' | 'phone' | 'reference';
type Entry = Record<Key, string> & { person: Person };

const entryOf = (person: Person): Entry => ({
  name: nameKeyOf(person.name) || person.name,
  email: person.email ?? '',
  phone: person.phoneKey ?? '',
  reference: person.reference ?? '',
  person,
});

export const streetOf = ({ address }: Pick<Person, 'address'>): string =>
  addressKeyOf(address?.split(',')[0]);

const livesElsewhere = (a: Entry, b: Entry): boolean =>
  Boolean(a.person.address && b.person.address) && streetOf(a.person) !== streetOf(b.person);

/**
 * An email makes a match. So does a phone, unless both name and email say that it is only shared, and so does a
 * name that nothing contradicts. Two that the old product kept apart must agree in name and in email or phone.
 */
function areOne(a: Entry, b: Entry): boolean {
  const same = (key: Key): boolean => a[key] !== '' && a[key] === b[key];
  const differ = (key: Key): boolean => a[key] !== '' && b[key] !== '' && a[key] !== b[key];
  if (differ('reference')) return same('name') && (same('email') || same('phone'));
  return (
    same('email') ||
    (same('phone') && !(differ('email') && differ('name'))) ||
    (same('name') && !differ('email') && !differ('phone') && !livesElsewhere(a, b))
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
  // Nearly every sign is one person's, and 150,000 lists of one would double the memory.
  const alike = new Map<string, Entry | Entry[]>();
  const withSign = (sign: string): Entry[] => ([] as Entry[]).concat(alike.get(sign) ?? []);

  /** The street tells apart those whose name is too common. */
  const signsOf = ({ name, email, phone, person }: Entry): string[] =>
    [email, phone, withSign(name).length === MOST_ALIKE ? `${name}\n${streetOf(person)}` : '', name].filter(
      Boolean,
    );

  return {
    add(person) {
      const entry = entryOf(person);
      for (const sign of signsOf(entry)) {
        const others = withSign(sign);
        if (others.length < MOST_ALIKE) alike.set(sign, others.length === 0 ? entry : [...others, entry]);
      }
    },
    find(person) {
      const sought = entryOf(person);
      return signsOf(sought)
        .flatMap(withSign)
        .filter((entry) => areOne(sought, entry))
        .map((entry) => entry.person);
    },
  };
}
