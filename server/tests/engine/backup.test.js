import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { gunzipSync, gzipSync } from 'node:zlib';
import { FORMAT, readArchive, writeArchive } from '../../src/backup/archive.js';
import { backUp } from '../../src/backup/backUp.js';
import { listDataTables, listForeignKeys, listTables } from '../../src/backup/catalog.js';
import { restore } from '../../src/backup/restore.js';
import { openDatabase } from '../../src/db/database.js';
import { appliedMigrations, migrateTables, readMigrations } from '../../src/db/migrate.js';
import { addMedia } from '../../src/features/media/addMedia.js';
import { fileKey, thumbnailKey } from '../../src/features/media/names.js';
import { listInUse } from '../../src/features/media/store.js';
import { openFiles } from '../../src/storage/files.js';
import { scratchFolder } from '../support/scratchFolder.js';
import { befriend, startApi } from '../support/testApi.js';
import { listCourse } from '../support/testCourses.js';
import { createDatabase } from '../support/testDatabase.js';
import { upload } from '../support/testMedia.js';

const CLIP = fileURLToPath(new URL('../clips/60-seconds.mp4', import.meta.url));
const newPath = () => join(scratchFolder(), 'club.backup');

async function emptied(db) {
  await db.script('drop schema public cascade; create schema public');
  return { db, files: openFiles({ DATA_DIR: scratchFolder() }) };
}

async function contentsOf(db) {
  const contents = { foreignKeys: (await listForeignKeys(db)).map((key) => `${key.name} ${key.definition}`).sort() };
  for (const { name } of await listDataTables(db)) {
    contents[name] = (await db.all(`select whole::text from ${name} whole`)).map((row) => row.whole).sort();
  }
  return contents;
}

const { app, db, golfer } = await startApi();
const [ann, ben] = [await golfer('Sample "Ånn" \\ 高尔夫'), await golfer()];
await befriend(ann, ben);
const courseId = await listCourse(db, { lat: 56.123456789012345, lng: -2.8 });
await ann.put(`/courses/${courseId}/review`, { stars: 4, text: 'Windy,\n"firm"\tand \u2028 NULL' });
await db.run(`insert into users (email) select n || '@example.com' from generate_series(1, 4100) n`);
const video = randomBytes(300_000);
await app.files.put('ab/swing.mp4', video);

const backup = newPath();
await backUp(app, backup);
// Always embedded, so that `test:postgres` carries a backup from each kind of database to the other.
const second = await openDatabase({ DATA_DIR: 'memory' });
after(second.close);

test('a restored club has every row and file, and carries on counting from where it was', async () => {
  const target = await emptied(second);
  assert.deepEqual((await restore(target, backup)).leftOut, []);
  assert.deepEqual(await contentsOf(second), await contentsOf(db));
  assert.ok(video.equals(await buffer(await target.files.get('ab/swing.mp4'))));

  const { id } = await second.one(`insert into notifications (user_id, kind) values ($1, 'test') returning id`, [
    ann.id,
  ]);
  assert.equal(id, (await db.one('select max(id) from notifications')).max + 1);
  await second.run('insert into reviews (course_id, user_id, stars) values ($1, $2, 2)', [courseId, ben.id]);
  assert.equal((await second.one('select avg_rating from courses')).avgRating, 3);
});

test(
  'an embedded backup restores into PostgreSQL with no superuser',
  { skip: !process.env.TEST_DATABASE_URL },
  async () => {
    const path = newPath();
    await backUp({ db: second, files: app.files }, path);
    const { url, drop } = await createDatabase(process.env.TEST_DATABASE_URL);
    const owner = Object.assign(new URL(url), { username: `club_${randomUUID().slice(0, 8)}`, password: randomUUID() });
    await db.script(`create role ${owner.username} login password '${owner.password}';
    alter database ${owner.pathname.slice(1)} owner to ${owner.username}`);
    const postgres = await openDatabase({ DATABASE_URL: owner.href }, { prepare() {} });
    try {
      await restore({ db: postgres, files: openFiles({ DATA_DIR: scratchFolder() }) }, path);
      assert.deepEqual(await contentsOf(postgres), await contentsOf(second));
    } finally {
      await postgres.close().then(drop);
      await db.script(`drop role ${owner.username}`);
    }
  },
);

test('a database in use is never restored over', async () => {
  await assert.rejects(restore(app, backup), /already in use/);
});

test('a backup that is cut short, missing or too new is refused, and the database stays empty', async () => {
  const target = await emptied(second);
  const [cut, text, newer] = [newPath(), newPath(), newPath()];
  writeFileSync(cut, readFileSync(backup).subarray(0, -4));
  writeFileSync(text, 'name,par\n');
  await writeArchive(newer, (write) => write({ format: FORMAT, migrations: ['999_future'] }));

  for (const path of [cut, text, newPath()])
    await assert.rejects(restore(target, path), /cannot be read as a whole backup/);
  await assert.rejects(restore(target, newer), /newer release/);
  assert.deepEqual(await listTables(second), []);
});

