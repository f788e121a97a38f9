import {
  StyleSheet,
  useColorScheme,
  useWindowDimensions,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { usePreferences } from '@/platform/preferences';
import { palettes, type Colors } from './tokens';

export function useScheme(): keyof typeof palettes {
  const chosen = usePreferences((preferences) => preferences.theme);
  const system = useColorScheme();
  if (chosen !== 'system') return chosen;
  return system === 'light' ? 'light' : 'dark';
}

export const useColors = () => palettes[useScheme()];

/** `const useStyles = makeStyles((colors) => ({ … }))`. Both sheets are built once. */
export function makeStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colors: Colors) => Styles,
) {
  const sheets = {
    dark: StyleSheet.create(build(palettes.dark)),
    light: StyleSheet.create(build(palettes.light)),
  };
  return function useStyles(): Styles {
    return sheets[useScheme()];
  };
}

/** `wide` has the icon rail in place of tabs; `desktop` also has the sidebar and the aside. */
export function useLayout() {
  const { width } = useWindowDimensions();
  return { wide: width >= 768, desktop: width >= 1100 };
}
