import { TIP_AREAS, type TipArea } from '@spotter/domain/onboarding/progress';
import { usePathname } from 'expo-router';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { updateAnswers, useApiMutation, useApiQuery } from '@/platform/queries';
import { IconButton } from '@/ui/icon-button';
import { Notice } from '@/ui/notice';
import { size, space } from '@/ui/tokens';
import { useTipTexts } from './tip-texts';

const FRESH_FOR = 10 * 60_000;

/** Counts as seen once it is shown, and stays until it is closed or the screen is left. */
function Tip({ area, seen }: { area: TipArea; seen: boolean }) {
  const t = useTipTexts();
  const [shown, setShown] = useState(!seen);
  const { mutate: remember } = useApiMutation('PUT /onboarding/tips/:area', { onError: false });

  useEffect(() => {
    if (seen) return;
    updateAnswers('GET /onboarding', (old) => ({ ...old, seenTips: [...old.seenTips, area] }));
    remember({ params: { area } });
  }, [area, seen, remember]);

  if (!shown) return null;
  const close = (
    <IconButton icon={X} label={t('dismiss')} onPress={() => setShown(false)} style={styles.close} />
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
  const { data, isStale } = useApiQuery('GET /onboarding', {}, { staleTime: FRESH_FOR, enabled: !!area });
  // An answer from the device's cache may not know of a tip that was seen on another device.
  if (!area || !data || isStale) return null;
  return <Tip key={area} area={area} seen={data.seenTips.includes(area)} />;
}

const styles = StyleSheet.create({
  // Beside a wide map's panel, which lies at the left.
  tip: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'flex-end',
    paddingHorizontal: space.gutter,
    paddingBottom: space.sm,
  },
  close: { marginRight: -space.md },
});
