import assert from 'node:assert/strict';
import { test } from 'node:test';
import { grossOf } from '../../src/features/roundFiles/cards.js';
import { readRoundFile } from '../../src/features/roundFiles/reading/readRoundFile.js';
import { GOLFER, untidyHistories } from '../support/untidyHistories.js';

for (const { shape, rounds, bytes } of untidyHistories(7)) {
  test(`reads a long history: ${shape}`, async () => {
    const { rows } = await readRoundFile(bytes, { timeZone: 'Europe/London', players: [GOLFER] });
    const cards = rows.flatMap((row) => row.card ?? []);

    assert.deepEqual(
      cards.map((card) => [card.date, card.courseName, card.holeCount, grossOf(card)].join(' ')),
      rounds.map(({ date, course, holes, gross }) =>
        [date, shape.startsWith('no course') ? '' : course, holes, gross].join(' '),
      ),
    );
    assert.deepEqual(
      rows.filter(({ card, note }) => !card && note !== 'It has no scores.'),
      [],
    );
  });
}
