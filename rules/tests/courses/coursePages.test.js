import assert from 'node:assert/strict';
import { test } from 'node:test';
import { scorecardLines, strokesFromTee, totalOf } from '../../src/courses/scorecard.js';
import { boxesOf, dealFigures, draftOfTee, holesForNewTee, teeOfDraft } from '../../src/courses/teeDraft.js';
import { projectionAround, metresBetween } from '../../src/geometry/projection.js';
import { distancesFrom, golferOn, greenDistances, layUpFrom, planHole } from '../../src/geometry/yardageBook.js';
import { ratedTeeSchema, teeSetSchema, typedTeeSchema } from '../../src/schemas/course.js';

// The hole plays due east, so its left is north.
const { toPlace } = projectionAround({ lat: 56, lng: -3 });
const at = (ahead, right = 0) => toPlace({ x: ahead, y: -right });
const box = (near, far, left, right) => [at(near, left), at(far, left), at(far, right), at(near, right)];
const GREEN = box(385, 415, -10, 10);
const hole = (shapes) => ({
  line: [at(0), at(400)],
  green: GREEN,
  tees: [],
  fairways: [],
  bunkers: [],
  water: [],
  ...shapes,
});

const rounded = (figures) => Object.values(figures).map((figure) => figure && Math.round(figure));
const hazardsOf = (plan) =>
  plan.hazards.map(({ kind, side, reach, carry }) => [kind, side, ...rounded({ reach, carry })]);

test('a hundredth of a degree of latitude at the equator is 1,106 m, as on the real earth', () => {
  assert.equal(Math.round(metresBetween({ lat: 0, lng: 0 }, { lat: 0.01, lng: 0 })), 1106);
});

const fixAt = (ahead, right, accuracy = 5) => ({ ...at(ahead, right), accuracy });

test('a poor or distant fix gives no distance, and a green with no outline gives its middle', () => {
  assert.deepEqual(rounded(distancesFrom(fixAt(250), { shapes: hole() })), [135, 150, 165]);
  assert.equal(distancesFrom(fixAt(250, 0, 35), { shapes: hole() }), null);
  assert.equal(distancesFrom(fixAt(-400), { shapes: hole() }), null);
  assert.deepEqual(rounded(distancesFrom(fixAt(250), { shapes: hole({ green: null }) })), [150]);
  assert.deepEqual(rounded(distancesFrom(fixAt(250), { greenCentre: at(380) })), [130]);
  assert.equal(distancesFrom(fixAt(250), {}), null);
});

test('hazards are measured from the golfer, and those behind them drop out', () => {
  const plan = planHole(hole({ bunkers: [box(220, 240, -12, -8)], water: [box(300, 310, -20, 400)] }));
  assert.deepEqual(hazardsOf(golferOn(plan, fixAt(250))), [['water', 'across', 50, 60]]);
  assert.equal(golferOn(plan, fixAt(250, -150)), null);
  assert.equal(golferOn(plan, fixAt(250, 0, 35)), null);
});

test('a lay-up is a full shot that leaves at least a wedge, and there is none with the green in reach', () => {
  const layUp = (ahead) => layUpFrom(planHole(hole()), { x: 0, y: ahead });
  assert.deepEqual([Math.round(layUp(0).y), Math.round(layUp(170).y), layUp(250)], [200, 325, null]);
});

test('front, middle and back follow the golfer round the green, and on it there is no front', () => {
  assert.deepEqual(rounded(greenDistances(at(250), GREEN)), [135, 150, 165]);
  assert.deepEqual(rounded(greenDistances(at(400, 50), GREEN)), [40, 50, 60]);
  assert.deepEqual(rounded(greenDistances(at(390), GREEN)), [null, 10, 25]);
});

test('a finely traced edge does not move the middle of a green', () => {
  const front = [10, 5, 0, -5].map((right) => at(385, right));
  assert.equal(Math.round(greenDistances(at(250), [...GREEN.slice(0, 3), ...front]).middle), 150);
});

test('whichever way a hole faces, it is drawn with the green straight up and its left on the left', () => {
  const plan = planHole(hole({ bunkers: [box(420, 425, -3, 3), box(220, 240, -12, -8), box(250, 260, 8, 12)] }));
  assert.deepEqual(rounded({ x: Math.abs(plan.line[1].x), y: plan.line[1].y }), [0, 400]);
  assert.deepEqual(hazardsOf(plan), [
    ['bunker', 'left', 220, 240],
    ['bunker', 'right', 250, 260],
    ['bunker', 'behind', 420, 425],
  ]);
  assert.deepEqual(rounded(plan.greenSize), [30, 20]);
});

test('a burn is carried where the line of play crosses it, however far it runs to the side', () => {
  assert.deepEqual(hazardsOf(planHole(hole({ water: [box(300, 310, -20, 400)] }))), [['water', 'across', 300, 310]]);
});

test('from a forward tee the carries are shorter, and what lies behind the tee is left out', () => {
  const plan = planHole(hole({ bunkers: [box(20, 30, 8, 12), box(220, 240, -12, -8)] }), 340);
  assert.deepEqual(hazardsOf(plan), [['bunker', 'left', 160, 180]]);
});

test('a hole with only its line mapped has a length and no green', () => {
  const { length, greenSize } = planHole(hole({ green: null, bunkers: [box(220, 240, -12, -8)] }));
  assert.deepEqual([Math.round(length), greenSize], [400, null]);
});

