// The part of the service worker that shows pushes and opens them.

self.addEventListener('push', (event) => {
  const { title, body, data } = event.data.json();
  // With the id as its tag, a push that is sent again replaces itself without a second sound.
  event.waitUntil(
    self.registration.showNotification(title, { body, data, tag: data.id, icon: '/icons/192.png' }),
  );
});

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
