import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, type IconType } from '../pictures/icon';
import { Text } from '../text/text';
import { useCommonTexts } from '../texts';
import { makeStyles } from '../theme/theme';
import { radius, size, space } from '../theme/tokens';
import { Touchable, type PressProps } from './touchable';

interface ChipProps extends PressProps {
  label: string;
  icon?: IconType;
  mono?: boolean;
  /** Makes it a filter that is on or off. */
  selected?: boolean;
  /** Adds an ×. */
  onRemove?: () => void;
  removeLabel?: string;
}

const PADDING = 6;

/** 32 high inside a 44 target, so wrapped chips need no gap between their lines. */
export function Chip({ label, icon, mono, selected, onRemove, removeLabel, ...press }: ChipProps) {
  const styles = useStyles();
  const t = useCommonTexts();
  const ink = selected ? 'onAccent' : 'text';
  const content = (
    <>
      {icon && <Icon icon={icon} color={ink} size={15} />}
      <Text
        variant="caption"
        strong
        mono={mono}
        color={ink}
        numberOfLines={1}
        maxFontSizeMultiplier={1.6}
        style={styles.label}
      >
        {label}
      </Text>
    </>
  );
  const contentStyle = [styles.content, onRemove && styles.beforeRemove];
  return (
    <View style={styles.chip}>
      <View style={[styles.pill, selected && styles.selected]} />
      {press.href || press.onPress || press.onLongPress ? (
        <Touchable {...press} aria-pressed={selected} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View testID={press.testID} style={contentStyle}>
          {content}
        </View>
      )}
      {onRemove && (
        <Touchable
          aria-label={removeLabel ?? `${t('remove')}: ${label}`}
          onPress={onRemove}
          style={styles.remove}
        >
          <Icon icon={X} color={ink} size={16} />
        </Touchable>
      )}
    </View>
  );
}

/** One line that scrolls sideways to the screen's edges, or several lines with `wrap`. */
export function ChipRow({ wrap, children }: { wrap?: boolean; children: ReactNode }) {
  const styles = useStyles();
  if (wrap) return <View style={styles.wrapped}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles((colors) => ({
  chip: { flexDirection: 'row', alignSelf: 'flex-start', maxWidth: '100%' },
  pill: {
    position: 'absolute',
    top: PADDING,
    bottom: PADDING,
    left: 0,
    right: 0,
    borderRadius: radius.round,
    backgroundColor: colors.raised,
  },
  selected: { backgroundColor: colors.accent },
  content: {
    minHeight: size.target,
    minWidth: size.target,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: space.md,
    borderRadius: radius.round,
    outlineOffset: -2,
  },
  beforeRemove: { paddingRight: 0 },
  label: { flexShrink: 1 },
  remove: { width: size.target, marginLeft: -6, alignItems: 'center', justifyContent: 'center' },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  line: { gap: space.sm, paddingHorizontal: space.gutter },
}));
