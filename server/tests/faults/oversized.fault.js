import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { Readable } from 'node:stream';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { signUp } from '../../../scripts/support/httpCaller.js';
import { startPostgres } from '../../../scripts/support/postgres.js';
import { startServerProcess } from '../../../scripts/support/serverProcess.js';
import { workbookWith } from '../support/testImports.js';
import { blankImage, uploadForm } from '../support/testMedia.js';

const MB = 1024 * 1024;
const HEAP_MB = 128;
const RESIDENT_MB = 400;
// Counted in the server's own processor time, which a busy machine does not stretch.
const SECONDS_TO_REFUSE = 3;

const postgres = await startPostgres({ durable: false });
const server = await startServerProcess({
  DATABASE_URL: postgres.url,
  NODE_OPTIONS: `--max-old-space-size=${HEAP_MB}`,
});
after(() => server.stop().then(postgres.close));
const golfer = await signUp(server.url);

function usage() {
  const fields = readFileSync(`/proc/${server.pid}/stat`, 'utf8').split(') ')[1].split(' ');
  const [, peakKb] = /VmHWM:\s*(\d+)/.exec(readFileSync(`/proc/${server.pid}/status`, 'utf8'));
  return { seconds: (Number(fields[11]) + Number(fields[12])) / 100, peakMb: peakKb / 1024 };
}

/** Sends a body with no stated length, and answers the status, which may come before the body has all gone. */
async function statusOf(path, payload, headers) {
  const encoded = new Response(payload);
  const sent = request(server.url + path, {
    method: 'POST',
    agent: false,
    headers: { authorization: `Bearer ${golfer.token}`, ...Object.fromEntries(encoded.headers), ...headers },
  });
  Readable.fromWeb(encoded.body).pipe(sent.on('error', () => {}));
  const [{ statusCode }] = await once(sent, 'response');
  sent.destroy();
  return statusCode;
}

const json = (text, headers) => statusOf('/rounds', text, { 'content-type': 'application/json', ...headers });
const rounds = (bytes) => statusOf('/me/rounds/import', bytes);
const photo = (bytes) => statusOf('/media', uploadForm(bytes));
const flatPng = (side) => blankImage(side, side).png({ compressionLevel: 1 }).toBuffer();

const OVERSIZED = {
  'a megabyte and a byte of JSON': [413, () => json(' '.repeat(MB + 1))],
  'JSON nested 400,000 deep': [400, () => json('['.repeat(400_000) + ']'.repeat(400_000))],
  'a round of 300,000 players': [413, () => json(JSON.stringify({ players: Array(300_000).fill({}) }))],
  'gzipped JSON that holds 100 MB': [400, () => json(gzipSync(Buffer.alloc(100 * MB)), { 'content-encoding': 'gzip' })],
  'a 20 kB header': [431, () => json('{}', { cookie: 'x'.repeat(20_000) })],
  'a gzip file that holds 100 MB': [413, () => rounds(gzipSync(Buffer.alloc(100 * MB)))],
  'a workbook that holds 30 MB': [413, () => rounds(workbookWith(' '.repeat(30 * MB)))],
  'a workbook with one far cell': [
    413,
    () => rounds(workbookWith('<sheetData><row><c r="XFD1000000"/></row></sheetData>')),
  ],
  'a workbook of a million cells': [
    400,
    () => rounds(workbookWith(`<sheetData><row>${'<c/>'.repeat(1e6)}</row></sheetData>`)),
  ],
  'a workbook of a million rows': [413, () => rounds(workbookWith(`<sheetData>${'<row/>'.repeat(1e6)}</sheetData>`))],
  'a CSV just inside the limits, with no headings': [400, () => rounds(gzipSync('1,2,3,4,5,6,7,8\n'.repeat(130_000)))],
  'a CSV of seven million lines': [413, () => rounds(gzipSync(`${'\n'.repeat(7e6)}x`))],
  'a CSV of seven million cells': [413, () => rounds(gzipSync(`Date,Course\n${','.repeat(7e6)}x`))],
  'a CSV of three million rows': [413, () => rounds(gzipSync(`Date,Course\n${'x\n'.repeat(3e6)}`))],
  'a small image of 144 megapixels': [413, async () => photo(await flatPng(12_000))],
  'an upload of 101 MB': [413, () => photo(Buffer.alloc(101 * MB))],
};

for (const [name, [status, send]] of Object.entries(OVERSIZED)) {
  test(`${name} is refused quickly, in little memory`, async (t) => {
    const before = usage();
    assert.equal(await send(), status);
    const { seconds, peakMb } = usage();
    t.diagnostic(`${(seconds - before.seconds).toFixed(2)} s, ${Math.round(peakMb)} MB at the peak`);
    assert.ok(seconds - before.seconds < SECONDS_TO_REFUSE && peakMb < RESIDENT_MB);
    assert.equal((await golfer.get('/me')).id, golfer.id);
  });
}
