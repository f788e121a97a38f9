import { StyleSheet } from 'react-native';
import { Slider, type SliderProps } from '@/ui/controls/slider';
import { Touchable } from '@/ui/controls/touchable';
import { HStack } from '@/ui/layout/stack';
import { Text } from '@/ui/text/text';
import { size } from '@/ui/theme/tokens';
import { useTexts } from '../texts';

/** A tap on the figure sets it back to `neutral`. */
export function SliderRow({ figure, neutral, ...slider }: SliderProps & { figure: string; neutral: number }) {
  const t = useTexts();

  function reset() {
    slider.onChange(neutral);
    slider.onSettle?.();
  }

  return (
    <HStack>
      <Text
        variant="caption"
        color="muted"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {slider.label}
      </Text>
      <Slider {...slider} />
      <Touchable
        aria-label={`${figure}, ${t('reset', { name: slider.label })}`}
        onPress={reset}
        style={styles.figure}
      >
        <Text
          variant="caption"
          mono
          color={slider.value === neutral ? 'muted' : 'accent'}
          maxFontSizeMultiplier={1.2}
        >
          {figure}
        </Text>
      </Touchable>
    </HStack>
  );
}

const styles = StyleSheet.create({
  label: { width: 84 },
  figure: { width: 56, minHeight: size.target, alignItems: 'flex-end', justifyContent: 'center' },
});
