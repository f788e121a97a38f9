import { openListening } from './support/broadcasts.ts';
import { expect, test } from './support/test.ts';

test('the inbox follows live, and what was shown counts as read', async ({ member }) => {
  const [lena, jonas] = [await member(), await member({ displayName: 'Jonas' })];
  await openListening(lena, '/inbox');
  await expect(lena.page.getByText('Noch keine Mitteilungen.')).toBeVisible();

  await jonas.api('PUT /friends/:id', { params: { id: lena.id } });
  await expect(lena.page.getByTestId('notification')).toContainText('Jonas');
  await expect.poll(() => lena.api('GET /notifications/unread')).toMatchObject({ count: 0 });
  await lena.page.getByTestId('notification').click();
  await expect(lena.page).toHaveURL('/friends');
});

test('categories and the night window are saved as they are changed', async ({ member }) => {
  const { page, api } = await member();
  await page.goto('/settings/notifications');
  await page.getByRole('switch', { name: 'Forum' }).click();
  await page.getByRole('switch', { name: 'Vorschau am Abend' }).click();
  await page.getByLabel('Bis', { exact: true }).fill('22:00');
  await expect(page.getByText('Beginn und Ende dürfen nicht gleich sein.')).toBeVisible();
  await page.getByLabel('Bis', { exact: true }).fill('06:30');
  await expect
    .poll(() => api('GET /notifications/settings'))
    .toEqual({ muted: ['forum'], nightMode: true, nightStart: '22:00', nightEnd: '06:30' });
});

test('the service worker shows a repeated push once, and a tap opens its page', async ({
  member,
  server,
}) => {
  const { page } = await member({}, { serviceWorkers: 'allow', permissions: ['notifications'] });
  await page.goto('/inbox');
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
  await expect(page.getByText('Noch keine Mitteilungen.')).toBeVisible();
  const [worker] = page.context().serviceWorkers();

  const devTools = await page.context().newCDPSession(page);
  const registered = new Promise((resolve) =>
    devTools.on(
      'ServiceWorker.workerRegistrationUpdated',
      ({ registrations: [one] }) => one && resolve(one.registrationId),
    ),
  );
  await devTools.send('ServiceWorker.enable');
  const registrationId = await registered;
  for (const body of ['first', 'again']) {
    const data = JSON.stringify({ title: 'D-ABYT', body, data: { id: '1', link: '/alerts' } });
    await devTools.send('ServiceWorker.deliverPushMessage', { origin: server.url, registrationId, data });
    await expect
      .poll(() =>
        worker.evaluate(async () => (await self.registration.getNotifications()).map((shown) => shown.body)),
      )
      .toEqual([body]);
  }

  await worker.evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    self.dispatchEvent(new NotificationEvent('notificationclick', { notification }));
  });
  await expect(page).toHaveURL('/alerts');
});
