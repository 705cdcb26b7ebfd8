import { createStore } from './store.helper';

/** The question that the web build's dialog is showing, or null. */
export const questionStore = createStore(null);
