import { API_PATH } from '@spotter/domain/api/endpoint';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { fetchInTime } from './deadline';
import { watchDeviceNetwork } from './device-network';
import { getServerConfig } from './server-config';

const PROBE_INTERVAL = 3000;
const PROBE_DEADLINE = 10_000;
const PATIENCE = 500;
let probe: ReturnType<typeof setTimeout> | undefined;

export const isOnline = () => onlineManager.isOnline();
export const onOnlineChange = (listener: (online: boolean) => void) => onlineManager.subscribe(listener);
/** False without a network, and also while the server does not answer. */
export const useOnline = () => useSyncExternalStore(onOnlineChange, isOnline);

export const whenOnline = () =>
  new Promise<void>((resolve) => {
    if (isOnline()) return resolve();
    const stop = onOnlineChange(() => {
      stop();
      resolve();
    });
  });

/** Gives up on work that is still waiting while there is no connection. */
export function unlessOffline<Result>(work: Promise<Result>) {
  return new Promise<Result>((resolve, reject) => {
    const watch = setInterval(() => isOnline() || giveUp(), PATIENCE);
    function giveUp() {
      clearInterval(watch);
      reject(new Error('There is no connection.'));
    }
    work.then(resolve, reject).finally(() => clearInterval(watch));
  });
}

async function serverAnswers() {
  const { supabaseUrl } = await getServerConfig();
  return (await fetchInTime(`${supabaseUrl}${API_PATH}/health`, {}, PROBE_DEADLINE)).ok;
}

/** Asks the server now, and goes online if it answers. */
export async function reconnect() {
  const answers = await serverAnswers().catch(() => false);
  if (answers) onlineManager.setOnline(true);
  return answers;
}

export function reportUnreachable() {
  onlineManager.setOnline(false);
  probe ??= setTimeout(async () => {
    const answers = await reconnect();
    probe = undefined;
    if (!answers) reportUnreachable();
  }, PROBE_INTERVAL);
}

watchDeviceNetwork((connected) => onlineManager.setOnline(connected));
