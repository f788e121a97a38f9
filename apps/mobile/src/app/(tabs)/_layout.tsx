import { useLoadAhead } from '@/features/navigation/loading-route';
import { TabNavigator } from '@/features/navigation/tab-navigator';

const loadTabs = () =>
  Promise.all([import('./today'), import('./map'), import('./community'), import('./profile')]);

export default function TabsLayout() {
  useLoadAhead(loadTabs);
  return <TabNavigator />;
}
