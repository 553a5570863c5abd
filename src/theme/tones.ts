/** The five colours that carry a meaning, as the class names that Tailwind must find written out. */
export type Tone = 'blue' | 'amber' | 'green' | 'red' | 'grey';

/** A colour for text or an icon. `muted` is for white cards; on a tint, use `grey`. */
export type Ink = Tone | 'ink' | 'muted' | 'brand' | 'white';

export const INK_CLASS: Record<Ink, string> = {
  ink: 'text-ink',
  muted: 'text-muted',
  brand: 'text-brand',
  white: 'text-white',
  blue: 'text-blue',
  amber: 'text-amber',
  green: 'text-green',
  red: 'text-red',
  grey: 'text-grey',
};

export const TINT_CLASS: Record<Tone, string> = {
  blue: 'bg-blue-fill border-blue-edge',
  amber: 'bg-amber-fill border-amber-edge',
  green: 'bg-green-fill border-green-edge',
  red: 'bg-red-fill border-red-edge',
  grey: 'bg-grey-fill border-grey-edge',
};
