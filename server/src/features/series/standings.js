import { roundResults } from '@golf-community/rules/series/roundResults';
import { seriesStandings } from '@golf-community/rules/series/standings';
import { LRUCache } from 'lru-cache';
import { found } from '../../http/refusals.js';
import { findSeries, listMembers } from './store.js';

const CACHED_ROSTERS = 200;
const CACHED_RESULTS = 50_000;

/**
 * Answers `readSeries(versions)`, the board of a series at its `visibleVersions`. Rosters and rounds are remembered by
 * version, so a new score costs the reading of one round.
 */
export function seriesReader(db, readStandings) {
  const keptRosters = new LRUCache({ max: CACHED_ROSTERS });
  const keptRounds = new LRUCache({
    maxSize: CACHED_RESULTS,
    sizeCalculation: ({ value }) => 1 + (value.results?.size ?? value.matches.length),
  });

  async function current(cache, id, version, read) {
    const kept = cache.get(id);
    if (kept?.version === version) return kept.value;
    const value = await read();
    cache.set(id, { version, value });
    return value;
  }

  return async function readSeries(versions) {
    const series = await current(keptRosters, versions.id, versions.version, async () => ({
      ...found(await findSeries(db, versions.id), 'series'),
      members: await listMembers(db, versions.id),
    }));
    const { name, scoring, options, finished } = series;
    const rounds = [];
    for (const { id, version, weight } of versions.rounds) {
      const read = async () => roundResults(await readStandings(id), series);
      rounds.push({ ...(await current(keptRounds, id, `${version} ${options.net} ${options.nassau}`, read)), weight });
    }
    return { name, scoring, options, finished, ...seriesStandings(series, rounds) };
  };
}
