import { capitalised } from '../Common/wording.helper';
import { UNIT_MARKS } from './courseText.helper';

const LISTED_SOURCES = { directory: 'From open data', editor: 'Listed by the editor', golfer: 'From a golfer' };

export function teeSourceText(tee) {
  if (tee.proposedFor)
    return `Your correction, ${tee.listedTee?.source === 'editor' ? 'sent to the editor' : 'until others agree'}`;
  if (tee.own) return tee.private === false ? 'Shared by you, not yet confirmed' : 'Yours, not shared';
  const source = LISTED_SOURCES[tee.source];
  if (tee.confirmations > 0) return `${source}, confirmed by ${tee.confirmations}`;
  return tee.source === 'golfer' && !tee.private ? `${source}, not yet confirmed` : source;
}

export const savedText = ({ shared }) => (shared ? 'Saved and shared. Thank you.' : 'Saved. Only you see it.');

const FIGURE_NAMES = {
  courseRating: 'rating',
  slope: 'slope',
  frontRating: 'front nine rating',
  frontSlope: 'front nine slope',
  backRating: 'back nine rating',
  backSlope: 'back nine slope',
  par: 'par',
  strokeIndex: 'stroke index',
};

function figureText({ figure, number }, value) {
  if (figure === 'holeCount') return `${value} holes`;
  const shown = (figure.endsWith('Rating') ? value?.toFixed(1) : value) ?? '–';
  const text = UNIT_MARKS[figure] ? `${shown} ${UNIT_MARKS[figure]}` : `${FIGURE_NAMES[figure]} ${shown}`;
  return number ? `Hole ${number}: ${text}` : capitalised(text);
}

/** One side of a proposal, `listed` or `proposed`, a figure to a line, with lengths in the golfer's unit. */
export function proposalSide({ differences }, side, unit) {
  const inUnit = differences.filter(({ figure }) => !UNIT_MARKS[figure] || figure === unit);
  return (inUnit.length > 0 ? inUnit : differences).map((each) => figureText(each, each[side])).join('\n');
}
