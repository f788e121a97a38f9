import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { use, useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { toast } from '@/platform/device/toast';
import { askForLocation } from '@/platform/location';
import { IconButton } from '@/ui/controls/icon-button';
import { Map, usePanelPadding, type MapPoint, type MapProps } from '@/ui/map';
import { MapPanel } from '@/ui/map/map-panel';
import { makeStyles } from '@/ui/theme/theme';
import { radius, space } from '@/ui/theme/tokens';
import { FocusContext } from './focus';
import { useTexts } from './texts';

const PANEL_SHARE = 0.37;

export function useMapFocus() {
  const focus = use(FocusContext);
  if (!focus) throw new Error('A layer belongs inside the map screen.');
  return focus;
}

interface LayerMapProps<Pin extends MapPoint> extends MapProps<Pin> {
  /** Further round buttons over the map. */
  action?: ReactNode;
  /** The panel's content. */
  children: ReactNode;
}

/** One layer of the map tab: the map at the shared view, the member's own position, and a panel. */
export function LayerMap<Pin extends MapPoint>({ action, children, ...props }: LayerMapProps<Pin>) {
  const t = useTexts();
  const styles = useStyles();
  const padding = usePanelPadding(PANEL_SHARE);
  const { map, view, fix, showPoint, followRegion } = useMapFocus();
  const awaitsFix = useRef(false);

  const showFix = useEffectEvent(() => fix && showPoint(fix));
  useEffect(() => {
    if (!fix || !awaitsFix.current) return;
    awaitsFix.current = false;
    showFix();
  }, [fix]);

  async function locate() {
    if (fix) return showPoint(fix);
    awaitsFix.current = true;
    toast.info(t((await askForLocation()) ? 'locating' : 'denied'));
  }

  const dot = (
    <View style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );

  return (
    <>
      <Map
        {...props}
        ref={map}
        initialView={view}
        padding={padding}
        markers={fix ? [{ ...fix, id: 'own', label: t('you'), content: dot }] : []}
        onRegionChange={followRegion}
      />
      <View style={[styles.buttons, { bottom: padding.bottom + space.gutter }]}>
        <IconButton variant="map" icon={LocateFixed} label={t('locate')} onPress={locate} />
        {action}
      </View>
      <MapPanel height={PANEL_SHARE}>{children}</MapPanel>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  buttons: { position: 'absolute', right: space.gutter, gap: space.sm },
  halo: { padding: 9, borderRadius: radius.round, backgroundColor: `${colors.accent}33` },
  dot: {
    width: 18,
    height: 18,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.onPhoto,
    backgroundColor: colors.accent,
  },
}));
