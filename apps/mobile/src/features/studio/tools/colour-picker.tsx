import { View } from 'react-native';
import { Touchable } from '@/ui/controls/touchable';
import { HStack } from '@/ui/layout/stack';
import { makeStyles } from '@/ui/theme/theme';
import { radius, size } from '@/ui/theme/tokens';
import { useTexts } from '../texts';

/** They go into the picture, so they do not follow the theme. */
export const COLOURS = {
  white: '#FFFFFF',
  black: '#0B1017',
  yellow: '#FFE14D',
  red: '#F0433A',
  blue: '#3D9BFF',
  green: '#35C97A',
};

export function ColourPicker({ value, onChange }: { value: string; onChange: (colour: string) => void }) {
  const t = useTexts();
  const styles = useStyles();
  return (
    <HStack gap="xs" justify="center">
      {(Object.keys(COLOURS) as (keyof typeof COLOURS)[]).map((name) => {
        const selected = COLOURS[name] === value;
        return (
          <Touchable
            key={name}
            aria-label={t(name)}
            aria-pressed={selected}
            onPress={() => onChange(COLOURS[name])}
            style={[styles.target, selected && styles.selected]}
          >
            <View style={[styles.dot, { backgroundColor: COLOURS[name] }]} />
          </Touchable>
        );
      })}
    </HStack>
  );
}

const useStyles = makeStyles((colors) => ({
  target: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent },
  dot: { width: 32, height: 32, borderRadius: radius.round, borderWidth: 1, borderColor: colors.outline },
}));
