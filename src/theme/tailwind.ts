/** Turns the tokens into class names. global.css loads it. */
import { corners, DESK_WIDTH, lengths, palette, typefaces, typeScale } from './tokens';

const px = (value: number): string => `${value}px`;
/** Text is sized in rem, so that it follows the browser's text size. */
const rem = (value: number): string => `${value / 16}rem`;

const each = <T>(values: Record<string, T>, convert: (value: T) => unknown): Record<string, unknown> =>
  Object.fromEntries(Object.entries(values).map(([name, value]) => [name, convert(value)]));

export default {
  theme: {
    colors: palette,
    fontFamily: typefaces,
    fontSize: {
      ...each<readonly number[]>(typeScale, (sizes) => sizes.map(rem)),
      // The timer, a hero's amount and the tabs' labels already fill a phone's width.
      tab: typeScale.fine.map(px),
      giant: typeScale.giant.map(px),
      timer: typeScale.timer.map(px),
    },
    screens: { desk: px(DESK_WIDTH) },
    extend: {
      borderRadius: each(corners, px),
      spacing: { ...each(lengths, px), sidebar: rem(lengths.sidebar) },
    },
  },
};
