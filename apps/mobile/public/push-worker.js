// The part of the service worker that shows pushes and opens them.

/** With the id as its tag, a push that is sent again replaces itself, and sounds again only if it has news. */
async function show({ title, body, data }) {
  const [shown] = await self.registration.getNotifications({ tag: data.id });
  const renotify = shown !== undefined && shown.body !== body;
  await self.registration.showNotification(title, {
    body,
    data,
    tag: data.id,
    renotify,
    icon: '/icons/192.png',
  });
}

self.addEventListener('push', (event) => event.waitUntil(show(event.data.json())));

async function openInApp(link) {
  const [app] = await self.clients.matchAll({ type: 'window' });
  if (!app) return self.clients.openWindow(link);
  // The app navigates by itself, so that a half-written post is not lost to a reload.
  app.postMessage({ type: 'push-opened', link });
  return app.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openInApp(event.notification.data.link));
});