const TEE = {
  name: 'White',
  courseRating: 72,
  slope: 113,
  holes: Array.from({ length: 18 }, (_, i) => ({ number: i + 1, par: 4, strokeIndex: i + 1, yards: 351, metres: 321 })),
};

test('a card has Out, In and Total, and no total where a length is missing', () => {
  const totals = (holes) =>
    scorecardLines(holes.length)
      .filter((line) => line.isTotal)
      .map(({ label, from, to }) => [label, totalOf(holes.slice(from, to), 'yards')]);
  assert.deepEqual(totals(TEE.holes.with(17, { par: 4 })), [
    ['Out', 3159],
    ['In', null],
    ['Total', null],
  ]);
  assert.deepEqual(totals(TEE.holes.slice(0, 9)), [['Total', 3159]]);
});

test('off 20 there are two dots on stroke indexes 1 and 2, and a plus-one gives back on 18', () => {
  assert.deepEqual(strokesFromTee(20, TEE).byHole.slice(0, 3), [2, 2, 1]);
  assert.deepEqual(strokesFromTee(-1, TEE).byHole.slice(16), [0, -1]);
});

test('rating a tee leaves its lengths as they were, also for a golfer who plays in metres', () => {
  const saved = teeSetSchema.parse(teeOfDraft({ ...draftOfTee(TEE, 'metres'), courseRating: ' 71,9', slope: '128' }));
  assert.deepEqual([saved.courseRating, saved.slope, saved.holes], [71.9, 128, TEE.holes]);
});

test('a rating that is blank or not a figure is refused beside its field', () => {
  for (const courseRating of ['', '7e1', '71.9.1']) {
    const { error } = ratedTeeSchema.safeParse(teeOfDraft({ ...draftOfTee(TEE, 'yards'), courseRating, slope: '' }));
    assert.deepEqual(error.issues[0].path, ['courseRating']);
  }
});

test('figures typed faster than the cursor moves, or pasted, go one to a box', () => {
  const boxes = boxesOf(9);
  assert.deepEqual(dealFigures('45711', boxes.slice(7)), { figures: ['4', '5', '7', '11'], finished: 4 });
  assert.deepEqual(dealFigures('1 7 1', boxes.slice(9)), { figures: ['1', '7', '1'], finished: 2 });
  assert.deepEqual(dealFigures('98\t401\t377', boxes.slice(25)), { figures: ['98', '401'], finished: 2 });
});

test('the totals in a pasted row are checked and left out', () => {
  const pasted = (text, from = 0) => {
    const { figures, problem } = dealFigures(text, boxesOf(18).slice(from));
    return problem ?? figures.join(' ');
  };
  const [out, back] = ['4 4 3 5 4 3 4 4 4', '4 5 3 4 4 3 4 5 4'];
  for (const row of [`${out} 35 ${back} 36 71`, `Par\t${out} ${back} 71\r\n`, `${out} 35 ${back} 36 35 71`]) {
    assert.equal(pasted(row), `${out} ${back}`);
  }
  assert.equal(pasted(`${back} 36 71`, 9), back);
  const lengths = '381 402 97 520 377 165 410 356 399';
  assert.equal(pasted(`${lengths} 3,107 ${lengths} 3107 6.214`, 36), `${lengths} ${lengths}`);
  assert.equal(pasted('98,401,377', 43), '98 401 377');

  assert.equal(pasted(`${out} 36 ${back} 36 72`), 'Holes 1 to 9 add up to 35, but the pasted total is 36.');
  assert.equal(pasted(`${out} 35 ${back} 36 72`), 'Holes 1 to 18 add up to 71, but the pasted total is 72.');
  assert.equal(
    pasted(`4 4 3 5 4 3 4 4 35 ${back}`),
    '35 does not fit hole 9. Is a figure missing from the pasted row?',
  );
});

test('a length under 100 ends at two digits, where a third could not fit the par', () => {
  const lengths = (text, pars) =>
    dealFigures(
      text,
      boxesOf(9).slice(18),
      [...pars].map((par) => ({ par })),
    ).figures;
  for (const pars of ['5435', '']) assert.deepEqual(lengths('38125697431', pars), ['381', '256', '97', '431']);
  assert.deepEqual(lengths('62620045841', '3535'), ['62', '620', '045', '841']);
});

test('a typed length that cannot fit its par is refused beside its hole', () => {
  const holes = TEE.holes.with(2, { number: 3, par: 3, yards: 974 }).with(3, { number: 4, par: 5, yards: 31 });
  assert.deepEqual(
    typedTeeSchema.safeParse({ ...TEE, holes }).error.issues.map(({ path, message }) => `${path} ${message}`),
    ['holes,2,yards That is too long for a par 3.', 'holes,3,yards That is too short for a par 5.'],
  );
});

test("a new tee starts from its own gender's stroke indexes, or everyone's, or the directory's", () => {
  const tee = (gender, strokeIndex) => ({ gender, holes: [{ par: 4, strokeIndex }] });
  const [men, women, open] = [tee('men', 11), tee('women', 7), tee(null, 3)];
  const first = (teeSets, gender) => holesForNewTee({ teeSets, knownHoles: [{ par: 5 }] }, gender)[0];
  assert.deepEqual(
    [null, 'men', 'women'].map((gender) => first([women, men], gender).strokeIndex),
    [11, 11, 7],
  );
  assert.deepEqual(
    [[men, open], [men], []].map((tees) => first(tees, 'women')),
    [{ par: 4, strokeIndex: 3 }, { par: 4 }, { par: 5 }],
  );
});
