import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from '../../src/config.js';
import { openFiles } from '../../src/storage/files.js';
import { checkFileStore, keysIn } from '../support/fileStoreChecks.js';
import { startSeaweed } from '../support/seaweed.js';

const settings = await startSeaweed();
const filesWith = (changes) => openFiles(readConfig({ ...settings, ...changes }));
const files = filesWith({});

checkFileStore(files);

test('a list goes on past the thousand keys of one page', async () => {
  const keys = Array.from({ length: 1050 }, (_, index) => `${index % 7}/${index}.jpg`);
  for (const key of keys) await files.put(key, Buffer.from(key));
  assert.deepEqual(await keysIn(files), keys.sort());
});

test('a wrong secret is an error, never a missing file', async () => {
  await assert.rejects(filesWith({ S3_SECRET_ACCESS_KEY: 'wrong' }).get('0/0.jpg'), /403/);
});
