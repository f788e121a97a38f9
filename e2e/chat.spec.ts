import { randomUUID } from 'node:crypto';
import { makeFriends } from '../apps/server/src/testing/friends.ts';
import { plainImage } from '../apps/server/src/testing/media.ts';
import { button } from './support/locators.ts';
import { expect, test } from './support/test.ts';

async function write({ page }, words) {
  await page.getByRole('textbox', { name: 'Nachricht' }).fill(words);
  await page.getByRole('button', { name: 'Senden', exact: true }).click();
}
const bubble = ({ page }, words) => page.getByTestId('message').filter({ hasText: words });

async function friendsInChat(member, options?) {
  const [anna, ben] = await Promise.all([
    member({ displayName: 'Anna' }, options),
    member({ displayName: 'Ben' }),
  ]);
  await makeFriends(anna, ben);
  const { id } = await ben.api('PUT /members/:id/conversation', { params: { id: anna.id } });
  const send = (body) =>
    ben.api('PUT /messages/:id', { params: { id: randomUUID() }, body: { conversationId: id, body } });
  await send('Erste');
  for (const { page } of [anna, ben]) await page.goto(`/chat/${id}`);
  for (const each of [anna, ben]) await expect(bubble(each, 'Erste')).toBeVisible();
  return { anna, ben, send };
}

test("a stranger's request is accepted, the refused message is retried once, and typing shows", async ({
  member,
}) => {
  const [anna, ben] = await Promise.all([member({ displayName: 'Anna' }), member({ displayName: 'Ben' })]);
  await ben.page.goto('/chat');
  await anna.page.goto(`/member/${ben.id}`);
  await anna.page.getByRole('button', { name: 'Nachricht' }).click();
  await write(anna, 'Hallo Ben');
  await write(anna, 'Bist du da?');
  await expect(anna.page.getByText('Nicht gesendet').first()).toBeVisible();

  await ben.page.getByRole('link', { name: /Anna.*Anfrage.*1 ungelesen/ }).click();
  await ben.page.getByRole('button', { name: 'Annehmen' }).click();
  await ben.page.getByRole('textbox', { name: 'Nachricht' }).fill('J');
  await expect(anna.page.getByText('schreibt …', { exact: true })).toBeVisible();
  await anna.page.getByRole('button', { name: 'Erneut versuchen' }).click();
  await expect(bubble(ben, 'Bist du da?')).toHaveCount(1);

  await bubble(anna, 'Hallo Ben').getByRole('button').click();
  await anna.page.getByText('Löschen').click();
  await anna.page.getByRole('button', { name: 'Löschen' }).click();
  await expect(bubble(ben, 'Hallo Ben')).toBeHidden();
});

test('nothing is missed or reordered across a lost connection', async ({ member }) => {
  const { anna, ben, send } = await friendsInChat(member);
  await anna.page.context().setOffline(true);
  await write(anna, 'Vierte');
  await expect(anna.page.getByText('Wartet auf Netz')).toBeVisible();
  await send('Zweite');
  await send('Dritte');
  await anna.page.context().setOffline(false);
  for (const { page } of [anna, ben])
    await expect(page.getByTestId('message')).toHaveText([/Erste/, /Zweite/, /Dritte/, /Vierte/]);
});

test('while the server is down a message is "not sent", and can be retried or discarded', async ({
  member,
  browserErrors,
}) => {
  const { anna, ben } = await friendsInChat(member);
  const unsent = anna.page.getByRole('log').getByText('Nicht gesendet');

  await anna.page.route('**/messages/*', (route) => route.fulfill({ status: 503 }));
  await write(anna, 'Zweite');
  await expect(unsent).toBeVisible();
  await button(anna.page, 'Verwerfen').click();
  await expect(anna.page.getByText('Zweite')).toBeHidden();

  await anna.page.route('**/functions/**', (route) => route.abort());
  await write(anna, 'Dritte');
  await expect(unsent).toBeVisible();
  await button(anna.page, 'Erneut versuchen').click();
  await expect(anna.page.getByRole('alert')).toContainText('Keine Verbindung');
  await anna.page.unrouteAll();
  await expect(ben.page.getByTestId('message')).toHaveText([/Erste/, /Dritte/]);
  expect(browserErrors.splice(0).filter((error) => !error.includes('503'))).toEqual([]);
});

