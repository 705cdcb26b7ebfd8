import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { api } from './http.service';
import { watchNetwork } from './network.service';

const PROBE_EVERY_MS = 3000;

// The HTTP client marks the app online as soon as anything answers.
const probe = () => api.get('/health').catch(() => {});

/** Keeps React Query told whether the API can be reached and the app is in front. Returns how to stop. */
export function watchConnection() {
  const probeIfOffline = () => !onlineManager.isOnline() && focusManager.isFocused() && probe();
  const timer = setInterval(probeIfOffline, PROBE_EVERY_MS);
  const stopWatchingNetwork = watchNetwork((connected) =>
    connected ? probeIfOffline() : onlineManager.setOnline(false),
  );
  const appState = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));

  return () => {
    clearInterval(timer);
    stopWatchingNetwork();
    appState.remove();
  };
}
