import { MINUTE_MS } from '@spotter/domain/time/units';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { queryClient } from '@/platform/data/query-client';
import { useDrawn } from '@/platform/hooks/use-drawn';
import { isNewBuildReady } from '@/platform/updates/new-build.web';
import { TABS } from './tabs';

const ASK_EVERY_MS = 5 * MINUTE_MS;
const LOOK_EVERY_MS = 1000;
const IDLE_MS = 30_000;
const INPUT_EVENTS = ['pointerdown', 'keydown', 'wheel', 'drop'];
const TEXT_FIELDS = 'textarea, input:not([type=checkbox], [type=radio], [type=range], [type=hidden])';

/** Also on a screen that another covers. */
const holdsSomething = () =>
  [...document.querySelectorAll<HTMLInputElement>(TEXT_FIELDS)].some(({ value }) => value) ||
  [...document.querySelectorAll<HTMLMediaElement>('video, audio')].some(
    ({ paused, muted }) => !paused && !muted,
  ) ||
  document.querySelector('[aria-modal], iframe') !== null ||
  queryClient.isMutating() > 0;

function useNewBuild() {
  const [ready, setReady] = useState(false);
  const isDrawn = useDrawn();
  useEffect(() => {
    if (__DEV__ || !isDrawn) return undefined;
    const ask = () => isNewBuildReady().then(setReady, () => {});
    const timer = setInterval(ask, ASK_EVERY_MS);
    const events = ['online', 'visibilitychange'];
    for (const name of events) addEventListener(name, ask);
    // The page may be the one that the browser has kept.
    if (navigator.serviceWorker?.controller) void ask();
    return () => {
      clearInterval(timer);
      for (const name of events) removeEventListener(name, ask);
    };
  }, [isDrawn]);
  return ready;
}

/** Reloads into a new build when that loses nothing: on a screen not yet touched, or on a tab that is left alone. */
export function FollowBuilds() {
  const ready = useNewBuild();
  const pathname = usePathname();
  const touchedAt = useRef<number>(undefined);

  useEffect(() => {
    touchedAt.current = undefined;
    const note = () => (touchedAt.current = performance.now());
    for (const name of INPUT_EVENTS) addEventListener(name, note, { capture: true, passive: true });
    return () => INPUT_EVENTS.forEach((name) => removeEventListener(name, note, { capture: true }));
  }, [pathname]);

  const reloadIfSafe = useEffectEvent(() => {
    const touched = touchedAt.current;
    const isLeftAlone =
      touched === undefined ||
      (TABS.some(({ href }) => href === pathname) &&
        (document.hidden || performance.now() - touched > IDLE_MS));
    if (isLeftAlone && navigator.onLine && !holdsSomething()) location.reload();
  });

  useEffect(() => {
    const timer = ready ? setInterval(reloadIfSafe, LOOK_EVERY_MS) : undefined;
    return () => clearInterval(timer);
  }, [ready]);

  return null;
}