test('a link without a break stays inside the screen', async ({ member }) => {
  const { anna, send } = await friendsInChat(member);
  await send(`https://spotter.example/${'x'.repeat(120)}`);
  await expect(anna.page.getByRole('link', { name: /xxx$/ })).toBeInViewport({ ratio: 1 });
});

test('the chat with a purged member can be read, and takes no more messages', async ({ member, server }) => {
  const { anna, ben } = await friendsInChat(member);
  await write(anna, 'Zweite');
  await expect(bubble(ben, 'Zweite')).toBeVisible();
  await ben.page.close();
  await ben.api('PUT /me/deletion');
  await server.moveClock({ hours: 15 * 24 });
  await server.runScheduled('data-rights.purge');
  await anna.page.reload();
  await expect(anna.page.getByText('Dieses Konto gibt es nicht mehr.')).toBeVisible();
  await expect(anna.page.getByTestId('message')).toHaveText([/Zweite/]);
  await expect(anna.page.getByRole('textbox')).toBeHidden();
});

test('a block closes the chat for both', async ({ member }) => {
  const { anna, ben } = await friendsInChat(member);
  const chat = anna.page.url();
  await button(anna.page, 'Mehr').click();
  await button(anna.page, 'Blockieren').click();
  await button(anna.page, 'Blockieren').last().click();
  await expect(anna.page.getByText('Noch keine Unterhaltung.')).toBeVisible();

  await ben.page.goto(chat);
  await expect(ben.page.getByText('Das gibt es nicht')).toBeVisible();
  await expect(ben.page.getByRole('textbox', { name: 'Nachricht' })).toBeHidden();
});

test('a long history opens at its end, pages back to its start, and holds still for a reader', async ({
  member,
}) => {
  const { anna, send } = await friendsInChat(member);
  await anna.page.goto('/chat');
  for (let number = 1; number <= 110; number++) await send(`Nummer ${number}.`);
  await anna.page.getByRole('link', { name: /Ben/ }).click();
  await expect(bubble(anna, 'Nummer 110.')).toBeInViewport();

  await expect(async () => {
    await anna.page.getByTestId('message').first().scrollIntoViewIfNeeded();
    await expect(bubble(anna, 'Erste')).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await expect(anna.page.getByTestId('message')).toHaveCount(111);
  await bubble(anna, 'Nummer 50.').scrollIntoViewIfNeeded();
  const place = await bubble(anna, 'Nummer 50.').boundingBox();
  await send('Siehe https://spotter.example/25l.');
  await expect(anna.page.getByRole('link', { name: /25l$/ })).toHaveAttribute(
    'href',
    'https://spotter.example/25l',
  );
  expect(await bubble(anna, 'Nummer 50.').boundingBox()).toEqual(place);

  await write(anna, 'Danke');
  await expect(bubble(anna, 'Danke')).toBeInViewport();
});

test('a message that arrives in a hidden tab stays unread until it is seen', async ({ member }) => {
  const { anna, send } = await friendsInChat(member);
  const unread = async () => (await anna.api('GET /conversations/unread')).count;
  const setVisibility = (value) =>
    anna.page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    }, value);
  await setVisibility('hidden');
  for (const words of ['Zweite', 'Dritte']) {
    await send(words);
    await expect(bubble(anna, words)).toBeVisible();
  }
  expect((await anna.api('GET /conversations')).items).toMatchObject([{ unread: 2 }]);
  await setVisibility('visible');
  await expect.poll(unread).toBe(0);
});

test('a photo and a held voice message arrive, and the voice plays', async ({ member }) => {
  const { anna, ben } = await friendsInChat(member, { permissions: ['microphone'] });
  const chooser = anna.page.waitForEvent('filechooser');
  await anna.page.getByRole('button', { name: /anhängen/ }).click();
  await (
    await chooser
  ).setFiles({ name: 'a.jpg', mimeType: 'image/jpeg', buffer: await plainImage().jpeg().toBuffer() });
  await expect(ben.page.getByRole('button', { name: 'Foto', exact: true })).toBeVisible();

  await anna.page.getByRole('button', { name: 'Halten für Sprachnachricht' }).hover();
  await anna.page.mouse.down();
  await expect(anna.page.getByText(/^0:(0[3-9]|[1-5]\d)$/)).toBeVisible();
  await anna.page.mouse.up();
  const sound = ben.page.waitForResponse(/audio\.m4a/);
  await ben.page.getByRole('button', { name: 'Abspielen' }).click();
  expect((await sound).ok()).toBe(true);
  await expect(ben.page.getByRole('button', { name: 'Pause' })).toBeVisible();
});

