import { API_PATH } from '@spotter/domain/api/endpoint';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { watchDeviceNetwork } from './device-network';
import { getServerConfig } from './server-config';

const PROBE_INTERVAL = 3000;
let probe: ReturnType<typeof setTimeout> | undefined;

export const isOnline = () => onlineManager.isOnline();
export const onOnlineChange = (listener: (online: boolean) => void) => onlineManager.subscribe(listener);
/** False without a network, and also while the server does not answer. */
export const useOnline = () => useSyncExternalStore(onOnlineChange, isOnline);

async function serverAnswers() {
  const { supabaseUrl } = await getServerConfig();
  return (await fetch(`${supabaseUrl}${API_PATH}/health`)).ok;
}

export function reportUnreachable() {
  onlineManager.setOnline(false);
  probe ??= setTimeout(async () => {
    const answers = await serverAnswers().catch(() => false);
    probe = undefined;
    if (answers) onlineManager.setOnline(true);
    else reportUnreachable();
  }, PROBE_INTERVAL);
}

watchDeviceNetwork((connected) => onlineManager.setOnline(connected));
