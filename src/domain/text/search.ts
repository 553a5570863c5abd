/** Searching that ignores letter case, accents, word order and the spelling of phone numbers. */

/** Letters whose mark Unicode does not split off. */
const PLAIN_LETTERS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  '’': "'",
};

export const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[łøđıßæœ’]/g, (letter) => PLAIN_LETTERS[letter]);

/** The words that a folded text must all contain. `(202) 555-01` gives its groups of digits. */
export function searchTerms(typed: string): string[] {
  const separator = /^[\s()+.-]*\d[\d\s()+.-]*$/.test(typed) ? /\D+/ : /\s+/;
  return fold(typed).split(separator).filter(Boolean);
}

/** A test for texts that are already folded. */
export function searchFor(typed: string): (folded: string) => boolean {
  const terms = searchTerms(typed);
  return (folded) => terms.every((term) => folded.includes(term));
}
