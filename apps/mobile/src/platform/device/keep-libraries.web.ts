import { useEffect } from 'react';

/** Until the first screens have their pictures. */
const DELAY_MS = 10_000;

async function keepLibraries() {
  const { connection } = navigator as { connection?: { saveData?: boolean } };
  if (!connection?.saveData) (await navigator.serviceWorker?.ready)?.active?.postMessage('keep-libraries');
}

/** Has the service worker fetch the large libraries, such as the studio's, before a fence with no signal needs them. */
export function KeepLibraries() {
  useEffect(() => {
    const timer = setTimeout(keepLibraries, DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return null;
}
