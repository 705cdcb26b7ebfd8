import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from '../../helpers/Common/store.helper';
import { openShelf } from '../Common/recordStorage.service';

/**
 * What is pencilled in on one account's rounds, by round id: the hole and card in view, whether hole entry is open,
 * and `drafts`, the scores tapped and not yet saved. Each tap is stored, so that closing the app loses none.
 */
function createPencil(shelf) {
  const notes = createStore(null);
  const loading = shelf.readAll().then((all) => notes.set(Object.fromEntries(all.map((note) => [note.roundId, note]))));

  return {
    notes,
    loading,
    write(roundId, changes) {
      const note = { roundId, drafts: [], ...notes.get()[roundId], ...changes };
      notes.set({ ...notes.get(), [roundId]: note });
      return shelf.put(roundId, note);
    },
    erase(roundIds) {
      notes.set(Object.fromEntries(Object.entries(notes.get()).filter(([id]) => !roundIds.includes(id))));
      return shelf.remove(roundIds);
    },
  };
}

const pencils = new Map();

export function pencilFor(userId) {
  if (!pencils.has(userId)) pencils.set(userId, createPencil(openShelf(AsyncStorage, 'pencil', userId)));
  return pencils.get(userId);
}
