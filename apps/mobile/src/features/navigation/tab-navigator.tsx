import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { makeStyles, useLayout } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';
import { ComposeButton } from './compose-button';
import { LoadingRoute } from './loading-route';
import { SingleParams } from './single-params';
import { TabBar } from './tab-bar';
import { TABS, type Tab } from './tabs';

const COMPOSE_SIZE = 56;

/** As the router sorts the files: the index, then by length. In any other order it draws the app a second time. */
const rankOf = ({ name }: Tab) => (name === 'index' ? 0 : name.length);
const SCREENS = [...TABS].sort((a, b) => rankOf(a) - rankOf(b));

function BarWithCompose({ state, emitter, navigateToTab }: BottomTabBarProps) {
  const styles = useStyles();
  const current = TABS.find((tab) => tab.name === state.routes[state.index]?.name);

  function open({ name }: Tab) {
    const key = state.routes.find((route) => route.name === name)?.key;
    if (!key) return;
    emitter.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (name !== current?.name) navigateToTab(key);
  }

  if (useLayout().wide) return null;
  return (
    <TabBar active={current} onOpen={open}>
      {current?.composes && <ComposeButton style={styles.compose} />}
    </TabBar>
  );
}

export function TabNavigator() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <LoadingRoute>
          <SingleParams>{children}</SingleParams>
        </LoadingRoute>
      )}
      tabBar={(props) => <BarWithCompose {...props} />}
    >
      {SCREENS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

const useStyles = makeStyles((colors) => ({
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
