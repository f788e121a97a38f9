import { View } from 'react-native';
import { useColors } from '@/ui/theme/theme';
import { radius, type ColorName } from '@/ui/theme/tokens';

/** Only pictures a figure that stands beside it in words. */
export function Bar({ share, color = 'accent' }: { share: number; color?: ColorName }) {
  const colors = useColors();
  const shape = { height: 8, borderRadius: radius.round };
  return (
    <View aria-hidden style={[shape, { backgroundColor: colors.raised }]}>
      <View
        style={[
          shape,
          { width: `${100 * share}%`, minWidth: share > 0 ? 8 : 0, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}
