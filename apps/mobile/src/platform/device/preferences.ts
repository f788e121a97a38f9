import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Language } from '@spotter/domain/account/member';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface Preferences {
  theme: 'system' | 'dark' | 'light';
  language: 'system' | Language;
  wifiOnly: boolean;
  /** No buzz before something special. */
  quietFence?: boolean;
  /** Today's last filter, and whose it was. */
  today?: { owner: string; filter: { airport?: string; direction?: 'arr' | 'dep' } };
  /** The airports that the week last compared, and whose they were. */
  week?: { owner: string; airports: string };
}

/** Choices that belong to the device, not to a member, so they outlast a sign-out. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ theme: 'system', language: 'system', wifiOnly: false }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
