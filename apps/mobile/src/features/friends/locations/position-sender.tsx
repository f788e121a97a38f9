import type { Point } from '@spotter/domain/api/schemas';
import { isDueToSend } from '@spotter/domain/friends/location-timing';
import Radio from 'lucide-react-native/icons/radio';
import { useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { api } from '@/platform/api';
import { errorCode } from '@/platform/error-text';
import { useLocation } from '@/platform/location';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { stopSending } from './sharing';
import { useTexts } from './texts';

/** Sends the position while a share lasts, and shows a sign of that above every screen. */
export default function PositionSender({ until }: { until: number }) {
  const t = useTexts();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { fix } = useLocation();
  const last = useRef<(Point & { at: number }) | null>(null);

  const tick = useEffectEvent(() => {
    const now = Date.now();
    if (now >= until) return stopSending();
    if (!fix || !isDueToSend(last.current, fix, now)) return;
    const body = { lat: fix.lat, lng: fix.lng };
    last.current = { ...body, at: now };
    // A position that is lost is not repeated: the next one replaces it.
    api('PUT /me/location', { body }).catch((error) => errorCode(error) === 'not_sharing' && stopSending());
  });

  useEffect(() => {
    const timer = setInterval(() => tick(), 1000);
    return () => clearInterval(timer);
  }, []);

  return (
    <View role="status" style={[styles.sign, { top }]}>
      <Icon icon={Radio} size={12} color="onAccent" />
      <Text variant="label" strong color="onAccent" maxFontSizeMultiplier={1}>
        {t('sharing')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  sign: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
