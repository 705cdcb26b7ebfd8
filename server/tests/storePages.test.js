import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { readConfig } from '../src/config.js';
import { scratchFolder } from './support/scratchFolder.js';
import { assertRefused, startApi } from './support/testApi.js';

const FINGERPRINT = Array(32).fill('6D').join(':');
const LINK_FILES = ['/.well-known/apple-app-site-association', '/.well-known/assetlinks.json'];

/** Each table that holds a golfer's id, under the words with which the privacy page owns up to it. */
const DISCLOSED = {
  'Your account': 'sessions identities password_resets email_confirmations',
  'Your rounds': 'rounds round_players round_tags board_scores',
  'Your handicap': 'handicap_records past_scores',
  Imports: 'round_imports',
  'Tournaments and series': 'tournaments tournament_entries entry_corrections series series_members',
  'Links to watch or score': 'pass_holders claims',
  'Shared cards and marks': 'course_changes',
  'Your own courses, tees and hole notes': 'courses tee_sets former_tee_ids hole_notes',
  'Reviews, tips and the forum': 'reviews hole_tips forum_threads forum_replies',
  'Your circle': 'friendships blocks notifications groups group_members group_admissions',
  'posts, with their photos': 'posts media post_tags post_likes comments',
  Bookings: 'bookings',
  'Votes, quiz scores and reports': 'poll_votes tip_votes quiz_attempts reports',
};

const PAGES_DIR = scratchFolder();
writeFileSync(join(PAGES_DIR, 'terms.md'), '\uFEFF# Règlement\r\n\r\nNo denim at {{operator}}.\r\n');

const { db, guest } = await startApi();
const { guest: atClub } = await startApi({
  PAGES_DIR,
  OPERATOR_NAME: 'Pitch & <Putt>',
  SUPPORT_EMAIL: 'help@example.com',
  IOS_APP_ID: 'ABCDE12345.org.example.golf',
  ANDROID_PACKAGE: 'org.example.golf',
  ANDROID_CERT_SHA256: `${FINGERPRINT.toLowerCase()}, ${FINGERPRINT}`,
});
const pageAt = async (reader, path) => String(await reader.get(path));

test('with nothing set up, anyone can read each page whole, and one leads to deleting an account', async () => {
  for (const path of ['/privacy', '/terms', '/support', '/delete-account']) {
    const { headers, body } = await guest.send('GET', path);
    assert.equal(headers['content-type'], 'text/html; charset=utf-8');
    assert.match(String(body), /<h1>/);
    assert.doesNotMatch(String(body), /\{\{|undefined/);
  }
  assert.match(await pageAt(guest, '/delete-account'), /href="\/app\/profile\/delete"/);
});

test("the operator's name and address fill the pages as text, and their own file replaces one", async () => {
  assert.match(await pageAt(atClub, '/terms'), /<h1>Règlement<\/h1>\s*<p>No denim at Pitch &amp; &lt;Putt&gt;\./);
  assert.match(await pageAt(atClub, '/support'), /href="mailto:help@example\.com"/);
});

test('the privacy page covers every table that refers to a golfer', async () => {
  const tables = await db.all(
    `select distinct conrelid::regclass::text as name from pg_constraint where confrelid = 'users'::regclass`,
  );
  const covered = Object.values(DISCLOSED).flatMap((names) => names.split(' '));
  assert.deepEqual(
    tables.filter(({ name }) => !covered.includes(name)),
    [],
  );
  const page = await pageAt(guest, '/privacy');
  assert.deepEqual(
    Object.keys(DISCLOSED).filter((words) => !page.includes(words)),
    [],
  );
});

test('accepting the terms is recorded, and a program that sends no acceptance still gets its account', async () => {
  for (const acceptsTerms of [true, undefined]) {
    const account = { email: `${acceptsTerms}@example.com`, password: 'a sample phrase', create: true, acceptsTerms };
    const { user } = await guest.post('/auth/email', account);
    const { termsAcceptedAt } = await db.one('select terms_accepted_at from users where id = $1', [user.id]);
    assert.equal(Boolean(termsAcceptedAt), Boolean(acceptsTerms));
  }
});

test("the link files name the operator's apps, and are not served until there are some", async () => {
  const [apple, google] = await Promise.all(LINK_FILES.map((path) => atClub.get(path)));
  const components = ['/app/join/*', '/app/golfers/*', '/app/pass*', '/app/courses/*'].map((path) => ({ '/': path }));
  assert.deepEqual(apple, { applinks: { details: [{ appIDs: ['ABCDE12345.org.example.golf'], components }] } });
  assert.deepEqual(google, [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'org.example.golf',
        sha256_cert_fingerprints: [FINGERPRINT, FINGERPRINT],
      },
    },
  ]);

  for (const path of LINK_FILES) await assertRefused(guest.send('GET', path), 404);
  assert.throws(() => readConfig({ IOS_APP_ID: 'org.example.golf' }), /ABCDE12345/);
  assert.throws(() => readConfig({ ANDROID_CERT_SHA256: FINGERPRINT.slice(0, 59) }), /32 pairs/);
});
