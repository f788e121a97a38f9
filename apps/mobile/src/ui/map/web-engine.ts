import type * as MapLibre from 'maplibre-gl';
import { preinit } from 'react-dom';

const FOLDER = '/vendor/maplibre';
const TILE_HOST = 'https://tiles.openfreemap.org/';
const KEPT_PROTOCOL = 'kept';
const KEPT_TILES = 600;

/** Asks the network first and keeps the answer, so that an offline map shows what was last seen. */
async function fetchAndKeep(url: string, signal: AbortSignal) {
  // Browsers offer no cache to a page that is served without HTTPS.
  const cache = await globalThis.caches?.open('map-tiles');
  try {
    const response = await fetch(url, { signal });
    if (!response.ok) throw new Error(`${url} answered ${response.status}.`);
    // A full disk only costs the offline copy.
    cache?.put(url, response.clone()).catch(() => undefined);
    return response;
  } catch (error) {
    const kept = await cache?.match(url);
    if (kept) return kept;
    throw error;
  }
}

async function dropOldTiles() {
  const cache = await globalThis.caches?.open('map-tiles');
  const oldestFirst = (await cache?.keys()) ?? [];
  await Promise.all(oldestFirst.slice(0, -KEPT_TILES).map((request) => cache?.delete(request)));
}

export const throughTileCache = (url: string) => ({
  url: url.startsWith(TILE_HOST) ? url.replace('https', KEPT_PROTOCOL) : url,
});

let engine: typeof MapLibre | undefined;

/** MapLibre is served as it was published, beside its worker, so that it stays out of the app's bundle. */
export async function loadMapLibre() {
  if (engine) return engine;
  preinit(`${FOLDER}/maplibre-gl.css`, { as: 'style' });
  const loaded: typeof MapLibre = await import(/* @metro-ignore */ `${FOLDER}/maplibre-gl.mjs`);
  loaded.addProtocol(KEPT_PROTOCOL, async ({ url, type }, { signal }) => {
    const response = await fetchAndKeep(url.replace(KEPT_PROTOCOL, 'https'), signal);
    return { data: type === 'json' ? await response.json() : await response.arrayBuffer() };
  });
  void dropOldTiles();
  return (engine = loaded);
}
