import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { distance } from '@golf-community/rules/geometry/plane';
import { distancesFrom, golferOn, planHole } from '@golf-community/rules/geometry/yardageBook';
import geodesic from 'geographiclib-geodesic';
import { realData } from '../../../scripts/support/realData.js';
import { runImport } from '../../src/importers/runImport.js';
import { startApi } from '../support/testApi.js';
import { importContent } from '../support/testImports.js';

const { db, guest } = await startApi();
const { WGS84 } = geodesic.Geodesic;
const TORREY = 'South At Torrey Pines Municipal Golf Course';
const COURSES = [
  [TORREY, 18, realData('geometry', 'torrey-pines-south.overpass.json'), { course: TORREY }],
  ['Penmar Golf Course', 9, realData('regions', 'penmar.osm')],
];
const PACE_METRES = 0.1;

const between = (from, to) => WGS84.InverseLine(from.lat, from.lng, to.lat, to.lng);
const placeOf = ({ lat2, lon2 }) => ({ lat: lat2, lng: lon2 });
const range = (from, to, step) => Array.from({ length: Math.ceil((to - from) / step) }, (_, at) => from + at * step);

function isInside(outline, { lat, lng }) {
  const crossed = outline.filter((a, at) => {
    const b = outline.at(at - 1);
    return a.lat > lat !== b.lat > lat && lng < a.lng + ((b.lng - a.lng) * (lat - a.lat)) / (b.lat - a.lat);
  });
  return crossed.length % 2 === 1;
}

/** The mean of a fine grid of points on the green, so that no formula is shared with the rules. */
function middleOf(green) {
  const [lats, lngs] = ['lat', 'lng'].map((axis) => {
    const [least, most] = [Math.min, Math.max].map((pick) => pick(...green.map((corner) => corner[axis])));
    return range(least, most, (most - least) / 150);
  });
  const grid = lats.flatMap((lat) => lngs.map((lng) => ({ lat, lng }))).filter((place) => isInside(green, place));
  const mean = (axis) => grid.reduce((sum, place) => sum + place[axis], 0) / grid.length;
  return { lat: mean('lat'), lng: mean('lng') };
}

/** Paces along the geodesic through the middle, noting the first and last step on the green. */
function paceOut(from, middle, green) {
  const line = between(from, middle);
  const onGreen = range(Math.max(0, line.s13 - 35), line.s13 + 35, PACE_METRES).filter((metres) =>
    isInside(green, placeOf(line.Position(metres))),
  );
  return { front: onGreen[0], middle: line.s13, back: onGreen.at(-1) };
}

/** A stop every 20 m down the line of play, and 25 m to each side of it. */
const stopsAlong = (line) =>
  line.slice(1).flatMap((to, at) => {
    const leg = between(line[at], to);
    return range(0, leg.s13, 20).flatMap((metres) => {
      const { lat2, lon2, azi2 } = leg.Position(metres);
      return [-25, 0, 25].map((aside) => ({ ...placeOf(WGS84.Direct(lat2, lon2, azi2 + 90, aside)), accuracy: 5 }));
    });
  });

const rows = gunzipSync(readFileSync(realData('directory', 'opengolfapi-us-2.1.0.csv.gz')))
  .toString()
  .split('\n');
await importContent(db, 'courses', rows.filter((row, at) => at === 0 || /Penmar|Torrey Pines/.test(row)).join('\n'));

for (const [name, holeCount, file, options] of COURSES) {
  test(`walking ${name} gives distances within 2 m of GeographicLib's`, async (t) => {
    await runImport(db, 'holes', [file], options);
    const [{ id }] = (await guest.get(`/courses?${new URLSearchParams({ q: name })}`)).items;
    const { holes } = await guest.get(`/courses/${id}/guide`);
    assert.equal(holes.filter(({ shapes }) => shapes?.green).length, holeCount);

    const errors = holes.flatMap((page) => {
      const { line, green } = page.shapes;
      const [middle, plan] = [middleOf(green), planHole(page.shapes)];
      assert.ok(between(middle, page.greenCentre).s13 < 0.5);
      return stopsAlong(line).map((fix) => {
        const [ours, paced] = [distancesFrom(fix, page), paceOut(fix, middle, green)];
        const drawn = distance(golferOn(plan, fix).point, plan.middle);
        const gaps = [drawn - paced.middle, ...Object.keys(paced).map((part) => (ours[part] ?? 0) - paced[part])];
        return Math.max(...gaps.map(Math.abs));
      });
    });
    const worst = Math.max(...errors);
    t.diagnostic(`${errors.length} positions, at worst ${worst.toFixed(2)} m out`);
    assert.ok(worst < 2);
  });
}
