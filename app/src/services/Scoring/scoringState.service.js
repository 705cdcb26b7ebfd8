import AsyncStorage from '@react-native-async-storage/async-storage';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from '../../helpers/Common/store.helper';
import { openRecordStorage } from '../Common/recordStorage.service';

/**
 * Where scoring stands in one account's rounds, by round id: the hole and card in view, whether hole entry is open,
 * and `drafts`, the scores tapped and not yet saved. Each tap is stored, so that closing the app loses none.
 */
function createScoringState(recordStorage) {
  const notes = createStore(null);

  async function load() {
    const stored = await recordStorage.readAll();
    // Hole entry may be open here on a note that another tab has erased, and needs its place.
    const places = Object.values(notes.get() ?? {}).map((note) => ({ ...note, drafts: [], lastSave: null }));
    const byRound = Object.fromEntries([...places, ...stored].map((note) => [note.roundId, note]));
    notes.set(replaceEqualDeep(notes.get(), byRound));
  }
  recordStorage.watch(load);

  return {
    notes,
    loading: load(),
    write(roundId, changes) {
      const note = { roundId, drafts: [], ...notes.get()[roundId], ...changes };
      notes.set({ ...notes.get(), [roundId]: note });
      return recordStorage.put(roundId, note);
    },
    erase(roundIds) {
      notes.set(Object.fromEntries(Object.entries(notes.get()).filter(([id]) => !roundIds.includes(id))));
      return recordStorage.remove(roundIds);
    },
  };
}

// Phones already hold rows under this name.
const STORAGE_KIND = 'pencil';
const scoringStates = new Map();

export function scoringStateFor(userId) {
  if (!scoringStates.has(userId))
    scoringStates.set(userId, createScoringState(openRecordStorage(AsyncStorage, STORAGE_KIND, userId)));
  return scoringStates.get(userId);
}
