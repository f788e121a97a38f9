import sharp from 'sharp';

/** Strokes in a box of 4 by 6, so that the picture needs no font. */
const GLYPHS: Record<string, string> = {
  '-': 'M1 3.4H3',
  A: 'M0 6L2 0L4 6M.8 4H3.2',
  B: 'M0 3H2.4C4.4 3 4.4 6 2.4 6H0V0H2.2C4 0 4 3 2.2 3',
  H: 'M0 0V6M4 0V6M0 3H4',
  I: 'M2 0V6',
  J: 'M3.4 0V4.3C3.4 6.6 .4 6.6 .4 4.3',
  M: 'M0 6V0L2 5L4 0V6',
  N: 'M0 6V0L4 6V0',
  Z: 'M0 0H4L0 6H4',
};

/** A fuselage against the sky, with a registration of those letters on it. */
export function letteredPhoto(registration: string) {
  const letters = [...registration].map(
    (letter, index) => `<path transform="translate(${index * 5.6})" d="${GLYPHS[letter]}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800">
    <rect width="1200" height="800" fill="#8db8e8"/><path d="M930 370L1060 170H1130L1090 380Z" fill="#c22"/>
    <rect x="80" y="350" width="1040" height="110" rx="55" fill="#f4f4f4"/>
    <g transform="translate(800 392) scale(4)" fill="none" stroke="#222" stroke-width=".9">${letters.join('')}</g>
  </svg>`;
  return sharp(Buffer.from(svg));
}
