import { palettes } from '../theme/tokens';

const { dark, light } = palettes;

export const MAP_COLORS = {
  dark: {
    water: dark.mapWater,
    inlandWater: '#1B3F5E',
    land: dark.mapLand,
    region: dark.mapRegion,
    ground: '#19222E',
    wood: '#182622',
    built: '#1E2836',
    border: dark.mapBorder,
    road: '#313E50',
    airfield: '#253243',
    taxiway: '#46566B',
    runway: '#8493A9',
    label: dark.muted,
    line: dark.accent,
  },
  light: {
    water: light.mapWater,
    inlandWater: '#B4D0EC',
    land: light.mapLand,
    region: light.mapRegion,
    ground: '#F3F5F8',
    wood: '#E0ECE1',
    built: '#E9EDF2',
    border: light.mapBorder,
    road: '#CBD4DF',
    airfield: '#DFE6EE',
    taxiway: '#B4C0CE',
    runway: '#66758A',
    label: light.muted,
    line: light.accent,
  },
};

export type MapColors = (typeof MAP_COLORS)['dark'];
