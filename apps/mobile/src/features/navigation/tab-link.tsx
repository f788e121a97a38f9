import { View } from 'react-native';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { radius, size, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import type { Tab } from './tabs';
import { useTexts } from './texts';

interface TabLinkProps {
  tab: Tab;
  active: boolean;
  shape: 'bar' | 'rail' | 'sidebar';
  onOpen: () => void;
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
        <Icon icon={tab.icon} color={ink} />
      </View>
      <Text
        variant={inLine ? 'headline' : 'label'}
        strong={active}
        color={ink}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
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
  active: { backgroundColor: colors.raised },
}));
