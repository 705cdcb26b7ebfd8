import { GAMES, PLAYS } from './games.js';
import { largestOf } from './sides.js';
import { MAX_STAKE } from './stakes.js';

const isWhole = (value, min, max) => Number.isInteger(value) && value >= min && value <= max;
const isFilledList = (value) => Array.isArray(value) && value.length > 0;

function isTable(value, { min, max }) {
  const scores = value?.constructor === Object ? Object.keys(value) : [];
  const best = Math.min(...scores);
  return scores.length > 1 && scores.every((_, i) => isWhole(best + i, -5, 5) && isWhole(value[best + i], min, max));
}

/** What each kind of option takes, as a test and in words. */
const KINDS = {
  switch: { takes: (value) => typeof value === 'boolean', words: () => 'true or false' },
  choice: {
    takes: (value, { choices }) => choices.some((choice) => choice.value === value),
    words: ({ choices }) => choices.map((choice) => choice.value).join(' or '),
  },
  number: {
    takes: (value, { min, max }) => isWhole(value, min, max),
    words: ({ min, max }) => `a whole number from ${min} to ${max}`,
  },
  stake: {
    takes: (value) => value === null || (Number.isFinite(value) && value >= 0 && value <= MAX_STAKE),
    words: () => 'an amount',
  },
  holes: {
    takes: (value) => value === null || (isFilledList(value) && value.every((number) => isWhole(number, 1, 18))),
    words: () => 'a list of hole numbers',
  },
  table: { takes: isTable, words: () => 'the points for each of a run of scores to par' },
};

/** A game that reads every ball leaves its play nothing to choose. */
function offered({ game, play, sides = [] }) {
  const ofPlay = GAMES[game].everyBall ? {} : PLAYS[play]?.options?.(largestOf(sides));
  return Object.entries({ ...ofPlay, ...GAMES[game].options });
}

/** A set-up's options, with the usual value of each that it leaves out. */
export const wholeOptions = (setup) => ({
  ...Object.fromEntries(offered(setup).map(([name, option]) => [name, option.usual])),
  ...setup.options,
});

/** The options that matter to a set-up as it stands, each with its `name` and `value`, to draw a form from. */
export function optionsOf(setup) {
  const options = wholeOptions(setup);
  return offered(setup).flatMap(([name, { when, ...option }]) =>
    !when || when({ ...setup, options }) ? { name, ...option, value: options[name] } : [],
  );
}

export function optionsProblem(setup) {
  const known = new Map(offered(setup));
  for (const [name, value] of Object.entries(setup.options)) {
    const option = known.get(name);
    if (!option) return `${GAMES[setup.game].name} has no option “${name}” when it is played this way.`;
    const { takes, words } = KINDS[option.kind];
    if (!takes(value, option)) return `“${option.label}” (${name}) must be ${words(option)}.`;
  }
  return null;
}

/** How a game's stake is won: its `label`, its `rule` in a sentence, and the `winnings` that follow from a result. */
export const stakeOf = (setup) => GAMES[setup.game].stakes(wholeOptions(setup));

const isAmount = ({ game }, name) => GAMES[game].options?.[name]?.kind === 'stake';

export const amountsIn = (setup) => [
  setup.stake,
  ...Object.entries(setup.options).flatMap(([name, value]) => (isAmount(setup, name) ? [value] : [])),
];

/** A set-up with no amounts in it. A Round is its main game's. */
export function withoutStake(setup) {
  const options = Object.entries(setup.options).map(([name, value]) => [name, isAmount(setup, name) ? null : value]);
  return { ...setup, stake: null, options: Object.fromEntries(options) };
}
