import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useLanguage } from '@/platform/language/texts';
import { FONT_FILES } from './font-files';
import { useColors, useScheme } from './theme';

/** Carries fonts, theme and language to what lies outside our own views. */
export function Appearance({ children }: { children: ReactNode }) {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const scheme = useScheme();
  const colors = useColors();
  const language = useLanguage();
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;

  useEffect(() => {
    void setBackgroundColorAsync(colors.bg);
    if (Platform.OS !== 'web') return;
    const root = document.documentElement;
    root.setAttribute('lang', language);
    root.style.setProperty('color-scheme', scheme);
    root.style.setProperty('--accent', colors.accent);
  }, [colors, language, scheme]);

  // A browser swaps the font in when it arrives; a phone would keep the wrong one.
  if (Platform.OS !== 'web' && !fontsLoaded && !fontError) return null;
  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, background: colors.bg } }}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
