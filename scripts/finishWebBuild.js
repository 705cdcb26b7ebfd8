// Adds to Expo's export: small fonts, the home screen's files, the service worker, and compressed copies.
import { createHash } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { sep } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { build } from 'esbuild';
import { BUILD, cached, fromApp, pruneCache, readBuilt, writeBuilt } from './web/buildFiles.js';
import { writeFonts } from './web/fonts.js';
import { writeHomeScreenFiles } from './web/homeScreen.js';
import { glyphsInUse } from './web/icons.js';

// The map alone is larger than all the rest. A browser's ordinary cache keeps these once they have been used.
const FETCHED_WHEN_USED = /\/maps-|\/home-|-(latin-extended|greek-cyrillic)\./;

const COMPRESSORS = {
  gz: (content) => promisify(gzip)(content, { level: 9 }),
  // The two higher qualities would double the time of a build.
  br: (content) => promisify(brotliCompress)(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
};

const builtFiles = (pattern) =>
  readdirSync(BUILD, { recursive: true })
    .map((name) => name.replaceAll(sep, '/'))
    .filter((name) => pattern.test(name));

async function finishPage() {
  const glyphs = glyphsInUse();
  const [fontFaces, links] = await Promise.all([writeFonts(glyphs), writeHomeScreenFiles()]);
  const icons = `<script id="icons" type="application/json">${JSON.stringify(glyphs)}</script>`;
  const page = String(readBuilt('index.html'));
  writeBuilt('index.html', page.replace('</head>', `${links}<style>${fontFaces}</style>${icons}</head>`));
}

async function writeServiceWorker() {
  const files = builtFiles(/^(_expo|assets)\/.*\.\w+$/).filter((name) => !FETCHED_WHEN_USED.test(name));
  const pageHash = `sha256-${createHash('sha256').update(readBuilt('index.html')).digest('base64')}`;
  const { outputFiles } = await build({
    entryPoints: [fromApp.resolve('./serviceWorker.js')],
    define: { 'self.RELEASE': JSON.stringify({ files, pageHash }) },
    bundle: true,
    minify: true,
    write: false,
  });
  writeBuilt('service-worker.js', outputFiles[0].contents);
}

async function writeCompressed(name, [ending, compress]) {
  const content = readBuilt(name);
  writeBuilt(`${name}.${ending}`, await cached([content, String(compress)], () => compress(content)));
}

await finishPage();
await writeServiceWorker();
const compressible = builtFiles(/\.(js|css|html|ico)$/);
await Promise.all(compressible.flatMap((name) => Object.entries(COMPRESSORS).map((way) => writeCompressed(name, way))));
pruneCache();
