import { fonts } from './tokens';

// The Latin subset is a fifth of the whole font.
export const FONT_FILES = {
  [fonts.mono]: require('@fontsource/geist-mono/files/geist-mono-latin-500-normal.woff2'),
  [fonts.monoStrong]: require('@fontsource/geist-mono/files/geist-mono-latin-600-normal.woff2'),
};
