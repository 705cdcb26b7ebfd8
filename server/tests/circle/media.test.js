import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import sharp from 'sharp';
import { addMedia } from '../../src/features/media/addMedia.js';
import { fileKey, nameIn } from '../../src/features/media/names.js';
import { insertMedia } from '../../src/features/media/store.js';
import { sweepMedia } from '../../src/features/media/sweep.js';
import { runDocsSql } from '../support/docsSql.js';
import { scratchFolder } from '../support/scratchFolder.js';
import { assertRefused, startApi } from '../support/testApi.js';
import { listCourse } from '../support/testCourses.js';
import { blankImage, clip, sendUpload, storedFiles, unsigned, upload } from '../support/testMedia.js';

const TEN_MB = 10 * 1024 * 1024;

const { app, db, golfer, guest } = await startApi();
const [ann, ben] = [await golfer('Ann'), await golfer('Ben')];
const statusFor = async (reader, url) => (await reader.send('GET', url)).status;
const padded = async (size) => Buffer.concat([await blankImage().jpeg().toBuffer()], size);

test('a photo is turned upright, loses its location and gets a thumbnail', async () => {
  const taken = await blankImage(1600, 1200)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '56/1 20/1 36/1' } })
    .jpeg()
    .toBuffer();
  assert.ok((await sharp(taken).metadata()).exif);
  const url = await upload(ann, taken);

  const full = await sharp(await guest.get(url)).metadata();
  assert.deepEqual([full.format, full.width, full.height, full.exif], ['jpeg', 1200, 1600, undefined]);
  const small = await sharp(await guest.get(`${url}&size=small`)).metadata();
  assert.deepEqual([small.width, small.height, small.exif], [600, 800, undefined]);
});

test('a phone video keeps its sound and its way up, and loses its location', async () => {
  const filmed = clip('portrait-with-location.mov');
  assert.ok(filmed.includes('56.3433'));
  const { body, headers } = await guest.send('GET', await upload(ann, filmed));

  assert.equal(headers['content-type'], 'video/mp4');
  assert.ok(!body.includes('56.3433'));
  const video = new Input({ source: new BufferSource(body), formats: ALL_FORMATS });
  assert.equal(await (await video.getPrimaryVideoTrack()).getDisplayHeight(), 160);
  assert.ok(await video.getPrimaryAudioTrack());
});

test('10 MB and 60 seconds are taken, and a byte or a second more is not', async () => {
  assert.match(await upload(ann, await padded(TEN_MB)), /\.jpg\?/);
  await assertRefused(sendUpload(ann, await padded(TEN_MB + 1)), 413, /over 10 MB/);
  assert.match(await upload(ann, clip('60-seconds.mp4')), /\.mp4\?/);
  await assertRefused(sendUpload(ann, clip('61-seconds.mp4')), 400, /61 seconds long/);
});

test('a file is judged by its bytes, not its name', async () => {
  const photo = await blankImage(400, 300).png().toBuffer();
  assert.match(await upload(ann, photo), /\.png\?/);
  await assertRefused(sendUpload(ann, '<svg xmlns="http://www.w3.org/2000/svg"/>'), 400, /Choose a JPEG/);
  await assertRefused(sendUpload(ann, ''), 400, /Choose a JPEG/);
  await assertRefused(sendUpload(ann, photo.subarray(0, 200)), 400, /damaged/);
  await assertRefused(sendUpload(ann, clip('60-seconds.mp4').subarray(0, 500)), 400, /damaged/);
  await assertRefused(sendUpload(ann, photo, { field: 'picture' }), 400, /named "file"/);
  await assertRefused(ann.send('POST', '/media', {}), 400, /named "file"/);
  await assertRefused(sendUpload(guest, photo), 401);
});

test("a video's poster is its thumbnail, and must be an image", async () => {
  const video = clip('portrait-with-location.mov');
  const url = await upload(ann, video, await blankImage(1080, 1920).jpeg().toBuffer());
  const poster = await sharp(await guest.get(`${url}&size=small`)).metadata();
  assert.deepEqual([poster.width, poster.height], [450, 800]);
  await assertRefused(sendUpload(ann, video, { poster: video }), 400, /poster must be an image/);
});

test('a small file that claims a vast picture is refused', async () => {
  const photo = await blankImage().jpeg().toBuffer();
  const frame = photo.indexOf(Buffer.from([0xff, 0xc0]));
  for (const side of [5, 7]) photo.writeUInt16BE(20000, frame + side);
  await assertRefused(sendUpload(ann, photo), 413, /64 megapixels/);
});

