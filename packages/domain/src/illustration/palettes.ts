const fixed = {
  liveryFill: '#FFC247',
  onLivery: '#231700',
  overPhoto: 'rgba(11, 16, 23, 0.72)',
  onPhoto: '#FFFFFF',
  scrim: 'rgba(3, 6, 10, 0.6)',
};

const dark = {
  ...fixed,
  bg: '#0B1017',
  surface: '#151C26',
  raised: '#212B38',
  line: '#2B3746',
  outline: '#74839A',
  text: '#F2F5F9',
  muted: '#A9B5C5',
  accent: '#6CB8FF',
  accentSoft: '#213449',
  onAccent: '#06182B',
  livery: '#FFC247',
  danger: '#FF8F85',
  dangerSoft: '#3A2E35',
  mapWater: '#0B1017',
  mapLand: '#131A23',
  mapRegion: '#212C3A',
  mapBorder: '#3C4B5F',
};

const light: typeof dark = {
  ...fixed,
  bg: '#F3F5F8',
  surface: '#FFFFFF',
  raised: '#E7ECF2',
  line: '#D9E0E8',
  outline: '#707E90',
  text: '#0E1722',
  muted: '#475566',
  accent: '#0A58B5',
  accentSoft: '#DDE8F5',
  onAccent: '#FFFFFF',
  livery: '#7A4E00',
  danger: '#B0231A',
  dangerSoft: '#F7E7E6',
  mapWater: '#C9DDF0',
  mapLand: '#E4E9EF',
  mapRegion: '#FFFFFF',
  mapBorder: '#AEBAC8',
};

/** The colours of the app and of the public pages. */
export const palettes = { dark, light };
