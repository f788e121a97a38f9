import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Point } from '@spotter/domain/api/schemas';
import { MINUTE_MS } from '@spotter/domain/time/units';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { api } from '@/platform/api';
import { invalidate } from '@/platform/queries';
import { onSignOut } from '@/platform/session';

/** Only the device that started a share sends, so that a computer at home never gives the home away. */
export const useSharing = create<{ until: number | null }>()(
  persist((): { until: number | null } => ({ until: null }), {
    name: 'location-sharing',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export const stopSending = () => useSharing.setState({ until: null });

export async function startSharing({ lat, lng }: Point, minutes: number) {
  await api('PUT /me/sharing', { body: { lat, lng, minutes } });
  useSharing.setState({ until: Date.now() + minutes * MINUTE_MS });
  await invalidate('GET /locations');
}

export async function stopSharing() {
  stopSending();
  await api('DELETE /me/sharing');
  await invalidate('GET /locations');
}

onSignOut({ beforeSignOut: () => useSharing.getState().until && stopSharing(), cleanUp: stopSending });
