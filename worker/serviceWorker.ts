// Keeps a whole build for use offline. It answers only for the build's files and the screens'
// addresses, so a call to the API never passes through a cache.
import { PrecacheController, type PrecacheEntry, PrecacheRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

import { STACKED_ADDRESSES, TAB_ADDRESSES } from '@src/navigation/routes';

declare const self: ServiceWorkerGlobalScope;
/** Written in by the build. */
declare const BUILT_FILES: PrecacheEntry[];

const HASHED_FOLDERS = /^\/(_expo|assets)\//;
const SCREENS = Object.values({ ...TAB_ADDRESSES, ...STACKED_ADDRESSES }).map(
    (address) => new RegExp(`^/${address.replace(/:\w+/g, '[\\w-]+')}/?(\\?|$)`),
);

const precache = new PrecacheController();
precache.addToCacheList(BUILT_FILES);
const answerWithPage = precache.createHandlerBoundToURL('/index.html');

const openTabs = () => self.clients.matchAll({ includeUncontrolled: true });

/** Earlier builds' files stay until a launch finds no tab that might still ask for them. */
const dropEarlierBuilds = async (launch: FetchEvent) => {
    const isAlone = (await openTabs()).every(({ id }) => id === launch.resultingClientId);
    // A later build that is arriving shares the cache.
    if (isAlone && !self.registration.installing) await precache.activate(launch);
};

// Taking over reloads nothing: an open tab goes on with its own code, and the next launch has this.
self.addEventListener('install', (event) => {
    event.waitUntil(precache.install(event).then(() => self.skipWaiting()));
});
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

registerRoute(
    new NavigationRoute(
        (options) => {
            const { event } = options;
            if (event instanceof FetchEvent) event.waitUntil(dropEarlierBuilds(event));
            return answerWithPage(options);
        },
        { allowlist: SCREENS },
    ),
);
registerRoute(
    ({ sameOrigin, url }) => sameOrigin && HASHED_FOLDERS.test(url.pathname),
    async ({ request }) => (await caches.match(request, { ignoreVary: true })) ?? fetch(request),
);
registerRoute(new PrecacheRoute(precache));

self.addEventListener('notificationclick', (event) => {
    event.notification.close();
    event.waitUntil(
        openTabs().then(([tab]) =>
            tab instanceof WindowClient ? tab.focus() : self.clients.openWindow('/'),
        ),
    );
});
