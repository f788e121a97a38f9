import { fetchInTime } from '../server/deadline';
import { build } from './build';

/** Whether the server has another build, and the browser has stored it, so that a reload needs no signal. */
export async function isNewBuildReady() {
  const served: { version: string } = await (await fetchInTime('/build.json', { cache: 'no-cache' })).json();
  if (served.version === build) return false;
  if (!navigator.serviceWorker?.controller) return true;
  const registration = await navigator.serviceWorker.ready;
  await registration.update();
  const next = registration.installing ?? registration.waiting;
  if (!next) return true;
  return new Promise<boolean>((resolve) =>
    next.addEventListener('statechange', () => {
      if (next.state === 'activated' || next.state === 'redundant') resolve(next.state === 'activated');
    }),
  );
}
