import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Point } from '@spotter/domain/api/schemas';
import { MINUTE_MS } from '@spotter/domain/time/units';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { invalidate } from '@/platform/data/queries';
import { call, discard, enqueue, useOutbox } from '@/platform/outbox';
import { api } from '@/platform/server/api';
import { onSignOut } from '@/platform/session/session';
import { useTexts } from './texts';

const STOP = 'stop-sharing';

/** Only the device that started a share sends, so that a computer at home never gives the home away. */
export const useSharing = create<{ until: number | null }>()(
  persist((): { until: number | null } => ({ until: null }), {
    name: 'location-sharing',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export const stopSending = () => useSharing.setState({ until: null });

export async function startSharing({ lat, lng }: Point, minutes: number) {
  await discard(STOP);
  await api('PUT /me/sharing', { body: { lat, lng, minutes } });
  useSharing.setState({ until: Date.now() + minutes * MINUTE_MS });
  await invalidate('GET /locations');
}

/** Through the outbox, so that the last position leaves the friends' maps even if there is no signal right now. */
export function stopSharing() {
  stopSending();
  return enqueue({
    id: STOP,
    lane: STOP,
    label: useTexts.translate('stopSharing'),
    call: call('DELETE /me/sharing', {}),
    invalidates: ['GET /locations'],
  });
}

export const useUnsentStop = () => useOutbox(STOP).at(-1);

onSignOut({
  beforeSignOut: () => useSharing.getState().until && api('DELETE /me/sharing'),
  cleanUp: stopSending,
});
