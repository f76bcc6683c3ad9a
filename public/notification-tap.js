// Part of the service worker: a tap on a reminder brings the open page forward, at its task.
self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(
    self.clients.matchAll({ type: 'window' }).then((pages) => {
      const page = pages.find(({ url }) => !new URL(url).pathname.startsWith('/widget'));
      if (!page) return self.clients.openWindow('/');
      if (event.notification.data) page.postMessage(event.notification.data);
      return page.focus();
    }),
  );
});
