// Keeps the web build's own files, so that the app opens with no signal. It leaves the API and media alone.
import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

// The page is kept with its security headers, so it is fetched again when the server's settings change them.
self.importScripts('page-policy.js');

const { files, pageHash } = self.RELEASE;
const page = { url: 'index.html', integrity: pageHash, revision: pageHash + self.PAGE_POLICY };

precacheAndRoute([page, ...files.map((url) => ({ url, revision: null }))]);
registerRoute(new NavigationRoute(createHandlerBoundToURL(page.url)));

// An open page already holds its code and is never reloaded, so a new release shows at the next start.
self.skipWaiting();
clientsClaim();
