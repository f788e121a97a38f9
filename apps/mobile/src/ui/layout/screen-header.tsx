import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../controls/icon-button';
import { Text } from '../text/text';
import { useCommonTexts } from '../texts';
import { useLayout } from '../theme/theme';
import { size, space } from '../theme/tokens';
import { goBack } from './go-back';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** One of the five tabs: a large title and no way back. */
  tab?: boolean;
  back?: 'arrow' | 'close' | 'none';
  onBack?: () => void;
  actions?: ReactNode;
  /** Floats over a map or photo that reaches under the status bar. Over a photo it shows no title. */
  over?: 'map' | 'photo';
}

/** `solid` once the photo has scrolled away beneath it. */
export function ScreenHeader(props: HeaderProps & { solid?: boolean }) {
  const { title, subtitle, tab, back = 'arrow', onBack, actions, over, solid } = props;
  const t = useCommonTexts();
  const { largeText } = useLayout();
  return (
    <View style={[styles.header, tab && styles.tabHeader, over && styles.floating]}>
      {!tab && (
        <View style={styles.side}>
          {back === 'none' ? (
            <View style={styles.blank} />
          ) : (
            <IconButton
              variant={over}
              icon={back === 'close' ? X : ChevronLeft}
              label={t(back === 'close' ? 'close' : 'back')}
              onPress={onBack ?? (() => goBack())}
            />
          )}
        </View>
      )}
      {(over !== 'photo' || solid) && (
        <View style={styles.titles}>
          <Text
            variant={tab ? 'title' : 'headline'}
            role="heading"
            center={!tab}
            numberOfLines={largeText && !tab ? 2 : 1}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" color="muted" center={!tab} numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {subtitle}
            </Text>
          )}
        </View>
      )}
      <View style={[styles.side, styles.actions, over && styles.spaced]}>
        {actions || <View style={styles.blank} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 6,
    pointerEvents: 'box-none',
  },
  tabHeader: { paddingLeft: space.gutter },
  floating: { paddingHorizontal: space.gutter },
  side: {
    flexGrow: 1,
    minWidth: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  // As wide as a button, so that the title stays in the middle.
  blank: { width: size.target, pointerEvents: 'none' },
  actions: { justifyContent: 'flex-end' },
  spaced: { gap: space.sm },
  titles: { flexShrink: 1, pointerEvents: 'none' },
});
