import { dotted } from '@golf-community/rules/common/format';
import { eventFormatName, isMatchPlay } from '@golf-community/rules/tournaments/eventFormat';
import { PAPERS } from '@golf-community/rules/tournaments/papers';
import { scorecards } from './cards.js';
import { results } from './results.js';
import { cartSigns, teeSheetByName, teeSheetByTime } from './starts.js';

const CONTENTS = { scorecards, teeSheetByTime, teeSheetByName, cartSigns, results };

function factsOf(event) {
  const day = new Date(event.date).toLocaleDateString('en-GB', { dateStyle: 'full', timeZone: 'UTC' });
  // A match's usual allowance depends on how many are in it.
  const isOneAllowance = !(isMatchPlay(event) && event.allowanceFollows);
  return dotted([
    event.courseName,
    day,
    eventFormatName(event),
    isOneAllowance && event.allowance < 100 && `${event.allowance}% allowance`,
  ]);
}

/** All that a paper says, as plain data for the thread that draws it. `day` is the standings with their `flights`. */
export const paperContent = (day, { kind, unit }) => ({
  title: PAPERS[kind].name,
  event: { name: day.event.name, facts: factsOf(day.event) },
  ...CONTENTS[kind](day, { unit }),
});
