import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';

const FOLDER = new URL('../../../../shared/cases/golf-figures/', import.meta.url);

const figures = readdirSync(FOLDER)
  .filter((file) => file.endsWith('.json'))
  .flatMap((file) => JSON.parse(readFileSync(new URL(file, FOLDER), 'utf8')));

const gameFigures = JSON.parse(readFileSync(new URL('../game-figures.json', FOLDER), 'utf8')).cases;

const ofKindAmong = (all) => (kind) => {
  const ofKind = all.filter((figure) => figure.kind === kind);
  assert.ok(ofKind.length > 0, `There are no ${kind} figures`);
  return ofKind;
};

export const figuresOfKind = ofKindAmong(figures);
export const gameFiguresOfKind = ofKindAmong(gameFigures);

/** Compares the keys that the source gives. It prints `unrounded` cut short, so that is held to its last digit. */
export function assertAgrees(actual, { unrounded, ...exact }, id) {
  for (const [key, value] of Object.entries(exact)) assert.deepEqual(actual[key], value, `${id}: ${key}`);
  if (unrounded === undefined) return;
  const lastDigit = 10 ** -(String(unrounded).split('.')[1]?.length ?? 0);
  assert.ok(Math.abs(actual.unrounded - unrounded) <= lastDigit, `${id}: ${actual.unrounded} is not ${unrounded}`);
}
