import { useColors, useScheme } from '../theme/theme';
import { size } from '../theme/tokens';
import type { SliderProps } from './slider';

export function Slider({ label, onChange, onSettle, ...range }: SliderProps) {
  const look = { accentColor: useColors().accent, colorScheme: useScheme() };
  return (
    <input
      {...range}
      type="range"
      aria-label={label}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      onPointerUp={onSettle}
      onKeyUp={onSettle}
      onBlur={onSettle}
      style={{ ...look, flexGrow: 1, minWidth: 0, height: size.target, margin: 0 }}
    />
  );
}
