import type { Member } from './test.ts';

/** Opens a page and waits until it hears the member's broadcasts. */
export async function openListening({ id, page }: Member, path: string) {
  const joined = page
    .waitForEvent('websocket')
    .then((socket) => socket.waitForEvent('framereceived', ({ payload }) => payload.includes(`user:${id}`)));
  await page.goto(path);
  await joined;
}
