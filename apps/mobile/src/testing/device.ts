import { randomUUID } from 'node:crypto';
import { API_PATH, CHANGE_ID_HEADER } from '@spotter/domain/api/endpoint';
import { createElement } from 'react';
import { createRoot } from 'test-renderer';
import { vi } from 'vitest';

export type Link = 'good' | 'cut' | 'loses answers' | 'slow';

const routes = new Map<string, (url: string, init: RequestInit) => Promise<Response>>();
const realFetch = fetch;
vi.stubGlobal('fetch', (url, init) => {
  const [, run = ''] = String(url).match(/\/run-([\w-]+)/) ?? [];
  return routes.get(run)?.(String(url).replace(`/run-${run}`, ''), init) ?? realFetch(url, init);
});

/** Replaces what is native, and the sign-in. All else is the app's own code. */
function mockPhone({ url, token, storage }) {
  const session = { data: { session: { access_token: token } } };
  const modules = {
    '@react-native-async-storage/async-storage': { default: storage },
    '@react-native-community/netinfo': { default: { addEventListener: () => () => {} } },
    'expo-constants': { default: {} },
    'expo-crypto': { randomUUID },
    'expo-image': { Image: {} },
    'expo-localization': { getLocales: () => [] },
    'expo-router': { router: {} },
    'expo-updates': { updateId: null },
    'react-native': { AppState: { addEventListener() {} }, Platform: { OS: 'android' } },
    '../platform/data/cache-storage': {
      cacheStorage: {
        read: () => storage.getItem('cache'),
        write: (text) => storage.setItem('cache', text),
        remove: () => storage.removeItem('cache'),
      },
    },
    '../platform/device/haptics': { haptics: { tap() {} } },
    '../platform/device/toast': { toast: { info: console.error, error: console.error } },
    '../platform/server/server-config': { getServerConfig: async () => ({ supabaseUrl: url }) },
    '../platform/server/supabase': {
      getSupabase: async () => ({ auth: { getSession: async () => session } }),
    },
    '../platform/session/session-storage': { sessionStorage: storage },
    '../platform/storage/device-file': { putFile: undefined },
    '../platform/storage/file-store': { fileStore: {} },
  };
  vi.resetModules();
  for (const [name, exports] of Object.entries(modules)) vi.doMock(name, () => exports);
}

/** A phone whose storage and signal outlast its app. `useScreens` runs as a component that is always open. */
export function createDevice({ serverUrl, member, onMade, useScreens }) {
  const disk = new Map<string, string>();
  let link: Link = 'good';

  async function launch(signal = link) {
    link = signal;
    const run = randomUUID();
    let isRunning = true;
    const whileRunning =
      (work) =>
      async (...given) =>
        isRunning ? work(...given) : new Promise(() => {});

    routes.set(run, async (url, init) => {
      const quality = isRunning ? link : 'cut';
      if (quality === 'cut') throw new TypeError('No signal.');
      // A request that has left arrives, whatever becomes of its sender.
      const response = await realFetch(url, { ...init, signal: undefined });
      const changeId = new Headers(init.headers).get(CHANGE_ID_HEADER);
      if (changeId && response.ok) onMade(changeId);
      if (quality === 'slow') await new Promise((resolve) => setTimeout(resolve, 60));
      if (quality === 'loses answers' && !url.endsWith(`${API_PATH}/health`))
        throw new TypeError('No answer.');
      return response;
    });

    const storage = {
      getAllKeys: async () => [...disk.keys()],
      getItem: async (key) => disk.get(key) ?? null,
      multiGet: async (keys) => keys.map((key) => [key, disk.get(key)]),
      removeItem: whileRunning((key) => void disk.delete(key)),
      setItem: whileRunning((key, text) => {
        disk.set(key, text);
        if (key.includes('/outbox/')) device.changeIds.add(JSON.parse(text).call.changeId);
      }),
    };
    mockPhone({ url: `${serverUrl}/run-${run}`, token: member.token, storage });
    const { onlineManager, QueryClientProvider } = await import('@tanstack/react-query');
    const { openCache, queryClient } = await import('../platform/data/query-client');
    const { useSession } = await import('../platform/session/session');
    const app = { ...(await import('../platform/data/queries')), ...(await import('../platform/outbox')) };
    await openCache(member.id);
    useSession.setState({ status: 'signedIn', userId: member.id });

    function Screens() {
      Object.assign(device, { shown: useScreens(app), unsent: app.useOutbox() });
      return null;
    }
    const root = createRoot();
    device.shown = undefined;
    root.render(createElement(QueryClientProvider, { client: queryClient }, createElement(Screens)));
    await vi.waitUntil(() => device.shown, { interval: 1, timeout: 10_000 });

    Object.assign(device, {
      app,
      setLink(next: Link) {
        link = next;
        // Through offline, as a real change of signal goes, which also ends the outbox's pauses.
        onlineManager.setOnline(false);
        onlineManager.setOnline(next !== 'cut');
      },
      kill() {
        isRunning = false;
        root.unmount();
        useSession.setState({ userId: undefined });
        onlineManager.setOnline(false);
      },
    });
    device.setLink(link);
  }

  const device = { launch, disk, changeIds: new Set<string>() };
  return device;
}
