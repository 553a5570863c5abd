/** Every colour, typeface, size and radius. Class names are made from these, and icons and gradients read them. */
export { palette } from '../domain/brand';

export const typefaces = {
  body: 'DMSans_400Regular',
  emphasis: 'DMSans_500Medium',
  strong: 'DMSans_700Bold',
  figure: 'SpaceMono_400Regular',
  'figure-strong': 'SpaceMono_700Bold',
  icon: 'ionicons',
} as const;

/** Size and line height. */
export const typeScale = {
  fine: [12, 16],
  small: [13, 18],
  body: [15, 21],
  title: [16, 22],
  heading: [20, 26],
  display: [24, 30],
  giant: [32, 40],
  timer: [48, 58],
} as const;

export const corners = { tile: 12, field: 16, metric: 18, card: 22, panel: 24 } as const;

export const lengths = {
  gutter: 16,
  target: 44,
  control: 46,
  primary: 50,
  sidebar: 232,
  sheet: 480,
  column: 720,
} as const;

export const DESK_WIDTH = 1024;
