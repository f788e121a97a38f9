import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { makeFriends } from '../apps/server/src/testing/friends.ts';
import { plainImage } from '../apps/server/src/testing/media.ts';
import { uploadPost } from '../apps/server/src/testing/posts.ts';
import { expect, test, type Member } from './support/test.ts';

const FENCE = { latitude: 50.0385, longitude: 8.5925, accuracy: 12 };
const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).filter({ visible: true });
const fresh = () => ({ id: randomUUID() });

/** Only the API is cut off, as in an installed app, which has its code. */
const loseSignal = (page: Page) => page.route('**/functions/**', (route) => route.abort());
const regainSignal = (page: Page) => page.unrouteAll();

async function openEntry({ api, page }: Member) {
  const params = fresh();
  await api('PUT /logbook/entries', {
    body: { entries: [{ ...params, registration: 'D-ABYT', day: '2026-10-09', airport: 'FRA' }] },
  });
  await page.goto('/profile?view=calendar');
  await button(page, /9\. Oktober, 1 Eintrag/).click();
  await page.getByRole('link', { name: /D-ABYT/ }).click();
  return () => api('GET /logbook/entries/:id', { params });
}

async function addFlightNumber(page: Page) {
  await page.getByRole('link', { name: /D-ABYT/ }).click();
  await page.getByLabel('Flugnummer').fill('LH400');
  await button(page, 'Speichern').click();
}

test('a flight number that is added offline leaves the note', async ({ member }) => {
  const anna = await member();
  const { page } = anna;
  const entry = await openEntry(anna);
  await page.getByLabel('Notiz', { exact: true }).fill('Gegenlicht');
  await button(page, 'Speichern').click();
  await expect(page.getByRole('link', { name: /D-ABYT.*Gegenlicht/ })).toBeVisible();

  await loseSignal(page);
  await addFlightNumber(page);
  await regainSignal(page);
  await expect.poll(entry).toMatchObject({ flightNo: 'LH400', note: 'Gegenlicht' });
});

test('a location that is added offline outlasts the next edit', async ({ member }) => {
  const anna = await member();
  const { page } = anna;
  const entry = await openEntry(anna);
  await expect(page.getByLabel('Flugnummer')).toBeVisible();
  await page.goBack();

  await loseSignal(page);
  await button(page, 'Ort hinzufügen').click();
  await button(page, 'Ort übernehmen').click();
  await addFlightNumber(page);
  await regainSignal(page);
  await expect.poll(entry).toMatchObject({ flightNo: 'LH400', location: { lat: expect.closeTo(50, 0) } });
});

test('an entry that is deleted offline leaves the calendar', async ({ member }) => {
  const anna = await member();
  const { page } = anna;
  await openEntry(anna);
  await expect(page.getByLabel('Flugnummer')).toBeVisible();
  await loseSignal(page);
  await button(page, 'Löschen').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Löschen' }).click();
  await expect(button(page, 'Oktober 2026')).toBeVisible();
  await expect(button(page, /9\. Oktober, 1 Eintrag/)).toBeHidden();
  await expect(page.getByRole('link', { name: /D-ABYT/ })).toBeHidden();
});

test('an aircraft that is logged offline is new on none of its flights', async ({ member, server }) => {
  const { page } = await member();
  const flight = { airport: 'FRA', registration: 'D-ABYN', registrationKey: 'DABYN', source: 'file' };
  await server.db
    .insertInto('sightings')
    .values([
      { ...fresh(), ...flight, direction: 'arr', scheduledAt: '2026-10-10T12:05:00Z' },
      { ...fresh(), ...flight, direction: 'dep', scheduledAt: '2026-10-10T15:05:00Z' },
    ])
    .execute();
  await page.goto('/board/FRA');
  await expect(page.getByText('Neu', { exact: true })).toHaveCount(2);
  await loseSignal(page);
  await button(page, 'D-ABYN gesehen').first().click();
  await expect(page.getByText('Neu', { exact: true })).toHaveCount(0);
});

test('a switch leaves the settings that another device has changed', async ({ member }) => {
  const { page, api } = await member();
  await page.goto('/settings/notifications');
  const chat = page.getByRole('switch', { name: 'Chat' });
  await expect(chat).toBeChecked();
  const settings = await api('GET /notifications/settings');
  await api('PUT /notifications/settings', { body: { ...settings, nightEnd: '05:15', muted: ['forum'] } });
  await chat.click();
  await expect
    .poll(() => api('GET /notifications/settings'))
    .toMatchObject({ nightEnd: '05:15', muted: ['forum', 'chat'] });
});

