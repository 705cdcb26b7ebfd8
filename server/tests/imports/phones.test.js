import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { migrate, migrateTables, readMigrations } from '../../src/db/migrate.js';
import { openTestDatabase } from '../support/testDatabase.js';
import { countsOf, importContent } from '../support/testImports.js';

const db = await openTestDatabase();
after(db.close);

/** Each row is `[name, longitude, phone, country]`. */
const load = (...rows) => {
  const lines = rows.map(([name, lng, phone, country = 'US']) => [name, name, 40, lng, country, phone]);
  return importContent(db, 'courses', ['id,name,lat,lng,country,phone', ...lines].join('\n'));
};

const phonesOf = async (...names) =>
  (await db.all('select phone from courses where name = any($1) order by array_position($1, name)', [names])).map(
    (course) => course.phone,
  );

test('a placeholder, or a number that is not valid in its country, is not imported', async () => {
  const refused = ['9999999999', '888-888-8888', '2545352419', '2147483647', '1323804656', '1.6175550101', '555 0101'];
  const rows = [
    ...[...refused, '705-555-0101'].map((phone) => [phone, 'US', null]),
    ['0123', 'GB', null],
    ...[
      ['(617) 555-0101 ext. 2', 'US'],
      ['787-555-0101', 'US'],
      ['1-800-555-0101', 'CA'],
      ['020 7946 0101', 'GB'],
      ['+44 28 9649 6101', 'IE'],
    ].map(([phone, country]) => [phone, country, phone]),
  ];
  const report = await load(...rows.map(([phone, country], at) => [`Links ${at}`, at, phone, country]));
  assert.deepEqual(
    await phonesOf(...rows.map((_, at) => `Links ${at}`)),
    rows.map(([, , shown]) => shown),
  );
  assert.deepEqual(countsOf(report), [rows.length, 0, 0, 0]);
  assert.match(report.understood.join(), /Phone numbers left out.*: 9/);
});

test("a number given to courses far apart is nobody's, while one club's courses share theirs", async () => {
  const club = ['Elm North', 'Elm South', 'Elm East'];
  await load(['Alder', -120, '6175550102'], ['Birch', -100, '617-555-0102']);
  const more = [['Cedar', -80, '+1 617 555 0102'], ...club.map((name, at) => [name, -71 - at / 100, '6175550103'])];
  await load(...more);
  assert.deepEqual(await phonesOf('Alder', 'Birch', 'Cedar'), [null, null, null]);
  assert.deepEqual(await phonesOf(...club), Array(3).fill('6175550103'));
  assert.deepEqual(countsOf(await load(...more)), [0, 0, 4, 0]);
});

test('a placeholder in a later release does not replace a good number', async () => {
  await load(['Dogwood', -90, '6175550104']);
  await load(['Dogwood', -90, '9999999999']);
  assert.deepEqual(await phonesOf('Dogwood'), ['6175550104']);
});

test("an upgrade clears the bad numbers that were imported, and keeps the samples' and the editor's", async () => {
  await db.script('drop schema public cascade; create schema public');
  const released = readMigrations().filter(({ name }) => name < '028');
  await db.transaction((tx) => migrateTables(tx, released));
  await db.script(`
    insert into courses (name, country, lat, lng, phone, sample) values
      ('Nines', 'US', 40, -70, '9999999999', false), ('Short', 'US', 40, -75, '1323804656', false),
      ('Far 1', 'US', 40, -80, '6175550102', false), ('Far 2', 'US', 40, -90, '6175550102', false),
      ('Far 3', 'US', 40, -99, '6175550102', false), ('Good', 'US', 40, -72, '6175550101', false);
    insert into course_sources select 'id:' || name, id, jsonb_build_object('id', name, 'name', name, 'country', country,
      'lat', lat, 'lng', lng, 'phone', phone, 'pars', blank, 'strokeIndexes', blank)
    from courses, array_fill(null::int, '{18}') blank;
    insert into courses (name, country, phone, sample) values
      ('Typed', 'GB', '+44 1632 960001', false), ('Sample', 'GB', '+44 1632 960101', true),
      ('Zeros', 'US', '000 000 0000', false)`);
  await db.transaction(migrate);

  assert.deepEqual(await phonesOf('Nines', 'Short', 'Far 1', 'Far 2', 'Far 3', 'Zeros'), Array(6).fill(null));
  assert.deepEqual(await phonesOf('Good', 'Typed', 'Sample'), ['6175550101', '+44 1632 960001', '+44 1632 960101']);
  await load(['Nines', -70, '6175550105'], ['Far 1', -80, '6175550102']);
  assert.deepEqual(await phonesOf('Nines', 'Far 1'), ['6175550105', null]);
});
