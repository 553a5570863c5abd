/** Crewlark's colours and mark, which the app, the public pages and the PDF share. */
export const palette = {
  white: '#FFFFFF',
  transparent: 'transparent',
  page: '#F0F9FF',
  soft: '#F7FCFF',
  line: '#DBEFF9',
  track: '#D2EAF7',
  outline: '#7290A5',
  scrim: '#0F2A3D66',
  ink: '#0F2A3D',
  muted: '#5B7285',
  brand: '#0077BB',
  cyan: '#00B8D4',

  blue: '#005A8D',
  'blue-fill': '#E0F3FC',
  'blue-edge': '#A9D6EE',
  amber: '#92400E',
  'amber-fill': '#FEF3DC',
  'amber-edge': '#EDCB94',
  green: '#166534',
  'green-fill': '#E5F5EA',
  'green-edge': '#A9D5B8',
  red: '#B91C1C',
  'red-fill': '#FDECEC',
  'red-edge': '#F1B5B5',
  grey: '#4F6678',
  'grey-fill': '#EEF2F5',
  'grey-edge': '#C9D4DC',
} as const;

export const MARK = {
  viewBox: '0 0 48 48',
  crest: 'M18 3L47 16L32 20Z',
  body: 'M2 43L24 13A8.5 8.5 0 0 1 40 17V24A19 19 0 0 1 21 43Z M33 14a1.6 1.6 0 1 0 .01 0Z',
  wing: 'M14 37L26 21A10 10 0 0 1 14 37Z',
} as const;

export const markSvg = (bodyColour: string = palette.blue): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${MARK.viewBox}">` +
  `<path fill="${palette.cyan}" d="${MARK.crest}"/>` +
  `<path fill="${bodyColour}" fill-rule="evenodd" d="${MARK.body}"/>` +
  `<path fill="${palette.cyan}" d="${MARK.wing}"/></svg>`;
