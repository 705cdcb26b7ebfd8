import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { text } from 'node:stream/consumers';
import { invalid } from '../../http/refusals.js';

const GOLF = ['nwr/leisure=golf_course', 'nwr/golf=hole,green,tee,fairway,bunker,water_hazard,lateral_water_hazard'];
const WATER = ['wr/natural=water'];
// Left to itself, osmium gives every closed way twice: as a line and as an area.
const EXPORT_SETTINGS = { attributes: { type: true, id: true }, linear_tags: ['golf=hole'], area_tags: null };

/** Newer releases of `readline` also break at U+2028, which a mapper's text can hold. */
async function* linesOf(stream) {
  let begun = '';
  for await (const chunk of stream.setEncoding('utf8')) {
    const lines = chunk.split('\n');
    lines[0] = begun + lines[0];
    begun = lines.pop();
    yield* lines.filter(Boolean);
  }
}

async function* osmium(...args) {
  const child = spawn('osmium', [...args, '--no-progress'], { stdio: ['ignore', 'pipe', 'pipe'] });
  await once(child, 'spawn').catch(() => {
    throw invalid('Reading .osm.pbf needs osmium. Install the osmium-tool package, with apt or Homebrew.');
  });
  const ended = Promise.all([once(child, 'close'), text(child.stderr)]);
  try {
    yield* linesOf(child.stdout);
    const [[status], complaint] = await ended;
    if (status !== 0) throw invalid(`osmium could not read that file. ${complaint.trim()}`);
  } finally {
    child.kill();
  }
}

/** The golf and then the water of an .osm.pbf, as GeoJSON features, one at a time. */
export async function* featuresOfPbf(path) {
  const folder = await mkdtemp(join(tmpdir(), 'golf-region-'));
  const [extract, settings] = [join(folder, 'extract.osm.pbf'), join(folder, 'export.json')];
  try {
    await writeFile(settings, JSON.stringify(EXPORT_SETTINGS));
    for (const tags of [GOLF, WATER]) {
      await osmium('tags-filter', '-F', 'pbf', '--remove-tags', '-O', '-o', extract, resolve(path), ...tags).next();
      const format = ['-f', 'geojsonseq', '-x', 'print_record_separator=false'];
      for await (const line of osmium('export', extract, '-c', settings, ...format)) yield JSON.parse(line);
    }
  } finally {
    await rm(folder, { recursive: true });
  }
}
