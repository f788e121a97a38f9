import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useInsertionEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useLanguage } from '@/platform/language/texts';
import { useColors, useScheme } from './theme';
import { useTypeface } from './typeface';

/** Carries fonts, theme and language to what lies outside our own views. */
export function Appearance({ children }: { children: ReactNode }) {
  const hasTypeface = useTypeface();
  const scheme = useScheme();
  const colors = useColors();
  const language = useLanguage();
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;

  useEffect(() => void setBackgroundColorAsync(colors.bg), [colors]);

  // Before anything is measured, since every element inherits these.
  useInsertionEffect(() => {
    if (Platform.OS !== 'web') return;
    const root = document.documentElement;
    root.setAttribute('lang', language);
    root.style.setProperty('color-scheme', scheme);
    root.style.setProperty('--accent', colors.accent);
  }, [colors, language, scheme]);

  if (!hasTypeface) return null;
  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, background: colors.bg } }}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
