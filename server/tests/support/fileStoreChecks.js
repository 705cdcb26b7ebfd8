import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { buffer, text } from 'node:stream/consumers';
import { test } from 'node:test';

export async function keysIn(files) {
  const keys = [];
  for await (const key of files.list()) keys.push(key);
  return keys.sort();
}

/** What the disk and an S3 bucket must do alike. */
export function checkFileStore(files) {
  test('a file comes back whole, or any range of it, until it is deleted', async () => {
    assert.deepEqual(await keysIn(files), []);
    const video = randomBytes(3_000_000);
    await files.put('ab/swing.mp4', new Blob([video]));
    await files.put('card.txt', Buffer.from('eighteen holes'));

    assert.ok(video.equals(await buffer(await files.get('ab/swing.mp4'))));
    assert.equal(await files.size('ab/swing.mp4'), video.length);
    assert.equal(await text(await files.get('card.txt', { start: 0, end: 4 })), 'eight');
    assert.equal(await text(await files.get('card.txt', { start: 9 })), 'holes');
    assert.deepEqual(await keysIn(files), ['ab/swing.mp4', 'card.txt']);

    for (const key of ['ab/swing.mp4', 'card.txt', 'card.txt']) await files.delete(key);
    assert.deepEqual(
      [await files.get('card.txt'), await files.size('card.txt'), await keysIn(files)],
      [null, null, []],
    );
  });

  test('a key cannot reach outside the store', async () => {
    for (const key of ['../secret', 'a/../../b', '/a', 'a\\b', 'a?acl', '.draft', '']) {
      await assert.rejects(files.get(key), /cannot name a stored file/);
      await assert.rejects(files.put(key, Buffer.from('x')), /cannot name a stored file/);
    }
  });
}
