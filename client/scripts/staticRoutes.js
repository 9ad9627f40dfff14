// Part of the service worker. These files have a hash in their names, so a browser that has static
// routes reads them from the precache without a round trip to the worker, or else from the network.
self.addEventListener('install', (event) => {
  event.addRoutes?.([
    { condition: { urlPattern: '/_expo/static/*' }, source: 'cache' },
    { condition: { urlPattern: '/assets/*' }, source: 'cache' },
  ]);
});
