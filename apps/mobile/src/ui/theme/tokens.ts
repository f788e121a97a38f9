import { palettes } from '@spotter/domain/illustration/palettes';

export { palettes };
export type Colors = typeof palettes.dark;
export type ColorName = keyof Colors;

/** `clearance` keeps the end of a list clear of the compose button. */
export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16, clearance: 88 };
export const radius = { badge: 6, thumbnail: 10, button: 12, card: 16, sheet: 24, round: 999 };
export const size = {
  target: 44,
  control: 48,
  icon: 22,
  column: 640,
  form: 560,
  panel: 400,
  aside: 340,
  rail: 84,
  sidebar: 240,
};
export const fonts = { mono: 'GeistMono-Medium', monoStrong: 'GeistMono-SemiBold' };

/** The text size from which layouts change and words are hyphenated. */
export const LARGE_TEXT = 1.2;

/** Text follows the reader's size up to these multiples. What is large already grows less, as on the phones. */
export const maxFontScale = {
  board: 1.4,
  title: 1.4,
  section: 1.5,
  headline: 1.6,
  body: 2,
  caption: 2,
  label: 2,
};

export const typography = {
  board: { fontSize: 32, lineHeight: 38, fontWeight: '600' },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.4 },
  section: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const;
