import { STICKERS, type Layer } from '@spotter/domain/studio/layers';
import Svg, { Path } from 'react-native-svg';
import { newId } from '@/platform/data/new-id';
import { Touchable } from '@/ui/controls/touchable';
import { HStack } from '@/ui/layout/stack';
import { makeStyles, useColors } from '@/ui/theme/theme';
import { radius, size } from '@/ui/theme/tokens';
import { STICKER_BOX, STICKER_PATHS } from '../drawing/stickers';
import { useTexts } from '../texts';

export function StickerTool({ colour, onAdd }: { colour: string; onAdd: (layer: Layer) => void }) {
  const t = useTexts();
  const styles = useStyles();
  const colors = useColors();
  return (
    <HStack wrap>
      {STICKERS.map((sticker) => (
        <Touchable
          key={sticker}
          aria-label={t(sticker)}
          onPress={() => onAdd({ id: newId(), kind: 'sticker', sticker, colour, x: 0.5, y: 0.5, scale: 1 })}
          style={styles.tile}
        >
          <Svg width={28} height={28} viewBox={`0 0 ${STICKER_BOX} ${STICKER_BOX}`}>
            <Path d={STICKER_PATHS[sticker]} fill={colors.text} />
          </Svg>
        </Touchable>
      ))}
    </HStack>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '22%',
    height: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    backgroundColor: colors.raised,
  },
}));
