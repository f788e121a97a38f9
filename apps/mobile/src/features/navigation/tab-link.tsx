import { View } from 'react-native';
import { useApiQuery } from '@/platform/data/queries';
import { Touchable } from '@/ui/controls/touchable';
import { Icon } from '@/ui/pictures/icon';
import { Text } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { radius, size, space } from '@/ui/theme/tokens';
import type { Tab } from './tabs';
import { useTexts } from './texts';

interface TabLinkProps {
  tab: Tab;
  active: boolean;
  shape: 'bar' | 'rail' | 'sidebar';
  onOpen: () => void;
}

function UnreadChats() {
  const styles = useStyles();
  const t = useTexts();
  const count = useApiQuery('GET /conversations/unread').data?.count;
  return count ? <View role="img" aria-label={t('unreadChats')} style={styles.dot} /> : null;
}

export function TabLink({ tab, active, shape, onOpen }: TabLinkProps) {
  const styles = useStyles();
  const t = useTexts();
  const ink = active ? 'accent' : 'muted';
  const inLine = shape === 'sidebar';
  return (
    <Touchable
      href={tab.href}
      navigate={onOpen}
      aria-current={active ? 'page' : undefined}
      accessibilityState={{ selected: active }}
      style={[styles.link, styles[shape], inLine && active && styles.active]}
    >
      <View style={!inLine && [styles.pill, active && styles.active]}>
        <View>
          <Icon icon={tab.icon} color={ink} />
          {tab.name === 'community' && <UnreadChats />}
        </View>
      </View>
      <Text
        variant={inLine ? 'headline' : 'label'}
        // In bold, the longest name would not fit a small phone's bar.
        strong={active && inLine}
        color={ink}
        numberOfLines={1}
        maxFontSizeMultiplier={inLine ? 1.4 : 1.05}
      >
        {t(tab.name)}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  link: { alignItems: 'center', gap: 2, borderRadius: radius.button },
  bar: { flex: 1, paddingVertical: 6 },
  rail: { alignSelf: 'stretch', paddingVertical: space.sm },
  sidebar: { minHeight: size.control, flexDirection: 'row', gap: space.md, paddingHorizontal: space.md },
  pill: { width: 52, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  dot: {
    position: 'absolute',
    top: -3,
    right: -6,
    width: 9,
    height: 9,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  active: { backgroundColor: colors.raised },
}));
