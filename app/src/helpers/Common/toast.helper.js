import { AccessibilityInfo } from 'react-native';
import { createStore } from './store.helper';

const READING_MS = 4000;
const DECIDING_MS = 10_000;

export const toastStore = createStore(null);
let expiry;

export function hideToast() {
  clearTimeout(expiry);
  toastStore.set(null);
}

/** `action` is `{ label, onPress }`. A toast outlives its screen, so it can be shown just before going back. */
export function showToast(message, action) {
  clearTimeout(expiry);
  toastStore.set({ message, action });
  AccessibilityInfo.announceForAccessibility(message);
  expiry = setTimeout(hideToast, action ? DECIDING_MS : READING_MS);
}

/** Offers `retry`, if given, unless the server has refused. Answers how to take the toast down. */
export function showFailure(error, retry) {
  showToast(error.message, retry && !error.isFinal ? { label: 'Retry', onPress: retry } : undefined);
  const shown = toastStore.get();
  return () => toastStore.get() === shown && hideToast();
}

/** For a repeated request that is answered with what an earlier version of it made. */
export const showFirstTryStands = () =>
  showToast('Your first try had gone through, so your later changes were not made.');

/** How many sheets are open. While any is, it draws the toast instead of the page beneath. */
export const openSheets = createStore(0);
