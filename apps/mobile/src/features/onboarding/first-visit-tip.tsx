import { TIP_AREAS, type TipArea } from '@spotter/domain/onboarding/progress';
import { usePathname } from 'expo-router';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApiMutation, useApiQuery } from '@/platform/data/queries';
import { IconButton } from '@/ui/controls/icon-button';
import { Notice } from '@/ui/status/notice';
import { size, space } from '@/ui/theme/tokens';
import { useTipTexts } from './tip-texts';

/** Counts as seen once it is shown, and stays until it is closed or the screen is left. */
function Tip({ area }: { area: TipArea }) {
  const t = useTipTexts();
  // Asked once for each start of the app, so that a tip comes with its screen and does not push it down.
  const { data, isStale } = useApiQuery('GET /onboarding', {}, { staleTime: Infinity });
  const { mutate: remember } = useApiMutation('PUT /onboarding/tips/:area', { onError: false });
  const [state, setState] = useState<'waiting' | 'shown' | 'closed'>('waiting');
  // An answer from the device's cache may not know of a tip that was seen on another device.
  if (state === 'waiting' && data && !isStale && !data.seenTips.includes(area)) setState('shown');

  useEffect(() => {
    if (state === 'shown') remember({ params: { area } });
  }, [area, state, remember]);

  if (state !== 'shown') return null;
  const close = (
    <IconButton icon={X} label={t('dismiss')} onPress={() => setState('closed')} style={styles.close} />
  );
  return (
    <View role="note" style={styles.tip}>
      <Notice compact icon={Lightbulb} text={t(area)} action={close} />
    </View>
  );
}

/** The tip of the area that the address names, if it has one. */
export function FirstVisitTip() {
  const name = usePathname().slice(1) || 'feed';
  const area = TIP_AREAS.find((candidate) => candidate === name);
  return area && <Tip key={area} area={area} />;
}

const styles = StyleSheet.create({
  tip: {
    width: '100%',
    maxWidth: size.column,
    paddingHorizontal: space.gutter,
    paddingBottom: space.sm,
  },
  close: { marginRight: -space.md },
});
