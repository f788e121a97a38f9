import medium from '@fontsource/geist-mono/files/geist-mono-latin-500-normal.woff2';
import semiBold from '@fontsource/geist-mono/files/geist-mono-latin-600-normal.woff2';
import { fonts } from './tokens';

// The Latin subset is a fifth of the whole font.
const FONT_FILES = { [fonts.mono]: medium, [fonts.monoStrong]: semiBold };

// Declared after the first render, a font would have the browser work out every style again.
for (const [family, file] of Object.entries(FONT_FILES))
  document.fonts.add(new FontFace(family, `url(${file})`, { display: 'swap' }));

/** A browser swaps the font in when it arrives. */
export const useTypeface = () => true;
