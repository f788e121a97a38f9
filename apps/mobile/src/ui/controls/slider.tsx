import NativeSlider from '@react-native-community/slider';
import { useColors } from '../theme/theme';
import { size } from '../theme/tokens';

export interface SliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
  /** When the thumb is let go. */
  onSettle?: () => void;
}

export function Slider({ label, value, min, max, step, onChange, onSettle }: SliderProps) {
  const colors = useColors();
  return (
    <NativeSlider
      accessibilityLabel={label}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      // Android counts in 32-bit floats, which would miss an exact 0.
      onValueChange={(next) => onChange(Math.round(next / step) * step || 0)}
      onSlidingComplete={onSettle}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.accent}
      style={{ flexGrow: 1, height: size.target }}
    />
  );
}
