import assert from 'node:assert/strict';
import { test } from 'node:test';
import { projectionAround } from '@golf-community/rules/geometry/projection';
import { startApi } from '../support/testApi.js';
import { listCourse } from '../support/testCourses.js';
import { countsOf, importContent } from '../support/testImports.js';

const { db, guest } = await startApi();
const CLUBHOUSE = { lat: 52, lng: 0.1 };
const at = (x, y) => projectionAround(CLUBHOUSE).toPlace({ x, y });
const square = (x, y, half = 8) => [
  at(x - half, y - half),
  at(x + half, y - half),
  at(x + half, y + half),
  at(x - half, y + half),
  at(x - half, y - half),
];

// The first runs north. The second comes back beside it, and was drawn from its green to its tee.
const SHAPES = [
  [{ golf: 'hole', ref: '1' }, [at(0, 0), at(0, 350)]],
  [{ golf: 'hole', ref: '2' }, [at(100, 0), at(100, 350)]],
  [{ golf: 'green' }, square(0, 350)],
  [{ golf: 'green' }, square(100, 0)],
  [{ golf: 'tee' }, square(0, 0)],
  [{ golf: 'tee' }, square(100, 350)],
  [{ golf: 'bunker' }, square(25, 230)],
  [{ natural: 'water' }, square(50, 120, 20)],
  [{ golf: 'green' }, square(-300, 0)],
  [{ golf: 'cartpath' }, [at(0, 0), at(9, 9)]],
];
const FAIRWAY = square(0, 200, 15);

const nodes = (path) => path.map(({ lat, lng }) => ({ lat, lon: lng }));
const overpass = (shapes) =>
  JSON.stringify({
    elements: [
      ...shapes.map(([tags, path], id) => ({ type: 'way', id, tags, geometry: nodes(path) })),
      {
        type: 'relation',
        id: 1,
        tags: { golf: 'fairway' },
        members: [FAIRWAY.slice(0, 3), FAIRWAY.slice(2).reverse()].map((part) => ({
          type: 'way',
          role: 'outer',
          geometry: nodes(part),
        })),
      },
    ],
  });

const geoJson = JSON.stringify({
  features: [...SHAPES, [{ golf: 'fairway' }, FAIRWAY]].map(([properties, path]) => {
    const line = path.map(({ lat, lng }) => [lng, lat]);
    return {
      properties,
      geometry: path.length > 2 ? { type: 'Polygon', coordinates: [line] } : { type: 'LineString', coordinates: line },
    };
  }),
});

test('each shape goes to the hole that it is in play on, from Overpass or GeoJSON alike', async () => {
  const course = await listCourse(db, CLUBHOUSE);
  assert.deepEqual(countsOf(await importContent(db, 'holes', overpass(SHAPES), { course })), [2, 0, 0, 1]);
  assert.deepEqual(countsOf(await importContent(db, 'holes', geoJson, { course })), [0, 0, 2, 1]);

  const [first, second, third] = (await guest.get(`/courses/${course}/guide`)).holes.map((hole) => hole.shapes);
  const water = [square(50, 120, 20)];
  assert.deepEqual(first, {
    line: [at(0, 0), at(0, 350)],
    green: square(0, 350),
    tees: [square(0, 0)],
    fairways: [FAIRWAY],
    bunkers: [square(25, 230)],
    water,
  });
  assert.deepEqual(second, {
    line: [at(100, 350), at(100, 0)],
    green: square(100, 0),
    tees: [square(100, 350)],
    fairways: [],
    bunkers: [],
    water,
  });
  assert.equal(third, null);
  assert.deepEqual((await guest.get(`/courses/${course}`)).credits, ['© OpenStreetMap contributors']);
});

test("another course's holes, or two courses' together, are refused", async () => {
  const course = await listCourse(db, { lat: 53, lng: 0.1 });
  await assert.rejects(importContent(db, 'holes', geoJson, { course }), /more than 5 km/);
  await assert.rejects(
    importContent(db, 'holes', overpass([...SHAPES, [SHAPES[0][0], [at(300, 0), at(600, 0)]]]), {
      course: await listCourse(db, CLUBHOUSE),
    }),
    /Say which of the file's courses/,
  );
});

test('the pond by one green is not on the next hole, whose tee it lies behind', async () => {
  const course = await listCourse(db, CLUBHOUSE);
  await importContent(db, 'holes', overpass([...SHAPES.slice(0, 6), [{ natural: 'water' }, square(55, 370, 15)]]), {
    course,
  });
  const { holes } = await guest.get(`/courses/${course}/guide`);
  assert.deepEqual(
    holes.slice(0, 2).map(({ shapes }) => shapes.water.length),
    [1, 0],
  );
});

test('an answer that Overpass cut short is refused, and takes no green from the guide', async () => {
  const course = await listCourse(db, CLUBHOUSE);
  await importContent(db, 'holes', overpass(SHAPES), { course });
  const remark = 'runtime error: Query timed out in "print" at line 4 after 26 seconds.';
  const answers = [
    JSON.stringify({ ...JSON.parse(overpass(SHAPES.slice(0, 2))), remark }),
    `<osm><node id="1" lat="52" lon="0.1"/><remark> ${remark} </remark></osm>`,
  ];
  for (const answer of answers) {
    const refusal = await importContent(db, 'holes', answer, { course }).catch((error) => error);
    assert.deepEqual((await guest.get(`/courses/${course}/guide`)).holes[0].shapes.green, square(0, 350));
    assert.match(refusal.message, /Overpass stopped/);
  }
});
