import { fieldToDraw, isStillIn } from '@golf-community/rules/series/standings';
import { asOrganiser } from '../tournaments/store.js';
import { followLink } from './memberEntries.js';
import { addRound } from './rounds.js';
import { seriesReader } from './standings.js';
import { lockSeries, versionsFor } from './store.js';

/** What tournaments need of series. Standings are read before a transaction begins, as their reader has its own queries. */
export function seriesPlay(db, readStandings) {
  const readSeries = seriesReader(db, readStandings);
  return {
    readSeries,
    followLink,

    async addRound(request, userId) {
      const { rows } = await readSeries(await versionsFor(db, request.seriesId, userId));
      const outIds = rows.filter((row) => !isStillIn(row)).map((row) => row.memberId);
      return db.transaction(async (tx) => {
        const series = asOrganiser(await lockSeries(tx, request.seriesId, userId), userId);
        return addRound(tx, series, { ...request, outIds }, userId);
      });
    },

    /** Answers `arrange(entries)`, which gives those to draw in this round, going by the rounds before it. */
    async drawArranger(event, order, userId) {
      const { rounds, ...versions } = await versionsFor(db, event.seriesId, userId);
      const earlier = rounds.slice(
        0,
        rounds.findIndex(({ id }) => id === event.id),
      );
      const { rows } = await readSeries({ ...versions, rounds: earlier });
      return (entries) => fieldToDraw(entries, rows, order === 'standing');
    },
  };
}
