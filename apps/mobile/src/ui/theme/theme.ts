import {
  StyleSheet,
  useWindowDimensions,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePreferences } from '@/platform/device/preferences';
import { useFontScale } from './font-scale';
import { useSystemScheme } from './system-scheme';
import { LARGE_TEXT, palettes, type Colors } from './tokens';

type Scheme = keyof typeof palettes;

export function useScheme(): Scheme {
  const chosen = usePreferences((preferences) => preferences.theme);
  const system = useSystemScheme();
  if (chosen !== 'system') return chosen;
  return system === 'light' ? 'light' : 'dark';
}

export const useColors = () => palettes[useScheme()];

/** `const useStyles = makeStyles((colors) => ({ … }))`. Each scheme's sheet is built once, when first used. */
export function makeStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colors: Colors) => Styles,
) {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetOf = (scheme: Scheme) => (sheets[scheme] ??= StyleSheet.create(build(palettes[scheme])));
  return function useStyles(): Styles {
    return sheetOf(useScheme());
  };
}

/**
 * `wide` has the icon rail in place of tabs; `desktop` also has the sidebar and the aside.
 * With `sidePanel`, a map has room for its panel beside it. On an upright tablet it has not.
 * With `largeText`, what stands side by side should go one below the other.
 */
export function useLayout() {
  const { width } = useWindowDimensions();
  const largeText = useFontScale() > LARGE_TEXT;
  return { wide: width >= 768, sidePanel: width >= 960, desktop: width >= 1100, largeText };
}

/** A phone on its side has its notch, and Android its buttons, at the left or right. For what spans the window. */
export function useSideInsets() {
  const { left, right } = useSafeAreaInsets();
  return { paddingLeft: left, paddingRight: right };
}
