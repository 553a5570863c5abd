/** Finds a person in free text by their names, addresses, emails and phone numbers. */
const BLANKED = '[erased]';
/** Anything shorter is an initial, or as likely to be another word. */
const SHORTEST_TERM = 3;

export interface Redactor {
  finds(text: string): boolean;
  /** The text without the words that name them. */
  words(text: string): string;
  /** The text without the lines that name them. */
  lines(text: string): string;
}

/** What a record of theirs knows them by. */
export const termsIn = (record: object): string[] =>
  ['name', 'email', 'phone', 'address']
    .map((field): string => record[field as never] ?? '')
    .filter((term) => term.length >= SHORTEST_TERM);

/** As a regular expression, for JavaScript and PostgreSQL alike. */
export const literally = (text: string): string => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

export function redactorOf(terms: string[]): Redactor {
  const longestFirst = [...new Set(terms)].sort((a, b) => b.length - a.length).map(literally);
  // `[]` matches nothing, which is right if there are no terms.
  const wholeWords = new RegExp(
    `(?<![\\p{L}\\d])(?:${[...longestFirst, '[]'].join('|')})(?![\\p{L}\\d])`,
    'giu',
  );
  const finds = (text: string): boolean => text.search(wholeWords) >= 0;
  return {
    finds,
    words: (text) => text.replace(wholeWords, BLANKED),
    // Words go first, since an address can have several lines.
    lines: (text) => text.replace(wholeWords, '\0').replace(/^.*\0.*$/gm, BLANKED),
  };
}
