import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matchesSearch } from '../../src/courses/courseSearch.js';

const COURSE = "St. Brigid's Meadow Kilmoor, Ireland";

test('a course on the phone is found despite a typo, a long form or a common word too many', () => {
  const searches = ['', 'brig', 'saint brigids', 'brigdis', 'st brigids medow golf corse', 'royal kilmoor', 'stbrigid'];
  for (const search of searches) assert.ok(matchesSearch(COURSE, search), search);
});

test('it is not found by another name, or by common words alone', () => {
  for (const search of ['st andrews', 'royal park', 'golf club']) assert.ok(!matchesSearch(COURSE, search), search);
});
