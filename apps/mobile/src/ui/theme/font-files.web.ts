import medium from '@fontsource/geist-mono/files/geist-mono-latin-500-normal.woff2';
import semiBold from '@fontsource/geist-mono/files/geist-mono-latin-600-normal.woff2';
import { fonts } from './tokens';

// The Latin subset is a fifth of the whole font.
export const FONT_FILES = { [fonts.mono]: medium, [fonts.monoStrong]: semiBold };
