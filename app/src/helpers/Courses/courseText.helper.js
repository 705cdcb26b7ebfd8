import { isRated } from '@golf-community/rules/courses/tees';
import { plainTeePaint, teePaints } from '../../theme';
import { countryName } from '../Common/countries.helper';
import { counted, grouped } from '../Common/wording.helper';

const KM_PER_MILE = 1.609344;

export const UNIT_MARKS = { yards: 'yd', metres: 'm' };

export const formatLength = (length, unit) => (length == null ? null : `${grouped(length)} ${UNIT_MARKS[unit]}`);

/** Miles for a golfer who plays in yards, and kilometres for one who plays in metres. */
export function formatJourney(km, unit) {
  const [distance, mark] = unit === 'yards' ? [km / KM_PER_MILE, 'mi'] : [km, 'km'];
  return `${distance < 9.95 ? distance.toFixed(1) : grouped(Math.round(distance))} ${mark}`;
}

export const placeOf = ({ town, region, country }) =>
  [...new Set([town, region, countryName(country)])].filter(Boolean).join(', ');

export const reviewCountText = (count) => `${grouped(count)} ${count === 1 ? 'review' : 'reviews'}`;

export const ratingText = (tee) => (isRated(tee) ? `${tee.courseRating.toFixed(1)} / ${tee.slope}` : 'Not rated');

export function teePaint(name) {
  const words = name.toLowerCase().split(/[^a-z]+/);
  const colour = words.find((word) => Object.hasOwn(teePaints, word));
  return teePaints[colour] ?? plainTeePaint;
}

export function strokesText(strokes) {
  if (!strokes) return null;
  const count = counted(Math.abs(strokes), 'stroke');
  return strokes > 0 ? `You get ${count}` : `You give ${count}`;
}

const LAYOUT_LABELS = { front: 'Front nine', back: 'Back nine', twice: '18, twice round' };

export const layoutOptions = (layouts, tee) =>
  layouts.map((value) => ({ value, label: LAYOUT_LABELS[value] ?? `All ${tee.holes.length}` }));
