import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { getPinnedFile } from '../../src/importers/directory/pinnedFile.js';
import { runImport } from '../../src/importers/runImport.js';
import { scratchFolder } from '../support/scratchFolder.js';

const CONTENT = 'name\nFern Gully';

const ANSWERS = {
  mirror: (response) => response.end(CONTENT),
  missing: (response) => response.writeHead(404).end(),
  endless: (response) => response.write(Buffer.alloc(2e6)),
  broken: (response) => response.write('na', () => response.destroy()),
};
const server = createServer(({ url }, response) => ANSWERS[url.split('/')[1]](response)).listen(0, '127.0.0.1');
await once(server, 'listening');
after(() => server.close().closeAllConnections());
const address = `http://127.0.0.1:${server.address().port}`;

test('a pinned file comes from a folder or an address', async () => {
  const file = { name: 'list.csv', size: CONTENT.length, sha256: createHash('sha256').update(CONTENT).digest('hex') };
  const folder = scratchFolder();
  writeFileSync(join(folder, file.name), CONTENT);
  for (const from of [folder, `${address}/mirror/`]) assert.equal(String(await getPinnedFile(file, from)), CONTENT);
});

test('a failed or wrong download says why, before the database is touched', async () => {
  const reasons = {
    [`${address}/mirror`]: 'its SHA-256 hash is',
    [`${address}/missing`]: 'answered 404',
    [`${address}/endless`]: 'longer than',
    [`${address}/broken`]: 'closed',
    [scratchFolder()]: 'no such file',
  };
  for (const [from, reason] of Object.entries(reasons)) {
    const message = new RegExp(`1\\.0\\.0\\.csv\\.gz, and nothing was changed.*${reason}`, 's');
    await assert.rejects(runImport(null, 'open-data', [], { from }), message);
  }
});

test('open data takes no file, and every other kind needs one', async () => {
  await assert.rejects(runImport(null, 'open-data', ['list.csv'], { from: scratchFolder() }), /takes no files/);
  await assert.rejects(runImport(null, 'courses', []), /Name the file/);
});
