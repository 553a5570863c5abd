/** `plural(2, 'job')` is "2 jobs". */
export const plural = (count: number, one: string, many = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`;

export const firstName = (name: string): string => name.trim().split(/\s+/)[0];

/** The first letters of the first two words. */
export const initials = (name: string): string =>
  name
    .trim()
    .split(/\s+/, 2)
    .map(([letter = '']) => letter.toUpperCase())
    .join('');

/** The number without its punctuation, and without words or an extension after it. */
export const dialled = (phone: string): string =>
  /\+?\d[\d\s().\/-]*/.exec(phone)?.[0].replace(/[^\d+]/g, '') ?? '';

/** "Ana, Marcus and Priya". */
export const listed = (words: string[]): string =>
  [words.slice(0, -1).join(', '), words.at(-1)].filter(Boolean).join(' and ');
