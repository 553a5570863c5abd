/** A PDF has no fallback fonts, so an invoice that Crewlark's own cannot spell is set in Noto Sans. */
import type { Style } from 'pdfmake/interfaces';
import type { InvoiceView } from '../view';

export type Typeface = 'DMSans' | 'SpaceMono' | 'NotoSans';

/** What both DM Sans and Space Mono have. */
const WESTERN = /^[ -~\u00A0-\u00AC\u00AE-\u00FF–—‘’“”•…€]*$/;

const spellable = (words: unknown): boolean => WESTERN.test(JSON.stringify(words));

export const typefacesFor = (view: InvoiceView): Record<'words' | 'figures', Typeface> => ({
  words: spellable(view) ? 'DMSans' : 'NotoSans',
  figures: spellable(view.due.value) ? 'SpaceMono' : 'NotoSans',
});

/**
 * Noto's `ccmp` draws a letter like ị from two glyphs, which can then be neither copied nor searched for.
 * PDFKit takes switches as well as the list that pdfmake's types name.
 */
export const featuresOf = (typeface: Typeface): Style['fontFeatures'] =>
  typeface === 'NotoSans' ? ({ ccmp: false } as never) : undefined;

const EMOJI = /\p{Extended_Pictographic}\uFE0F|[\p{Emoji_Presentation}\u200D\uFE0F]/gu;

/** Without what any of the fonts would draw as an empty box: emoji and control characters. */
export const printable = (view: InvoiceView): InvoiceView =>
  JSON.parse(JSON.stringify(view), (_name, value) =>
    typeof value === 'string'
      ? value
          .normalize('NFC')
          .replace(EMOJI, '')
          .replace(/(?!\n)\p{Cc}/gu, ' ')
      : value,
  );
