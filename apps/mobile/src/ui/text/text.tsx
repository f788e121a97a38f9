import { createContext, use } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { scaleText, useFontScale } from '../theme/font-scale';
import { useColors } from '../theme/theme';
import { fonts, LARGE_TEXT, maxFontScale, typography, type ColorName } from '../theme/tokens';
import { withSoftHyphens } from './soft-hyphens';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  strong?: boolean;
  /** For registrations, times and codes. */
  mono?: boolean;
  center?: boolean;
}

const InsideText = createContext(false);
const variants = StyleSheet.create(typography);

const styles = StyleSheet.create({
  strong: { fontWeight: '600' },
  // Each weight is a family of its own, which a bold weight would thicken again.
  mono: { fontFamily: fonts.mono, fontWeight: '400', letterSpacing: 0 },
  monoStrong: { fontFamily: fonts.monoStrong },
  center: { textAlign: 'center' },
});

/** Nested in another `Text`, it keeps that one's size and colour unless given its own. */
export function Text({ variant, color, strong, mono, center, style, children, ...props }: TextProps) {
  const colors = useColors();
  const nested = use(InsideText);
  const heavy = strong || (variant && typography[variant].fontWeight !== '400');
  const limit = props.maxFontSizeMultiplier ?? maxFontScale[variant ?? 'body'];
  // Larger text gets more lines, so that as much of it shows.
  const scale = Math.max(1, Math.min(useFontScale(), limit));
  const hyphenates = scale > LARGE_TEXT && !mono && !props.selectable;
  return (
    <NativeText
      maxFontSizeMultiplier={variant || !nested ? limit : undefined}
      aria-level={props.role === 'heading' ? 1 : undefined}
      android_hyphenationFrequency={hyphenates ? 'normal' : undefined}
      {...props}
      numberOfLines={props.numberOfLines && Math.round(props.numberOfLines * scale)}
      style={scaleText(
        [
          (variant || !nested) && variants[variant ?? 'body'],
          (color || !nested) && { color: colors[color ?? 'text'] },
          strong && styles.strong,
          (mono || variant === 'board') && [styles.mono, heavy && styles.monoStrong],
          center && styles.center,
          style,
        ],
        limit,
      )}
    >
      <InsideText value>
        {hyphenates && typeof children === 'string' ? withSoftHyphens(children) : children}
      </InsideText>
    </NativeText>
  );
}
