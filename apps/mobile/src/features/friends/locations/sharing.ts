import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Point } from '@spotter/domain/api/schemas';
import { MINUTE_MS } from '@spotter/domain/time/units';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { write } from '@/platform/data/queries';
import { discard, queueWrite, useOutbox } from '@/platform/outbox';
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
  await write('PUT /me/sharing', { body: { lat, lng, minutes } });
  useSharing.setState({ until: Date.now() + minutes * MINUTE_MS });
}

/** Through the outbox, so that the last position leaves the friends' maps even if there is no signal right now. */
export function stopSharing() {
  stopSending();
  return queueWrite('DELETE /me/sharing', {}, { id: STOP, label: useTexts.translate('stopSharing') });
}

export const useUnsentStop = () => useOutbox().find(({ id }) => id === STOP);

onSignOut({
  // eslint-disable-next-line no-restricted-syntax -- signing out empties the outbox
  beforeSignOut: () => useSharing.getState().until && api('DELETE /me/sharing'),
  cleanUp: stopSending,
});
