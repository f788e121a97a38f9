import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '@/ui/theme/theme';
import { TabLink } from './tab-link';
import { TABS, type Tab } from './tabs';

interface TabBarProps {
  active: Tab | undefined;
  onOpen: (tab: Tab) => void;
  children?: ReactNode;
}

export function TabBar({ active, onOpen, children }: TabBarProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map((tab) => (
        <TabLink key={tab.name} tab={tab} shape="bar" active={tab === active} onOpen={() => onOpen(tab)} />
      ))}
      {children}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.bg },
}));
