import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { device } from './device';
import type { Fix, LocationPermission } from './types';

interface LocationState {
  /** Undefined until the device has said. */
  permission?: LocationPermission;
  /** Only while the position is being followed, so that nobody acts on an old one. */
  fix: Fix | null;
}

const useLocationState = create<LocationState>(() => ({ fix: null }));
let followers = 0;
let stopWatching: (() => void) | undefined;

/** The receiver runs only in the foreground, and only while something on screen needs it. */
function adjustWatch() {
  const wanted =
    followers > 0 &&
    useLocationState.getState().permission === 'granted' &&
    AppState.currentState !== 'background';
  if (wanted) {
    stopWatching ??= device.watch((fix) => {
      useLocationState.setState({ fix });
      if (!fix) void readPermission();
    });
  } else if (stopWatching) {
    stopWatching();
    stopWatching = undefined;
    useLocationState.setState({ fix: null });
  }
}

function setPermission(permission: LocationPermission) {
  useLocationState.setState({ permission });
  adjustWatch();
  return permission;
}

const readPermission = () => device.permission().then(setPermission, () => setPermission('undetermined'));

AppState.addEventListener('change', () => followers > 0 && void readPermission());

/** Shows the system's question if it is still open. Call it from a press, so that the member knows why. */
export const askForLocation = async () => setPermission(await device.ask()) === 'granted';

export const openLocationSettings = device.openSettings;

/** Follows the position while `follow` holds, if that is allowed. It never asks by itself. */
export function useLocation(follow = true) {
  useEffect(() => {
    void readPermission();
    if (!follow) return;
    followers++;
    return () => {
      followers--;
      adjustWatch();
    };
  }, [follow]);
  return useLocationState();
}
