import { awardedResult, holePointsGame, playerChoices } from './holePoints.js';
import { distanceText } from './measures.js';
import { isPast } from './sides.js';
import { PER_POINT } from './stakes.js';

/**
 * A prize for one tee shot on each named hole. Players claim it in turn, as they would move a marker on the course, and
 * a claim carries its `turn` so that the order in which phones find signal decides nothing.
 */
export function claimGame({ name, rule, measure, better, usualHoles, usualText, ...game }) {
  const namedAmong = (holes, options) =>
    holes.map(({ number }) => number).filter((number) => (options.holes ?? usualHoles(holes)).includes(number));
  const isNamed = (number, { options }, [player]) => (options.holes ?? usualHoles(player.tee.holes)).includes(number);

  /** The best measurement, or the latest claim if any is unmeasured. */
  function bestOf(inTurn) {
    if (inTurn.some(({ distance }) => distance === null)) return inTurn.at(-1);
    const best = better(...inTurn.map(({ distance }) => distance));
    return inTurn.find(({ distance }) => distance === best);
  }

  /** Of two claims made unseen, the later card's is later. */
  function holderOf(claims, players) {
    const byCard = [...players].sort((a, b) => a.card - b.card).map(({ id }) => id);
    const inTurn = [...claims].sort((a, b) => a.turn - b.turn || byCard.indexOf(a.claim) - byCard.indexOf(b.claim));
    return bestOf(inTurn)?.claim;
  }

  const wonInField = ({ holes, options, entries, callsOn }) =>
    namedAmong(holes, options).map((number) => {
      const best = bestOf(callsOn(number).flatMap((inFlight) => [...inFlight].sort((a, b) => a.turn - b.turn)));
      const holder = best && entries.find(({ playerId }) => playerId === best.claim);
      return { number, entryId: holder?.id ?? null, name: holder?.name ?? null, distance: best?.distance ?? null };
    });

  function offer(hole) {
    const { number, result, players, made } = hole;
    if (!isNamed(number, result, players)) return null;
    const holderId = holderOf(made, players);
    const turn = Math.max(0, ...made.map((claim) => claim.turn)) + 1;
    const choices = playerChoices('claim', hole).map(({ label, call }) => ({
      label,
      call: { ...made.find(({ claim }) => claim === call.claim), ...call, turn },
      chosen: call.claim === holderId,
    }));
    if (result.acrossField) return { prompt: `${name}: best in the field so far?`, measure, choices };
    const isHeldElsewhere = holderId && !choices.some(({ chosen }) => chosen);
    return { prompt: isHeldElsewhere ? `${name}: ${hole.nameOf(holderId)} has it` : name, measure, choices };
  }

  function pointsOn(contest, number) {
    const { sides, players, order } = contest;
    const isDecided = isNamed(number, contest, players) && players.every((player) => isPast(player, number, order));
    const holderId = isDecided && holderOf(contest.callsOn(number, 'claim'), players);
    return sides.map(([player]) => Number(player.id === holderId));
  }

  return holePointsGame({
    name,
    rule,
    unit: 'hole',
    heading: 'Won',
    alone: true,
    players: [2],
    readsNoScores: true,
    isGross: () => true,
    options: { holes: { kind: 'holes', label: 'Holes', usual: null, usualText } },
    calls: {
      claim: {
        each: true,
        details: { distance: 'number', turn: 'number' },
        meaning: ({ distance }) => distance,
        text: (who) => `${who} claimed it`,
        offer,
      },
    },
    stakes: () => ({ ...PER_POINT, label: 'Stake a hole', rule: 'Everyone else pays it to the winner of each hole.' }),
    result: awardedResult(pointsOn),
    acrossField: {
      rule,
      measure,
      numbers: namedAmong,
      winners: wonInField,
      text: ({ distance }, { unit }) => (distance === null ? null : distanceText(distance, measure, unit)),
    },
    ...game,
  });
}
