import type { Point } from '@spotter/domain/api/schemas';
import { isDueToSend } from '@spotter/domain/friends/location-timing';
import { useEffect, useEffectEvent, useRef } from 'react';
import { write } from '@/platform/data/queries';
import { errorCode } from '@/platform/language/error-text';
import { useLocation } from '@/platform/location';
import { stopSending } from './sharing';

/** Sends the position while a share lasts. */
export default function PositionSender({ until }: { until: number }) {
  const { fix } = useLocation();
  const last = useRef<(Point & { at: number }) | null>(null);

  const tick = useEffectEvent(() => {
    const now = Date.now();
    if (now >= until) return stopSending();
    if (!fix || !isDueToSend(last.current, fix, now)) return;
    const body = { lat: fix.lat, lng: fix.lng };
    last.current = { ...body, at: now };
    // A position that is lost is not repeated: the next one replaces it.
    write('PUT /me/location', { body }).catch((error) => errorCode(error) === 'not_sharing' && stopSending());
  });

  useEffect(() => {
    const timer = setInterval(() => tick(), 1000);
    return () => clearInterval(timer);
  }, []);

  return null;
}
