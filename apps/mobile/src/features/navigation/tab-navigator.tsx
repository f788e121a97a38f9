import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { IconButton } from '@/ui/icon-button';
import { makeStyles, useLayout } from '@/ui/theme';
import { space } from '@/ui/tokens';
import { TabLink } from './tab-link';
import { TABS } from './tabs';
import { useTexts } from './texts';

const COMPOSE_SIZE = 56;

function TabBar({ state, emitter, navigateToTab, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const t = useTexts();
  const current = TABS.find((tab) => tab.name === state.routes[state.index]?.name);

  function open(name: string) {
    const key = state.routes.find((route) => route.name === name)?.key;
    if (!key) return;
    emitter.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (name !== current?.name) navigateToTab(key);
  }

  if (useLayout().wide) return null;
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map((tab) => (
        <TabLink
          key={tab.name}
          tab={tab}
          shape="bar"
          active={tab === current}
          onOpen={() => open(tab.name)}
        />
      ))}
      {current?.composes && (
        <IconButton
          variant="primary"
          icon={Plus}
          label={t('compose')}
          href="/compose"
          style={styles.compose}
        />
      )}
    </View>
  );
}

export function TabNavigator() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.bg },
  compose: {
    position: 'absolute',
    right: space.gutter,
    top: -COMPOSE_SIZE - space.lg,
    width: COMPOSE_SIZE,
    height: COMPOSE_SIZE,
    borderWidth: 2,
    borderColor: colors.bg,
  },
}));