async function openPost({ member, server }) {
  const [anna, ben] = [await member(), await member()];
  const params = { id: await uploadPost(ben) };
  await server.jobsDone();
  await anna.page.goto('/');
  await expect(button(anna.page, 'Gefällt mir: 0')).toBeVisible();
  return { anna, ben, params, page: anna.page };
}

test('a feed card shows the likes that its page has shown', async ({ member, server }) => {
  const { ben, params, page } = await openPost({ member, server });
  await ben.api('PUT /posts/:id/like', { params });
  await page.getByRole('link', { name: 'Kommentare: 0' }).click();
  await expect(button(page, 'Gefällt mir: 1')).toBeVisible();
  await button(page, 'Zurück').click();
  await expect(page.getByTestId('feed').getByRole('button', { name: 'Gefällt mir: 1' })).toBeVisible();
});

test('an edit does not bring back a comment that was deleted meanwhile', async ({ member, server }) => {
  const { anna, ben, params, page } = await openPost({ member, server });
  const comment = fresh();
  await anna.api('PUT /comments/:id', { params: comment, body: { postId: params.id, body: 'Unscharf' } });
  await page.getByRole('link', { name: 'Kommentare: 0' }).click();
  await button(page, /^Mehr zum Kommentar/).click();
  await button(page, 'Bearbeiten').click();
  await page.getByLabel('Kommentar bearbeiten').fill('Sehr unscharf');
  await ben.api('DELETE /comments/:id', { params: comment });
  const answered = page.waitForResponse(`**/comments/${comment.id}`);
  await button(page, 'Senden').click();
  await answered;
  expect((await ben.api('GET /posts/:id/comments', { params })).items).toEqual([]);
  await expect(page.getByTestId('comment')).toHaveText([/Nicht gesendet.*Sehr unscharf/]);
});

test('a vote does not land on an option that has been reworded', async ({ member }) => {
  const [anna, ben] = [await member(), await member()];
  const params = fresh();
  const poll = { question: 'Wohin?', options: ['Zürich', 'Wien'], closesAt: '2026-10-12T10:00:00Z' };
  await anna.api('PUT /polls/:id', { params, body: poll });
  await ben.page.goto('/polls');
  const zurich = ben.page.getByRole('radio', { name: /Zürich/ });
  await expect(zurich).toBeVisible();
  await anna.api('PUT /polls/:id', { params, body: { ...poll, options: ['Hahn', 'Wien'] } });
  await zurich.click();
  await expect(ben.page.getByRole('radio', { name: /Hahn/ })).toBeVisible();
  expect(await anna.api('GET /polls/:id', { params })).toMatchObject({ counts: [0, 0] });
  await expect(ben.page.getByText('Die Umfrage wurde inzwischen geändert.')).toBeVisible();
});

const EVENT = {
  title: 'Frühschicht',
  location: 'Am Zaun',
  startsAt: '2026-10-11T08:00:00Z',
  endsAt: '2026-10-11T10:00:00Z',
};

test('an event no longer shows "Going" once its chat is left', async ({ member }) => {
  const [anna, { page }] = [await member(), await member()];
  const params = fresh();
  await anna.api('PUT /events/:id', { params, body: EVENT });
  await page.goto(`/event/${params.id}`);
  const going = page.getByRole('tab', { name: 'Dabei', exact: true });
  await going.click();
  await page.getByRole('link', { name: 'Planungs-Chat' }).click();
  await expect(page.getByText('2 Mitglieder')).toBeVisible();
  await button(page, 'Mehr').click();
  await button(page, 'Chat verlassen').click();
  await page
    .getByRole('dialog', { name: 'Chat verlassen?' })
    .getByRole('button', { name: 'Chat verlassen' })
    .click();
  await expect(button(page, 'In den Kalender')).toBeVisible();
  await expect(going).toHaveAttribute('aria-selected', 'false');
});

test('a form sends only what was changed in it', async ({ member }) => {
  const { page, api } = await member();
  const params = fresh();
  await api('PUT /events/:id', { params, body: EVENT });
  await page.goto(`/event/edit?id=${params.id}`);
  await page.getByLabel('Titel').fill('Spätschicht');
  await api('PUT /events/:id', {
    params,
    body: { ...EVENT, location: 'Brücke', endsAt: '2026-10-11T12:00:00Z' },
  });
  await button(page, 'Speichern').click();
  await expect
    .poll(() => api('GET /events/:id', { params }))
    .toMatchObject({ title: 'Spätschicht', location: 'Brücke', endsAt: '2026-10-11T12:00:00.000Z' });
});