test('a backup with one changed byte never writes over a good media file', async () => {
  const [target, path] = [await emptied(second), newPath()];
  await target.files.put('ab/swing.mp4', video);
  // Stored uncompressed, so that the changed byte leaves valid JSON and only the checksum shows it.
  const records = Buffer.concat([gunzipSync(readFileSync(backup)), Buffer.from('{"table":"later"}\n'.repeat(50_000))]);
  const damaged = gzipSync(records, { level: 0 });
  damaged[damaged.indexOf(video.subarray(0, 30).toString('base64'))] ^= 0x20;
  writeFileSync(path, damaged);

  await assert.rejects(restore(target, path), /cannot be read as a whole backup/);
  assert.ok(video.equals(await buffer(await target.files.get('ab/swing.mp4'))));
});

test('a backup names the media that the database lists and the store lacks', async () => {
  const name = (await addMedia(app, CLIP)).split('/').at(-1);
  await assert.rejects(addMedia({ db, files: { put: () => Promise.reject(new Error('Down')) } }, CLIP), /Down/);
  assert.deepEqual((await backUp(app, newPath())).missing, []);
  assert.deepEqual((await backUp({ db, files: openFiles({ DATA_DIR: scratchFolder() }) }, newPath())).missing, [name]);
});

test('a post deleted or an avatar changed during a backup leaves nothing that points at a missing file', async () => {
  const postPhoto = async (text) => ann.post('/posts', { text, mediaUrls: [await upload(ann)] });
  const [staying, going] = [await postPhoto('Stays'), await postPhoto('Goes')];
  await ann.put('/me/avatar', { url: await upload(ann) });
  async function* listAfterDeleting() {
    await ann.delete(`/posts/${going.id}`);
    await ann.put('/me/avatar', { url: await upload(ann) });
    yield* app.files.list();
  }
  const [target, path] = [await emptied(second), newPath()];
  assert.deepEqual((await backUp({ db, files: { ...app.files, list: listAfterDeleting } }, path)).missing, []);

  await restore(target, path);
  for (const { name } of await listInUse(second)) assert.ok(await target.files.size(fileKey(name)), `${name} is there`);
  assert.deepEqual(await second.all('select id from posts'), [{ id: staying.id }]);
  assert.equal(await second.run('select from users where avatar is not null'), 0);
});

test('a file that reaches the store after its folder was listed is still backed up', async () => {
  const [target, path] = [await emptied(second), newPath()];
  await backUp({ db, files: { ...app.files, list: () => [] } }, path);
  await restore(target, path);
  const keys = (await listInUse(db)).flatMap(({ name }) => [fileKey(name), thumbnailKey(name)]);
  const sizesIn = ({ files }) => Promise.all(keys.map((key) => files.size(key)));
  assert.ok(keys.length > 0);
  assert.deepEqual(await sizesIn(target), await sizesIn(app));
});

test('a backup that fails leaves no file', async () => {
  const path = newPath();
  await assert.rejects(backUp(await emptied(second), path), /nothing to back up/);
  await assert.rejects(backUp(app, join(path, 'no-such-folder')), /no folder/);
  await assert.rejects(backUp(app, dirname(path)), /is a folder/);
  assert.deepEqual(readdirSync(dirname(path)), []);
});

test("an earlier release's backup is migrated, and an editor's own table is named as left out", async () => {
  const path = newPath();
  const earlier = await emptied(second);
  await second.transaction((tx) => migrateTables(tx, readMigrations().slice(0, 1)));
  await second.script(`insert into users (email) values ('ann@example.com'); create table jottings as select 1 as n`);
  await backUp(earlier, path);

  assert.deepEqual((await restore(await emptied(second), path)).leftOut, ['jottings']);
  assert.deepEqual(await appliedMigrations(second), await appliedMigrations(db));
  assert.deepEqual(await second.all('select email from users'), [{ email: 'ann@example.com' }]);
});

// One real backup from each release, in which sample golfers have used every feature. They are never made again.
const KEPT_BACKUPS = fileURLToPath(new URL('backups', import.meta.url));

for (const file of readdirSync(KEPT_BACKUPS)) {
  test(`${file} still restores, with every row, a golfer's handicap and the media`, async () => {
    const target = await emptied(second);
    await restore(target, join(KEPT_BACKUPS, file));
    for await (const { table, rows } of readArchive(join(KEPT_BACKUPS, file))) {
      if (table) assert.equal(await second.run(`select from ${table}`), rows.length, table);
    }
    const ann = await second.one(`select handicap_index from users where display_name = 'Sample Ann'`);
    assert.equal(ann.handicapIndex, 18);
    assert.equal(String(await buffer(await target.files.get('sample.txt'))), 'Fore!');
  });
}