test('a group plans an event, which lands in the chat and has a chat of its own', async ({ member }) => {
  const [anna, ben] = await Promise.all([member(), member({ displayName: 'Ben' })]);
  await makeFriends(anna, ben);
  await anna.page.goto('/chat');
  await anna.page.getByRole('button', { name: 'Neuer Chat' }).first().click();
  await anna.page.getByText('Neue Gruppe').click();
  await anna.page.getByLabel('Name der Gruppe').fill('Zaunteam');
  await anna.page.getByRole('checkbox', { name: /Ben/ }).click();
  await anna.page.getByRole('button', { name: 'Gruppe anlegen' }).click();
  await anna.page.getByRole('button', { name: 'Mehr' }).click();
  await anna.page.getByText('Event planen').click();
  await expect(anna.page.getByText('Alle Mitglieder sehen das Event')).toBeVisible();
  await anna.page.getByLabel('Titel').fill('Frühschicht');
  await anna.page.getByLabel('Treffpunkt').fill('Tor 3');
  await anna.page.getByRole('button', { name: 'Event planen' }).click();

  await ben.page.goto('/chat');
  await ben.page.getByRole('link', { name: /Zaunteam/ }).click();
  await ben.page.getByRole('link', { name: /Frühschicht.*Event/ }).click();
  await ben.page.getByText('Dabei', { exact: true }).click();
  await ben.page.getByRole('link', { name: 'Planungs-Chat' }).click();
  await expect(ben.page.getByRole('heading', { name: 'Frühschicht' })).toBeVisible();
  await write(ben, 'Ich fahre');
  await anna.page.getByRole('link', { name: 'Planungs-Chat' }).click();
  await expect(bubble(anna, 'Ich fahre')).toBeVisible();
});

test.describe('with a GIPHY key', () => {
  test.use({ community: { settings: { GIPHY_KEY: 'key' } } });

  test('a GIF is found and sent, and an event is shared from its page', async ({ member }) => {
    const { anna, ben } = await friendsInChat(member);
    const image = { url: 'https://media.giphy.com/takeoff.png', width: '60', height: '40' };
    const gif = { id: 'abc123', title: 'Abheben', images: { fixed_width: image } };
    const body = await plainImage().png().toBuffer();
    const headers = { 'access-control-allow-origin': '*' };
    for (const { page } of [anna, ben]) {
      await page.route(/media\.giphy\.com/, (route) => route.fulfill({ body, contentType: 'image/png' }));
      await page.route(/api\.giphy\.com/, (route) =>
        route.fulfill({ headers, json: { data: route.request().url().includes(gif.id) ? gif : [gif] } }),
      );
    }
    await anna.page.getByRole('button', { name: /anhängen/ }).click();
    await anna.page.getByText('GIF suchen').click();
    await anna.page.getByRole('button', { name: 'Abheben' }).click();
    await expect(ben.page.getByRole('img', { name: 'Abheben' })).toBeVisible();

    const params = { id: randomUUID() };
    const times = { startsAt: '2026-11-01T10:00:00Z', endsAt: '2026-11-01T12:00:00Z' };
    await anna.api('PUT /events/:id', {
      params,
      body: { title: 'Herbstrunde', location: 'Tor 3', ...times },
    });
    await anna.page.goto(`/event/${params.id}`);
    await anna.page.getByRole('button', { name: 'Mehr' }).click();
    await anna.page.getByText('Teilen').click();
    await anna.page.getByRole('dialog').getByRole('button', { name: /Ben/ }).click();
    await expect(ben.page.getByRole('link', { name: /Herbstrunde.*Event/ })).toBeVisible();
  });
});
