import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import geodesic from 'geographiclib-geodesic';
import { realData } from '../../scripts/support/realData.js';
import { eventually } from '../../server/tests/support/eventually.js';
import { scratchFolder } from '../../server/tests/support/scratchFolder.js';
import { button, see, snap, startJourneys } from '../support/journey.js';
import { tapHole } from '../support/scoring.js';

const { server, openPhone } = await startJourneys();
const { WGS84 } = geodesic.Geodesic;
const FIX_ERROR_METRES = 2;

// Penmar's map says where its greens truly are, and is then taken away, so that the golfers find the course unmapped.
const listing = join(scratchFolder(), 'penmar.csv');
const rows = String(gunzipSync(readFileSync(realData('directory', 'opengolfapi-us-2.1.0.csv.gz')))).split('\n');
writeFileSync(listing, rows.filter((row, at) => at === 0 || row.includes('Penmar')).join('\n'));
await server.run('import', 'courses', listing);
await server.run('import', 'holes', realData('regions', 'penmar.osm'));
const [{ id: courseId }] = (await server.guest.get('/courses?q=penmar')).items;
const guide = async () => (await server.guest.get(`/courses/${courseId}/guide`)).holes;
const truth = await guide();
await server.sql('update holes set shapes = null where course_id = $1', [courseId]);

/** What a phone makes of a place: a little off, in a direction that changes. */
function fixAt({ lat, lng }, turn = 0) {
  const { lat2, lon2 } = WGS84.Direct(lat, lng, 77 * turn, FIX_ERROR_METRES);
  return { latitude: lat2, longitude: lon2, accuracy: 5 };
}

async function teeOffAtPenmar(name, guests = []) {
  const golfer = await server.makeGolfer(name);
  const [{ id: teeSetId }] = (await golfer.get(`/courses/${courseId}`)).teeSets;
  const players = [{ userId: golfer.id }, ...guests.map((guestName) => ({ guestName }))];
  const { id } = await golfer.post('/rounds', {
    courseId,
    teeSetId,
    players,
    mode: guests.length ? 'group' : 'individual',
  });
  return openPhone({ golfer, path: `rounds/${id}/play`, geolocation: fixAt(truth[0].teeCentre) });
}

test('a golfer with no signal marks every green of Penmar, with one tap each', async () => {
  const page = await teeOffAtPenmar('Ana');
  await see(page, 'On the green?');
  await page.context().setOffline(true);
  for (const { number, greenCentre } of truth) {
    const fix = fixAt(greenCentre, number);
    await page.context().setGeolocation(fix);
    await page.evaluate(
      () => new Promise((found) => navigator.geolocation.getCurrentPosition(found, found, { maximumAge: Infinity })),
    );
    await button(page, /^On the green/).click();
    await see(page, 'Marked by 1 golfer');
    await tapHole(page, number, { Ana: 4 });
  }
  assert.ok((await guide()).every(({ greenCentre }) => greenCentre === null));

  await page.context().setOffline(false);
  await eventually(async () => assert.equal((await guide()).filter(({ greenMarks }) => greenMarks === 1).length, 9));
});

test('a second golfer then has distances within 5 m, with no tap, and sends no position', async (t) => {
  const page = await teeOffAtPenmar('Ben', ['Cho', 'Dev', 'Eli']);
  const sent = [];
  page.on('request', (request) => sent.push(`${request.url()} ${request.postData()}`));
  const middle = page.getByRole('img', { name: /^Middle \d+ yards. Marked by 1 golfer$/ });
  await middle.waitFor();
  await snap(page, 'marked-green');

  const errors = [];
  for (const { number, teeCentre, greenCentre } of truth) {
    await page.getByRole('heading', { name: `Hole ${number}`, exact: true }).waitFor();
    const line = WGS84.InverseLine(greenCentre.lat, greenCentre.lng, teeCentre.lat, teeCentre.lng);
    for (const metres of [line.s13, 40]) {
      const { lat2: lat, lon2: lng } = line.Position(metres);
      await page.context().setGeolocation(fixAt({ lat, lng }, errors.length));
      await eventually(async () => {
        const error = Math.abs((await middle.getAttribute('aria-label')).match(/\d+/)[0] * 0.9144 - metres);
        assert.ok(error <= 5, `Hole ${number} is ${error} m out`);
        errors.push(error);
      });
    }
    if (number < truth.length) await button(page, 'Next hole').click();
  }
  t.diagnostic(`${errors.length} distances, at worst ${Math.max(...errors).toFixed(1)} m out`);
  assert.doesNotMatch(sent.join(), /-118\.\d/);
});
