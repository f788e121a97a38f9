import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { LARGE_TEXT } from './tokens';

const DEFAULT_FONT_SIZE = 16;
const fontScale = Math.max(
  1,
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE,
);

if (fontScale > LARGE_TEXT) document.documentElement.style.hyphens = 'auto';

export const useFontScale = () => fontScale;

/** Sizes in pixels ignore the browser's font size. This applies it as a phone applies its own. */
export function scaleText(style: StyleProp<TextStyle>, limit: number): StyleProp<TextStyle> {
  const scale = Math.min(fontScale, limit);
  if (scale === 1) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return [
    style,
    !!fontSize && { fontSize: fontSize * scale },
    !!lineHeight && { lineHeight: lineHeight * scale },
  ];
}
