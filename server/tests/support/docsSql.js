import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

/** The `sql` blocks of a page in docs/operating/, in order, each with the heading that it stands under. */
function sqlBlocksOf(page) {
  const text = readFileSync(new URL(`../../../docs/operating/${page}`, import.meta.url), 'utf8');
  return text
    .split(/^#+ /m)
    .flatMap((section) =>
      [...section.matchAll(/^```sql\n(.*?)^```/gms)].map(([, sql]) => ({ heading: section.split('\n')[0], sql })),
    );
}

/** Runs a page's SQL as an editor would paste it: every block in order, or just those under one heading. */
export async function runDocsSql(db, page, heading) {
  const blocks = sqlBlocksOf(page).filter((block) => !heading || block.heading === heading);
  assert.ok(blocks.length, `docs/operating/${page} has no SQL${heading ? ` under "${heading}"` : ''}`);
  const results = [];
  for (const { sql } of blocks) results.push(await db.script(sql));
  return results;
}
