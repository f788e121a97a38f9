import Crop from 'lucide-react-native/icons/crop';
import PenLine from 'lucide-react-native/icons/pen-line';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sticker from 'lucide-react-native/icons/sticker';
import Sun from 'lucide-react-native/icons/sun';
import Type from 'lucide-react-native/icons/type';
import { View } from 'react-native';
import { tabStop } from '@/ui/controls/choice-keys';
import { Touchable } from '@/ui/controls/touchable';
import { Icon } from '@/ui/pictures/icon';
import { Text } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { radius, space } from '@/ui/theme/tokens';
import { useTexts } from '../texts';

const ICONS = {
  format: Crop,
  filter: SlidersHorizontal,
  light: Sun,
  text: Type,
  sticker: Sticker,
  draw: PenLine,
};
export type Tool = keyof typeof ICONS;
const TOOLS = Object.keys(ICONS) as Tool[];

export function ToolBar({ value, onChange }: { value: Tool; onChange: (tool: Tool) => void }) {
  const t = useTexts();
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={t('tools')} style={styles.bar}>
      {TOOLS.map((tool, index) => {
        const color = tool === value ? 'accent' : 'muted';
        return (
          <Touchable
            key={tool}
            role="tab"
            aria-selected={tool === value}
            tabIndex={tabStop(index, TOOLS.indexOf(value))}
            onPress={() => onChange(tool)}
            style={styles.tab}
          >
            <View style={[styles.pill, tool === value && styles.selected]}>
              <Icon icon={ICONS[tool]} color={color} />
            </View>
            <Text variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {t(tool)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { flexDirection: 'row', justifyContent: 'center' },
  tab: { flex: 1, maxWidth: 96, alignItems: 'center', gap: 2, paddingVertical: space.sm },
  pill: { width: 52, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  selected: { backgroundColor: colors.accentSoft },
}));
