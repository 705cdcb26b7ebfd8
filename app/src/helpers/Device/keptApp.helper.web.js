import { WEB_BASE_PATH } from '../../config';

/** Browsers withhold service workers over plain HTTP, as on a club's own network. */
export const canKeepApp = 'serviceWorker' in navigator;

export const isAppKept = () => Boolean(navigator.serviceWorker?.controller);

/** Has the browser keep the server's latest release for the next start. A try that the signal cuts short changes nothing. */
export function keepApp() {
  navigator.serviceWorker
    ?.register(`/${WEB_BASE_PATH}/service-worker.js`)
    .then((registration) => registration.update())
    .catch(() => {});
}
