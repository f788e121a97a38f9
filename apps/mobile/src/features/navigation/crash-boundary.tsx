import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { reportCrash } from '@/platform/crashes';
import { Screen } from '@/ui/layout/screen';
import { EmptyState } from '@/ui/status/state-view';
import { useCommonTexts } from '@/ui/texts';
import { useTexts } from './texts';

/** Keeps a fault in one screen from taking the navigation with it. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  componentDidCatch(error: unknown) {
    void reportCrash(error);
  }

  // On the web the likely cause is a part of the app that failed to load, which only a reload fetches again.
  retry = () => (Platform.OS === 'web' ? window.location.reload() : this.setState({ crashed: false }));

  render() {
    if (!this.state.crashed) return this.props.children;
    const action = { label: useCommonTexts.translate('retry'), onPress: this.retry };
    return (
      <Screen title="Spotter" width="form">
        <EmptyState icon={CircleAlert} text={useTexts.translate('crashed')} action={action} />
      </Screen>
    );
  }
}