test('a player can ask for part of a video', async () => {
  const url = await upload(ann, clip('60-seconds.mp4'));
  const whole = await guest.get(url);
  const part = await guest.send('GET', url, undefined, { range: 'bytes=10-19' });
  assert.deepEqual([part.status, part.headers['content-range']], [206, `bytes 10-19/${whole.length}`]);
  assert.deepEqual(part.body, whole.subarray(10, 20));
  assert.deepEqual((await guest.send('GET', url, undefined, { range: 'bytes=-5' })).body, whole.subarray(-5));
  await assertRefused(guest.send('GET', url, undefined, { range: `bytes=${whole.length}-` }), 416);
});

test('an upload opens only for its uploader, or by a link that is intact and in date', async () => {
  const [url, other] = [await upload(ann), await upload(ann)];
  const { stale } = await db.one(`select $1 || '?expires=1000&signature=' || media_signature($2, 1000) as stale`, [
    unsigned(url),
    nameIn(url),
  ]);
  assert.equal(await statusFor(ann, unsigned(url)), 200);
  assert.equal(await statusFor(ben, url), 404);
  const forged = [url.replace('expires=', 'expires=1'), url.replace(nameIn(url), nameIn(other))];
  for (const link of [unsigned(url), stale, ...forged]) assert.equal(await statusFor(guest, link), 404, link);
});

test('an avatar is shown to golfers and not to guests, and the one before it is erased', async () => {
  const [first, second] = [await upload(ann), await upload(ann)];
  await ann.put('/me/avatar', { url: first });
  const { avatarUrl } = await ann.put('/me/avatar', { url: second });
  assert.equal(await statusFor(ben, avatarUrl), 200);
  assert.deepEqual(await storedFiles(app, first), []);
  await assertRefused(ben.send('PUT', '/me/avatar', { url: second }), 400);

  await listCourse(db, { name: 'Avatar Links' });
  const [{ id }] = (await guest.get('/courses')).items;
  await ann.put(`/courses/${id}/review`, { stars: 5, text: 'Fine greens.' });
  const avatarFor = async (reader) => (await reader.get(`/courses/${id}/reviews`)).items[0].author.avatarUrl;
  assert.equal(unsigned(await avatarFor(ben)), unsigned(second));
  assert.equal(await avatarFor(guest), null);
});

test("a day-old upload that was never posted is swept away, and the editor's file stays", async () => {
  const path = join(scratchFolder(), 'hole.png');
  await blankImage().toFile(path);
  const [editors, forgotten] = [await addMedia(app, path), await upload(ann)];
  await db.run(`update media set created_at = now() - interval '25 hours'`);
  const fresh = await upload(ann);
  await sweepMedia(app);

  assert.deepEqual(await storedFiles(app, forgotten), []);
  assert.equal(await statusFor(ann, fresh), 200);
  assert.equal(editors, unsigned(editors));
  assert.equal(await statusFor(guest, editors), 200);
});

test("the manual's SQL erases a news item's files unless they are used elsewhere, or one file everywhere", async () => {
  const urls = [];
  for (const name of ['OWN.jpg', 'FIRST.jpg', 'SECOND.jpg', 'HOLE.jpg']) {
    await app.files.put(fileKey(name), await blankImage().jpeg().toBuffer());
    urls.push(await insertMedia(db, { name, kind: 'image', width: 40, height: 30, bytes: 300 }));
  }
  const [own, first, second, hole] = urls;
  const statuses = () => Promise.all(urls.map((url) => statusFor(guest, url)));
  await runDocsSql(db, 'news.md', 'An article');
  await db.run('update news_items set media_urls = $1', [urls]);
  await runDocsSql(db, 'news.md', 'An album');
  await db.run('insert into holes (course_id, number, guide_image_url) values ($1, 1, $2), ($1, 2, $3)', [
    await listCourse(db),
    hole,
    first,
  ]);

  await runDocsSql(db, 'news.md', 'Taking an item down');
  assert.deepEqual(await statuses(), [404, 200, 200, 200]);
  await runDocsSql(db, 'news.md', 'Erasing one file');
  assert.deepEqual(await statuses(), [404, 404, 200, 200]);
  assert.deepEqual((await guest.get('/news')).items[0].mediaUrls, [second]);
  assert.deepEqual(await db.all('select from holes where guide_image_url = $1', [first]), []);

  await sweepMedia(app);
  assert.deepEqual([await storedFiles(app, own), await storedFiles(app, first)], [[], []]);
});