test('of two check-ins made offline, the later one stands', async ({ member }) => {
  const { page, api } = await member({ homeAirport: 'FRA' });
  const position = (lat: number) => ({ lat, lng: 8.5925, accuracy: 5 });
  await api('PUT /spots/:id', { params: fresh(), body: { name: 'Nord', position: position(50.045) } });
  await api('PUT /spots/:id', { params: fresh(), body: { name: 'Süd', position: position(50.03) } });
  const open = async (name: string) => {
    await page
      .getByTestId('map')
      .getByRole('button', { name: new RegExp(`^${name}`) })
      .dispatchEvent('click');
    await expect(page.getByRole('link', { name: new RegExp(`^${name}`) })).toBeVisible();
  };
  await page.goto('/map');
  for (const name of ['Süd', 'Nord']) {
    await open(name);
    await expect(button(page, 'Einchecken')).toBeVisible();
  }

  await loseSignal(page);
  await button(page, 'Einchecken').click();
  await open('Süd');
  await button(page, 'Einchecken').click();
  await open('Nord');
  await expect(button(page, 'Einchecken')).toBeVisible();
  await regainSignal(page);
  await expect
    .poll(async () =>
      (await api('GET /spots', { query: { airport: 'FRA' } })).filter(({ present }) => present),
    )
    .toMatchObject([{ name: 'Süd' }]);
});

test('a share shows, and can be stopped, after a restart without a signal', async ({ member }) => {
  const { page, api } = await member({ homeAirport: 'FRA' }, { geolocation: FENCE });
  await page.goto('/map?layer=friends');
  await button(page, 'Standort teilen').click();
  await page.getByText('2 Std.').click();
  await expect(button(page, 'Beenden')).toBeVisible();
  await page.waitForTimeout(1000); // The device saves its answers after half a second.

  await loseSignal(page);
  await page.reload();
  await button(page, 'Beenden').click();
  await regainSignal(page);
  await expect.poll(() => api('GET /locations')).toMatchObject({ sharingUntil: null });
});

test('a spot that is filled in without a signal waits with its fix and its photo', async ({ member }) => {
  const { page, api } = await member({ homeAirport: 'FRA' }, { geolocation: FENCE });
  await page.goto('/spot/new');
  await page.getByLabel('Name').fill('Zaunecke');
  await loseSignal(page);
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Foto wählen').click();
  await (
    await chooser
  ).setFiles({ name: 'zaun.jpg', mimeType: 'image/jpeg', buffer: await plainImage().jpeg().toBuffer() });
  await expect(page.getByText('Wartet auf Netz')).toBeVisible();
  await button(page, 'Spot anlegen').click();
  await expect(page.getByRole('heading', { name: 'Zaunecke' })).toBeVisible();

  await page.context().setGeolocation({ ...FENCE, latitude: FENCE.latitude + 0.0126 });
  await regainSignal(page);
  const params = { id: page.url().split('/').at(-1)! };
  await expect
    .poll(() => api('GET /spots/:id', { params }).catch(() => null))
    .toMatchObject({ name: 'Zaunecke', lat: FENCE.latitude, photo: { kind: 'image' } });
});

for (const isListed of [true, false]) {
  test(`a message waits in a chat that was never opened (${isListed ? 'listed' : 'new'})`, async ({
    member,
  }) => {
    const [anna, ben] = [await member(), await member({ displayName: 'Ben' })];
    const { page } = anna;
    await makeFriends(anna, ben);
    if (isListed) {
      const { id } = await ben.api('PUT /members/:id/conversation', { params: { id: anna.id } });
      await ben.api('PUT /messages/:id', {
        params: fresh(),
        body: { conversationId: id, body: 'Wo bist du?' },
      });
    }
    await page.goto(isListed ? '/chat' : `/member/${ben.id}`);
    const way = isListed ? page.getByRole('link', { name: /Ben/ }) : button(page, 'Nachricht');
    await expect(way).toBeVisible();

    await loseSignal(page);
    await way.click();
    await page.getByRole('textbox', { name: 'Nachricht' }).fill('Am Zaun');
    await button(page, 'Senden').click();
    await expect(page.getByText('Wartet auf Netz')).toBeVisible();
    await regainSignal(page);
    await expect(page.getByTestId('message').filter({ hasText: 'Am Zaun' })).toHaveCount(1);
    expect((await ben.api('GET /conversations')).items).toMatchObject([{ latest: { body: 'Am Zaun' } }]);
  });
}
