import type { DateInputProps } from './date-input';
import { Labelled } from './input';
import { useColors, useScheme } from './theme';
import { fonts, radius, size, space } from './tokens';

export function DateInput({ mode, value, onChange, ...label }: DateInputProps) {
  const colors = useColors();
  const colorScheme = useScheme();
  return (
    <Labelled {...label}>
      <input
        type={mode}
        value={value}
        aria-label={label.label}
        aria-invalid={!!label.error}
        onChange={(event) => onChange(event.target.value)}
        style={{
          boxSizing: 'border-box',
          width: '100%',
          height: size.control,
          padding: `0 ${space.md}px`,
          border: `1px solid ${label.error ? colors.danger : colors.outline}`,
          borderRadius: radius.button,
          background: colors.surface,
          color: colors.text,
          colorScheme,
          fontFamily: fonts.mono,
          fontSize: 16,
        }}
      />
    </Labelled>
  );
}
