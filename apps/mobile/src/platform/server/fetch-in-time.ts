/**
 * A read that gets no answer in time fails: at an airport fence, a phone often shows a network that carries nothing.
 * A write may be long and may have arrived, so it waits.
 */
export function fetchInTime(url: string, init: RequestInit = {}, timeout = 25_000) {
  if ((init.method ?? 'GET') !== 'GET') return fetch(url, init);
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeout);
  return fetch(url, { ...init, signal: controller.signal }).finally(() => clearTimeout(timer));
}
