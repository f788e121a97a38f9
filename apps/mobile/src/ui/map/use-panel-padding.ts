import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../theme/theme';
import { size, space } from '../theme/tokens';
import type { MapPadding } from './types';

const HEADER = 56;

/** The padding for a map under a floating header and a `MapPanel` that takes this share of the window. */
export function usePanelPadding(share = 0.42): MapPadding {
  const { sidePanel } = useLayout();
  const { height } = useWindowDimensions();
  const top = useSafeAreaInsets().top + HEADER;
  return {
    top,
    right: space.gutter,
    left: sidePanel ? size.panel + 2 * space.gutter : 0,
    bottom: sidePanel ? 0 : Math.round(height * share),
  };
}
