import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { namesDefinedIn, readFunctions, removeFunctions } from '../../src/db/functions.js';
import { migrate, migrateTables, readMigrations, withBackfillApart } from '../../src/db/migrate.js';
import { openTestDatabase } from '../support/testDatabase.js';

const todays = await readFunctions();
const db = await openTestDatabase();
after(db.close);

const undoneTest = (name, work) =>
  test(name, () =>
    db.transaction(async (tx) => {
      await tx.script('savepoint untouched');
      await work(tx);
      await tx.script('rollback to untouched');
    }),
  );

const asFiles = (files) => Object.entries(files).map(([name, sql]) => ({ name, sql }));

const upgrade = (tx, functions, migrations = {}) =>
  migrate(tx, {
    functions: [...todays, ...asFiles(functions)],
    migrations: [...readMigrations(), ...asFiles(migrations)],
  });

const definitions = (tx) =>
  tx.all(
    `select oid, proname as name, pg_get_functiondef(oid) as sql from pg_proc
     where pronamespace = 'public'::regnamespace and oid not in (select objid from pg_depend where deptype = 'e')
     union all select oid, relname, pg_get_viewdef(oid) from pg_class
     where relnamespace = 'public'::regnamespace and relkind = 'v'
     union all select oid, tgname, pg_get_triggerdef(oid) from pg_trigger where not tgisinternal order by oid`,
  );

undoneTest('a start with nothing new leaves every function, view and trigger alone', async (tx) => {
  const before = await definitions(tx);
  await migrate(tx);
  assert.deepEqual(await definitions(tx), before);
});

undoneTest('files need no order, and a function changes its arguments or goes with its file', async (tx) => {
  await upgrade(tx, {
    'a.sql': 'create or replace view pars as select usual_par() as par',
    'b.sql': 'create or replace function usual_par() returns int return 72',
  });
  assert.deepEqual(await tx.all('table pars'), [{ par: 72 }]);

  await upgrade(tx, { 'b.sql': 'create or replace function usual_par(holes int) returns int return holes * 4' });
  const left = (await definitions(tx)).filter(({ name }) => ['pars', 'usual_par'].includes(name));
  assert.equal(left.length, 1);
  assert.match(left[0].sql, /usual_par\(holes integer\)/);
});

undoneTest('a file that cannot be applied is named', async (tx) => {
  await assert.rejects(upgrade(tx, { 'a.sql': 'create or replace view pars as table nowhere' }), /a\.sql.*nowhere/);
});

undoneTest('a migration alters a column under a view and a trigger, and backfills with a new function', async (tx) => {
  await tx.run(`insert into users (display_name) values ('Sample Ann')`);
  await upgrade(
    tx,
    { 'a.sql': 'create or replace function initial_of(name text) returns text return left(name, 1)' },
    {
      '999_initials': [
        'alter table users alter display_name type varchar(60), add initial text;',
        '-- after functions',
        'update users set initial = initial_of(display_name);',
      ].join('\n'),
    },
  );
  assert.deepEqual(await tx.all('select text, initial from reportable join users using (id)'), [
    { text: 'Sample Ann', initial: 'S' },
  ]);
});

undoneTest("an editor's own view on one of ours outlives an upgrade", async (tx) => {
  await tx.script('create view my_reports as select report from open_reports');
  await upgrade(tx, {}, { '999_later': 'select' });
  assert.deepEqual(await tx.all('table my_reports'), []);
});

undoneTest("an older release leaves a newer one's functions in place", async (tx) => {
  await upgrade(tx, { 'a.sql': 'create or replace view later as select 1 as n' }, { '999_later': 'select' });
  await migrate(tx);
  assert.deepEqual(await tx.all('table later'), [{ n: 1 }]);
});

undoneTest(
  'migrations make only the functions that tables are built on, and the folder agrees with them',
  async (tx) => {
    await tx.script('drop schema public cascade; create schema public');
    await migrateTables(tx, readMigrations());
    await removeFunctions(tx);
    const builtOn = await definitions(tx);
    const indexed = namesDefinedIn(todays.filter(({ name }) => name.endsWith('/indexed.sql')));
    assert.deepEqual(builtOn.map(({ name }) => name).sort(), indexed.sort());

    await migrate(tx);
    assert.deepEqual((await definitions(tx)).slice(0, builtOn.length), builtOn);
  },
);

test('no function or view is written twice', () => {
  const names = namesDefinedIn(todays);
  assert.deepEqual(names, [...new Set(names)]);
});

test('a backfill changes only rows, since a restore takes its rows from the backup and skips it', () => {
  for (const migration of readMigrations()) {
    assert.doesNotMatch(withBackfillApart(migration).backfill ?? '', /^(alter|create|drop) /im, migration.name);
  }
});
