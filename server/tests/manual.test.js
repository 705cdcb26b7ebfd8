import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { ROOT } from '../../scripts/support/run.js';

const inDocs = readdirSync(join(ROOT, 'docs'), { recursive: true }).map((file) => join('docs', file));
const pages = inDocs.filter((file) => file.endsWith('.md'));
const pictures = inDocs.filter((file) => file.endsWith('.webp'));

const proseOf = (page) => readFileSync(join(ROOT, page), 'utf8').replace(/^```.*?^```/gms, '');

/** A heading's anchor, as GitHub makes it. */
const anchorOf = (heading) =>
  heading
    .toLowerCase()
    .replace(/[^\p{L}\p{N} _-]/gu, '')
    .replaceAll(' ', '-');

const anchorsIn = (page) => [...proseOf(page).matchAll(/^#+ (.+)/gm)].map(([, heading]) => anchorOf(heading));

const linksIn = (page) =>
  [...proseOf(page).matchAll(/\]\((?!\w+:)([^)#]*)#?([^)]*)\)/g)].map(([, path, anchor]) => ({
    page,
    file: path ? join(dirname(page), path) : page,
    anchor,
  }));

const links = ['README.md', 'CHANGELOG.md', 'LOOK.md', ...pages].flatMap(linksIn);
const leftOutOf = (someLinks, files) => files.filter((file) => !someLinks.some((link) => link.file === file));

test('every link in the manual leads to a file, and to a heading if it names one', () => {
  const isBroken = ({ file, anchor }) => !existsSync(join(ROOT, file)) || (anchor && !anchorsIn(file).includes(anchor));
  assert.deepEqual(links.filter(isBroken), []);
});

test('the README lists every page, and every picture is shown', () => {
  assert.deepEqual(leftOutOf(linksIn('README.md'), pages), []);
  assert.deepEqual(leftOutOf(links, pictures), []);
});
