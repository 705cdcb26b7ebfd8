import { gamesFor, playsFor } from '@golf-community/rules/games/offers';
import { readAmount } from '../../../src/helpers/Games/stakes.helper';
import { standingSummary } from '../../../src/helpers/Games/standing.helper';
import { playingIds, sideGameAmong, sideGameOffers } from '../../../src/helpers/Games/terms.helper';
import { planRound } from '../../../src/helpers/Rounds/roundPlan.helper';
import { draftPlayer, draftRepeating, freshDraft, reviseDraft } from '../../../src/reducers/roundDraft.reducer';

const holes = Array.from({ length: 18 }, (_, at) => ({ number: at + 1, par: 4, strokeIndex: at + 1 }));
const tee = { id: 'white', name: 'White', courseRating: 72, slope: 113, holes };
const course = { id: 'heath', name: 'Sample Heath', teeSets: [tee] };
const user = { id: 'ana', displayName: 'Ana', handicapIndex: 4 };
const GUESTS = ['Ben', 'Cho', 'Dev', 'Eve', 'Fay', 'Gus', 'Hal'];

const planOf = (draft) => planRound({ draft, course, tee, user, friends: [] });
const guest = (name, card = 1) => draftPlayer({ name, guestName: name, declaredIndex: 12, card });
const adding = (draft, ...players) => reviseDraft(draft, { type: 'addPlayers', players });
const draftFor = (count) =>
  adding(freshDraft(user, course), ...GUESTS.slice(0, count - 1).map((name, at) => guest(name, at < 3 ? 1 : 2)));

function withSideGame(draft, game, count) {
  const { round } = planOf(draft);
  const terms = sideGameAmong({ id: game, game, stake: 100 }, playingIds(round).slice(0, count), round);
  return reviseDraft(draft, { type: 'agreeSideGame', terms, currency: 'GBP' });
}

const sidesByName = ({ card }) =>
  card.games.map(({ sides }) =>
    sides.map((side) => side.map((id) => card.players.find((player) => player.id === id).name).join('+')).join(' '),
  );

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'every game and play offered to %s can start, with every side game offered',
  (count) => {
    for (const { game } of gamesFor(count)) {
      for (const { play } of playsFor(game, count)) {
        const main = reviseDraft(draftFor(count), { type: 'chooseGame', game, play });
        const { round } = planOf(main);
        const offers = sideGameOffers(playingIds(round), round);
        expect(sideGameOffers([], round)).toEqual([]);
        const { card, problem } = planOf(offers.reduce((draft, offer) => withSideGame(draft, offer.game), main));
        expect(problem).toBeNull();
        expect(card).toMatchObject({ game, play });
        const lines = card.games.map((result) => JSON.stringify(standingSummary(card, { result }) ?? ''));
        expect(lines.join()).not.toMatch(/undefined|NaN|null/);
      }
    }
  },
);

test('the mode follows the game, there and back', () => {
  let draft = draftFor(2);
  const modes = ['match', 'skins', 'stableford'].map((game) => {
    draft = reviseDraft(draft, { type: 'chooseGame', game });
    return planOf(draft).request.mode;
  });
  expect(modes).toEqual(['fourball', 'group', 'individual']);
});

test('a side game for everyone takes in a new player and a private match does not, also when played again', () => {
  const draft = withSideGame(withSideGame(draftFor(3), 'skins'), 'match', 2);
  for (const each of [draft, draftRepeating(planOf(draft).card)]) {
    const plan = planOf(adding(each, guest('Dev')));
    expect(sidesByName(plan).slice(1)).toEqual(['Ana Ben Cho Dev', 'Ana Ben']);
    expect(plan.card).toMatchObject({ currency: 'GBP', sideGames: [{ stake: 100 }, { stake: 100 }] });
  }
});

test.each([
  ['5', 'GBP', 5],
  [' 2,5 ', 'EUR', 2.5],
  ['.29', 'USD', 0.29],
  ['500', 'JPY', 500],
  ['3', null, 3],
  ['', 'GBP', null],
  ['0', 'GBP', null],
])('a stake typed as “%s” in %s is %s', (typed, currency, amount) => {
  expect(readAmount(typed, currency)).toEqual({ amount });
});

test.each([
  ['1,000', 'GBP'],
  ['1,000', 'JPY'],
  ['1.5', null],
  ['-5', 'GBP'],
  ['1e3', 'GBP'],
  ['9999999999', 'GBP'],
])('a stake typed as “%s” in %s is refused', (typed, currency) => {
  expect(readAmount(typed, currency)).toEqual({ error: expect.any(String) });
});
