// Each platform's release bundle, compiled by Hermes and run in Node on stand-ins for the native side.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { after, describe, test } from 'node:test';
import { promisify } from 'node:util';
import { runInContext } from 'node:vm';
import { bundleFile, PLATFORMS } from '../../scripts/support/phoneBundles.js';
import { ROOT } from '../../scripts/support/run.js';
import { eventually } from '../../server/tests/support/eventually.js';
import { scratchFolder } from '../../server/tests/support/scratchFolder.js';
import { holesFrom, teeOff } from '../support/cards.js';
import { startServer } from '../support/server.js';
import { createRuntime } from './support/hermes.js';
import { launch, memoryOf } from './support/phone.js';

const COMPILERS = { 'linux-x64': 'linux64-bin', 'darwin-x64': 'osx-bin', 'darwin-arm64': 'osx-bin' };
const compiler = COMPILERS[`${process.platform}-${process.arch}`];

const server = await startServer({ DATA_DIR: 'memory' });
after(server.close);

test('the bundles run without what Hermes lacks, and without Node’s own globals', () => {
  const { global } = createRuntime();
  const lacking = ['[].toSorted', 'Object.groupBy', 'Map.groupBy', 'Array.fromAsync', '[].values().map'];
  for (const name of [...lacking, 'Intl.ListFormat', 'structuredClone', 'crypto', 'Buffer']) {
    assert.equal(runInContext(`typeof ${name}`, global), 'undefined', name);
  }
});

for (const platform of PLATFORMS) {
  describe(`the ${platform} bundle`, () => {
    test('compiles to Hermes bytecode', { skip: !compiler && 'Hermes has no compiler for this machine' }, async () => {
      const { resolve } = createRequire(join(ROOT, 'app/package.json'));
      const hermesc = join(resolve('hermes-compiler/package.json'), '../hermesc', compiler, 'hermesc');
      const bytecode = join(scratchFolder(), 'main.hbc');
      await promisify(execFile)(hermesc, ['-emit-binary', '-O', '-w', '-out', bytecode, bundleFile(platform)]);
      assert.ok(statSync(bytecode).size > 0);
    });

    test(`signs in on ${platform}, plays a round with no signal through a restart, and sends it when the signal is back`, async (t) => {
      const ana = await server.makeGolfer('Ana Lind');
      const lastWeek = await teeOff(ana);
      await lastWeek.score(holesFrom(1, 18));
      await ana.post(`/rounds/${lastWeek.id}/finish`);
      const strokes = holesFrom(1, 18).map((number) => lastWeek.parOf(number) + (number % 3));
      const rounds = async () => (await ana.get('/rounds')).items;

      const handset = { platform, origin: server.origin, memory: memoryOf() };
      let phone = await launch({ ...handset, path: 'score' });
      t.after(() => phone.quit());
      await phone.press('Sign in to your account');
      await phone.fillIn('Email', ana.email);
      await phone.fillIn('Password', ana.password);
      await phone.press(/^Sign in$/);
      await phone.see('Play again');
      await eventually(() => assert.ok(handset.memory.storage.get('first-tee').includes(`"${lastWeek.courseId}"]`)));

      phone.setSignal(false);
      await phone.press('New round');
      await phone.press('Start round');
      for (const number of holesFrom(1, 18)) {
        await phone.see(new RegExp(`^Hole ${number}$`));
        if (number === 10) {
          phone.quit();
          phone = await launch({ ...handset, path: 'score', hasSignal: false });
          await phone.press('Resume');
        }
        await phone.press(`Ana Lind, strokes ${strokes[number - 1]}`);
        await phone.press(`Save hole ${number}`);
      }
      await phone.press('Finish round');
      await phone.press('Submit for handicap');
      await phone.see('It will be submitted');
      assert.equal((await rounds()).length, 1);

      phone.setSignal(true);
      await phone.see('Submitted for handicap');
      const sent = (await rounds()).filter(({ id }) => id !== lastWeek.id);
      assert.deepEqual(
        sent.map(({ status }) => status),
        ['submitted'],
      );
      const { players } = await ana.get(`/rounds/${sent[0].id}/live`);
      assert.deepEqual(
        players[0].holes.map((hole) => hole.strokes),
        strokes,
      );
    });
  });
}
