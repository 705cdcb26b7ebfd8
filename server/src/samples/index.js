import { readdirSync } from 'node:fs';

const KINDS = new URL('kinds/', import.meta.url);

/** Each file in `kinds/` exports `add(tx)`, which can be run again, and `remove(tx)`. They are added in name order. */
const loadKinds = () =>
  Promise.all(
    readdirSync(KINDS)
      .sort()
      .map((file) => import(new URL(file, KINDS))),
  );

const recordDecision = (tx) => tx.run('insert into samples_decided default values on conflict do nothing');

async function addEveryKind(tx) {
  for (const kind of await loadKinds()) await kind.add(tx);
}

export const addSamples = (db) =>
  db.transaction(async (tx) => {
    await recordDecision(tx);
    await addEveryKind(tx);
  });

export const removeSamples = (db) =>
  db.transaction(async (tx) => {
    await recordDecision(tx);
    for (const kind of (await loadKinds()).reverse()) await kind.remove(tx);
  });

/** Only the first start of an empty embedded database gets samples without asking. */
export async function addSamplesOnFirstStart(db, config) {
  if (config.DATABASE_URL) return;
  await db.transaction(async (tx) => {
    const isFirstStart = await recordDecision(tx);
    const { isEmpty } = await tx.one(
      'select not exists (select from courses) and not exists (select from users) as is_empty',
    );
    if (isFirstStart && isEmpty) await addEveryKind(tx);
  });
}
