import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { useInSight } from './use-in-sight';

/** Keeps the display on while this screen is in sight. A browser drops the lock with its tab, so it is taken anew. */
export function useAwake(wanted = true) {
  const isOn = useInSight() && wanted;
  const id = useId();
  useEffect(() => {
    if (!isOn) return;
    const held = activateKeepAwakeAsync(id).then(
      () => true,
      // An old browser, or one that saves its battery, refuses.
      () => false,
    );
    return () => void held.then((isHeld) => (isHeld ? deactivateKeepAwake(id) : undefined));
  }, [isOn, id]);
}
