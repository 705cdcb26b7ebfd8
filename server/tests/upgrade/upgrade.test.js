import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { after, before, describe, test } from 'node:test';
import { buildApp } from '../../src/app.js';
import { readArchive } from '../../src/backup/archive.js';
import { restore } from '../../src/backup/restore.js';
import { readConfig } from '../../src/config.js';
import { openDatabase } from '../../src/db/database.js';
import { readMigrations } from '../../src/db/migrate.js';
import { startSession } from '../../src/features/accounts/sessions.js';
import { openFiles } from '../../src/storage/files.js';
import { scratchFolder } from '../support/scratchFolder.js';
import { createDatabase } from '../support/testDatabase.js';
import { backupOf, dataFolderOf, recordOf, RELEASES, renewSessions } from './releasedClub.js';

const IDS_AND_NAMES = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}|Sample [A-Z]\w+/g;

const sha256 = (content) => createHash('sha256').update(content).digest('hex');
const mentionsIn = (value) => new Set(JSON.stringify(value).match(IDS_AND_NAMES));
const withoutSignatures = (text) => text.replace(/(\/media\/[^?"]+)\?[^"]*/g, '$1');
const configWith = (env) => readConfig({ RATE_LIMITS: 'off', LOG_LEVEL: 'error', ...env });

const WAYS_IN = {
  async 'data folder'(release) {
    const config = configWith({ DATA_DIR: await dataFolderOf(release) });
    return { config, db: await openDatabase(config, { serving: true }) };
  },

  async backup(release) {
    const postgres = process.env.TEST_DATABASE_URL && (await createDatabase(process.env.TEST_DATABASE_URL));
    const config = configWith({ DATA_DIR: scratchFolder(), DATABASE_URL: postgres?.url });
    const db = await openDatabase(config, { prepare() {} });
    const { leftOut } = await restore({ db, files: openFiles(config) }, backupOf(release));
    assert.deepEqual(leftOut, []);
    await renewSessions(db);
    return { config, db: { ...db, close: () => db.close().then(postgres?.drop) } };
  },
};

/** Every difference between two answers, except a field that has been added. */
function changes(then, now, at) {
  const bothHaveParts = [then, now].every((value) => value && typeof value === 'object');
  if (!bothHaveParts) return then === now ? [] : [`${at} was ${JSON.stringify(then)}, and is ${JSON.stringify(now)}`];
  if (Array.isArray(then) && then.length !== now.length) return [`${at} had ${then.length}, and has ${now.length}`];
  return Object.keys(then).flatMap((key) => changes(then[key], now[key], `${at}.${key}`));
}

/** Ann has blocked Gus, so on a card that they share neither is owed the names that the other chose. */
function withoutBlockedNames(round, callerId) {
  const pair = round.players.filter(({ name }) => ['Sample Ann', 'Sample Gus'].includes(name));
  if (pair.length < 2 || !pair.some(({ userId }) => userId === callerId)) return round;
  const unnamed = (line) => Object.fromEntries(Object.entries(line).filter(([key]) => !/name$/i.test(key)));
  return { ...round, authors: {}, players: round.players.map(unnamed) };
}

/** The WHS estimate and the scoring average now take in nines. */
const withoutAverages = (answer) =>
  JSON.parse(JSON.stringify(answer), (key, value) => (['whsEstimate', 'score'].includes(key) ? undefined : value));

/** A booking's status follows the clock. A round's watcher is owed its strokes, and may be shown less of the rest. */
function stillOwed(path, answer, callerId) {
  if (path.startsWith('/bookings/'))
    return Object.fromEntries(Object.entries(answer).filter(([key]) => key !== 'status'));
  if (['/me/handicap', '/me/progress'].includes(path)) return withoutAverages(answer);
  if (path === '/circle-rounds') return { items: answer.items.map(({ id }) => ({ id })) };
  const isWatching = path.startsWith('/rounds/') && !answer.players.some(({ userId }) => userId === callerId);
  if (!isWatching) return path.startsWith('/rounds/') ? withoutBlockedNames(answer, callerId) : answer;
  const strokesOf = (scores) => scores.map(({ strokes }) => ({ strokes }));
  return path.endsWith('/live')
    ? { players: answer.players.map(({ holes }) => ({ holes: strokesOf(holes) })) }
    : { id: answer.id };
}

test("no migration imports the project's own code, which a later release could change", () => {
  for (const { name, js = '' } of readMigrations()) assert.doesNotMatch(js, /'(\.\.?|@golf-community)\//, name);
});

for (const release of RELEASES) {
  const { migrations, callers } = recordOf(release);

  test(`the migrations released in ${release} have not changed`, () => {
    const today = Object.fromEntries(readMigrations().map(({ name, sql, js }) => [name, sha256(sql ?? js)]));
    assert.deepEqual(changes(migrations, today, 'migrations'), []);
  });

  for (const [way, open] of Object.entries(WAYS_IN)) {
    describe(`a ${way} from ${release}`, () => {
      let app;
      before(async () => void (app = await buildApp(await open(release))));
      after(() => app.close().then(app.db.close));

      const ask = ({ token }, url) => app.inject({ url, headers: token && { authorization: `Bearer ${token}` } });

      async function answerTo(caller, path) {
        const response = await ask(caller, path);
        return path.startsWith('/media/') ? sha256(response.rawPayload) : JSON.parse(withoutSignatures(response.body));
      }

      test('keeps every row', async () => {
        const counts = {};
        for await (const { table, rows } of readArchive(backupOf(release))) {
          if (table) counts[table] = (counts[table] ?? 0) + rows.length;
        }
        for (const [table, count] of Object.entries(counts)) {
          assert.ok((await app.db.run(`select from ${table}`)) >= count, `${table} has lost rows`);
        }
      });

      test('gives everyone the cards, results, handicaps, posts and photos that they had', async () => {
        const found = [];
        for (const [name, caller] of Object.entries(callers)) {
          for (const [path, then] of Object.entries(caller.answers)) {
            found.push(...changes(stillOwed(path, then, caller.id), await answerTo(caller, path), `${name}: ${path} `));
          }
        }
        assert.deepEqual(found, []);
      });

      test('still refuses everyone whatever it refused them', async () => {
        for (const [name, caller] of Object.entries(callers)) {
          for (const path of caller.refused) {
            const { statusCode } = await ask(caller, path);
            assert.ok([401, 403, 404].includes(statusCode), `${name}: ${path} answers ${statusCode}`);
          }
        }
      });

      test('names no golfer, round, course or post to someone who had not seen it', async () => {
        const stored = mentionsIn(callers);
        for (const [name, caller] of Object.entries(callers)) {
          const seen = mentionsIn(caller.answers);
          for (const path of Object.keys(caller.answers)) {
            const shown = [...mentionsIn(await answerTo(caller, path))];
            const news = shown.filter((mention) => stored.has(mention) && !seen.has(mention));
            assert.deepEqual(news, [], `${name}: ${path} now shows ${news}`);
          }
        }
      });

      test("lets nobody new into a group without its owner's approval", async () => {
        const { id } = await app.db.one('select id from groups');
        const newcomer = await app.db.one('insert into users default values returning id');
        const headers = { authorization: `Bearer ${await startSession(app.db, newcomer.id)}` };
        const { joined, admission } = (await app.inject({ method: 'POST', url: `/groups/${id}/join`, headers })).json();
        assert.deepEqual([joined, admission], [false, 'asked']);
      });
    });
  }
}
