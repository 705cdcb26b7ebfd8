import assert from 'node:assert/strict';
import { test } from 'node:test';
import { routeTable, sendRow } from '../support/routeTable.js';
import { startWorld } from '../support/world.js';
import { spoiled } from './spoil.js';
import { watchTables } from './tableWatch.js';

// BAD_INPUT=all sends every bad value to every field, which takes some minutes.
const IS_THOROUGH = process.env.BAD_INPUT === 'all';
const SEED = 9;

const world = await startWorld();
const table = routeTable(world);
const { paths } = await world.guest.get('/openapi.json');
const changedTables = await watchTables(world.db);

const realIds = [...new Set(JSON.stringify([table, world.stranger]).match(/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g))];
const callerOf = ({ statuses }) => world[Object.keys(statuses).findLast((caller) => statuses[caller] === 200)];
const operationOf = ({ method, path }) => paths[path.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()];
const reads = table.filter((row) => row.method === 'GET' && operationOf(row));

/** Whatever was accepted must not break the pages that show it. */
async function pageBrokenBy(request) {
  const area = `/${request.path.split('/')[1]}`;
  for (const read of reads.filter(({ path }) => (IS_THOROUGH ? path.startsWith(area) : path === area))) {
    const { status } = await sendRow(callerOf(read), read);
    if (status >= 500 || status === 400) return `was accepted, and then ${read.route} answered ${status}`;
  }
}

async function faultIn(request) {
  const { status, body } = await sendRow(callerOf(request), request);
  const changed = await changedTables();
  try {
    if (status >= 500) return `answered ${status}`;
    if (status < 400) return changed.any && (await pageBrokenBy(request));
    if (changed.data.length > 0) return `answered ${status}, and changed ${changed.data}`;
    if (!body.code || !body.message) return `answered ${status} with no message`;
  } finally {
    if (changed.any) await world.reset();
  }
}

for (const [at, row] of table.entries()) {
  const options = { realIds, each: IS_THOROUGH ? Infinity : 2, seed: SEED + 1000 * at };
  const requests = operationOf(row) ? spoiled(row, operationOf(row), options) : [];
  if (requests.length === 0) continue;

  test(`${row.route} takes or cleanly refuses ${requests.length} spoiled requests`, { timeout: 600_000 }, async () => {
    const faults = [];
    for (const request of requests) {
      const fault = await faultIn(request);
      if (fault) faults.push(`${request.change} ${fault}`);
    }
    assert.deepEqual(faults, []);
  });
}
