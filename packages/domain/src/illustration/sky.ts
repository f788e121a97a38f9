import { hashOf } from '../sightings/hash.ts';

const SKIES = {
  day: { stops: ['#1F63B5', '#5B9FDE', '#BFDDF3'], cloud: '#FFFFFF', hills: null },
  haze: { stops: ['#5C86B8', '#A3C2DE', '#E6EEF4'], cloud: '#FFFFFF', hills: null },
  evening: { stops: ['#35548C', '#C9958A', '#FBCB8B'], cloud: '#FFE6D2', hills: '#4A4A52' },
  dusk: { stops: ['#2B2A66', '#8E4A8E', '#F09A86'], cloud: '#F7C9E0', hills: '#3A2F42' },
};

export type Sky = keyof typeof SKIES;

/** The light that suits an hour of the local day. */
export function skyAt(hour: number): Sky {
  if (hour < 6 || hour >= 21) return 'dusk';
  return hour < 8 || hour >= 17 ? 'evening' : 'day';
}

const CLOUDS = 7;
const HILLS = 12;

export function drawSky(sky: Sky, width: number, height: number, seed: string) {
  const { stops, cloud, hills } = SKIES[sky];
  const share = (name: string) => (hashOf(seed + name) % 1000) / 1000;
  const clouds = Array.from({ length: CLOUDS }, (_, index) => {
    const cx = Math.round(share(`x${index}`) * width);
    const cy = Math.round(((index + share(`y${index}`)) / CLOUDS) * height);
    const rx = Math.round(180 + share(`r${index}`) * 260);
    return `<ellipse cx="${cx}" cy="${cy}" rx="${rx}" ry="${Math.round(rx / 11)}" fill="url(#cloud)"/>`;
  });
  const ridge = Array.from({ length: HILLS + 1 }, (_, index) => {
    return `L${Math.round((index / HILLS) * width)} ${Math.round(height - 22 - share(`h${index}`) * 16)}`;
  });
  return [
    '<defs><linearGradient id="sky" x1="0" y1="0" x2="0" y2="1">',
    `<stop offset="0" stop-color="${stops[0]}"/><stop offset="0.6" stop-color="${stops[1]}"/>`,
    `<stop offset="1" stop-color="${stops[2]}"/></linearGradient><radialGradient id="cloud">`,
    `<stop offset="0" stop-color="${cloud}" stop-opacity="0.5"/><stop offset="1" stop-color="${cloud}" stop-opacity="0"/>`,
    `</radialGradient></defs><rect width="${width}" height="${height}" fill="url(#sky)"/>`,
    ...clouds,
    hills ? `<path d="M0 ${height}${ridge.join('')}V${height}z" fill="${hills}"/>` : '',
  ].join('');
}
