import { UNNAMED_TEE } from '../../features/courses/teeSets.js';

const GENDERS = {
  women: /^(wom[ae]ns?|lad(y|ys|ies)|female|damen|dames|w|l|f)$/,
  men: /^(mens?|gents?|male|herren|messieurs)$/,
};
const UNITS = { metres: /^(metres?|meters?|mtrs?)$/, yards: /^(yards?|yds?|yardages?)$/ };

// The first that fits wins, so "Slope rating" is a slope. What is left of the label names a tee.
const KINDS = {
  other: /\b(pace|time|depth|pins?)\b/,
  ratingAndSlope: /\b((course )?rating slope|cr (slope|sr))\b/,
  slope: /\b(slope( rating)?|sr)\b/,
  rating: /\b(course rating|rating|c ?r|sss)\b/,
  strokeIndex: /\b(stroke ?index|handicap( index)?|strokes?|index|[sh] ?i|handi|hn?d?ca?p|h cap|vorgabe)\b/,
  par: /\bpars?\b/,
  out: /^(out|front( 9| nine))$/,
  in: /^(in|back( 9| nine))$/,
  total: /^(totals?|tot|tl)$/,
  hole: /^(holes?( no| number| nr)?|no|nr|number|loch|bahn|trou|hoyo)$/,
};

const wordsIn = (text) =>
  text
    .toLowerCase()
    .replace(/['’]/g, '')
    .match(/[\p{L}\p{N}]+/gu) ?? [];
const keyFitting = (patterns, words) =>
  Object.keys(patterns).find((key) => words.some((word) => patterns[key].test(word)));
const isQualifier = (word) => word === 'm' || keyFitting({ ...GENDERS, ...UNITS }, [word]);

export const unitIn = (text) => keyFitting(UNITS, wordsIn(text));

const UNIT_STATEMENT =
  /(?:^|card )(?:(?:all|the|holes?|lengths?|distances?|measure\w+|total|are|shown|given|in|\d ?\d{3}) )*(\w+)(?:$| to | from )/;

/** The units that a note gives for the card itself: "All distances in metres" does, and "posts at 150 yards" does not. */
export const unitsStatedIn = (note) =>
  note
    .split(/[.,-]\s|[;:()|–—]/)
    .flatMap((phrase) => unitIn(UNIT_STATEMENT.exec(wordsIn(phrase).join(' '))?.[1] ?? '') ?? []);

/** "(M)" beside a tee is metres, unless the card marks women's in its place, as "Red (Ladies)" or "SI (W)". */
export function marksGenderByLetter(labels) {
  const womens = labels.filter((label) => readLineLabel(label).gender === 'women');
  const standsForLetter = (label) =>
    readLineLabel(label).kind === 'tee' || wordsIn(label).some((word) => /^[wlf]$/.test(word));
  return womens.some(standsForLetter) && !womens.some((label) => wordsIn(label).includes('m'));
}

const RATING_IN_LABEL = /(?:\b([mwlf]|men|women|ladies)\b['’]?s?[:\s]*)?(\d\d[.,]\d\s*\/\s*\d{2,3})/gi;
const RATING_THEN_MARK = /(\d\d[.,]\d\s*\/\s*\d{2,3})\s*([mwlf]|men|women|ladies)\b['’]?s?/gi;

/** In "66.1/115 M 71.2/122 W" each mark follows its rating, and must not be taken for the next one's. */
function withMarksFirst(label) {
  const [ratings, followed] = [RATING_IN_LABEL, RATING_THEN_MARK].map((pattern) => label.match(pattern)?.length);
  return ratings > 1 && followed === ratings ? label.replace(RATING_THEN_MARK, '$2 $1') : label;
}

/** American cards print "Blue 71.9/128" or "Red M: 66.1/115 W: 71.2/122". Answers the rest, and those as `figures`. */
export function takeRatings(text) {
  const printed = withMarksFirst(text);
  const figures = [...printed.matchAll(RATING_IN_LABEL)].map(([, marked, cell]) => ({
    kind: 'ratingAndSlope',
    gender: marked && (/^m/i.test(marked) ? 'men' : 'women'),
    cell,
  }));
  const rest = printed.replace(RATING_IN_LABEL, '').replace(/\([\s,:;|/–-]*\)/g, '');
  return { label: figures.length ? rest.replace(/[\s,:;|/–-]+$/, '') : printed, figures };
}

function teeNameIn(label) {
  const name = label
    .replace(/\s*\(([^)]*)\)|[\s,-]+([\p{L}'’]+)$/gu, (whole, bracketed, last) =>
      wordsIn(bracketed ?? last).every(isQualifier) ? '' : whole,
    )
    .replace(/^([\p{L}'’]{3,})\s+(?!tees?$)/iu, (whole, first) => (keyFitting(GENDERS, wordsIn(first)) ? '' : whole));
  const isOneCase = name === name.toLowerCase() || (name === name.toUpperCase() && !/^[IVX]+$/.test(name));
  const spaced = name.replace(/[_\s]+/g, ' ');
  return isOneCase ? spaced.toLowerCase().replace(/(?<![\p{L}'’])\p{L}/gu, (letter) => letter.toUpperCase()) : spaced;
}

function wordingOf(label) {
  const all = wordsIn(label.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2'));
  return { all, text: all.filter((word) => !isQualifier(word)).join(' ') };
}

/** What a cell among the hole numbers says: a hole's `number`, or else the same as a line's label. */
export function readLabel(label, letterMeansGender) {
  const number = /^(?:hole |h|no )?(\d+)(?: 0+|st|nd|rd|th)?$/.exec(wordingOf(label).text)?.[1];
  return number ? { kind: 'holeNumber', number: Number(number) } : readLineLabel(label, letterMeansGender);
}

/** What a line's label says: `{ kind, gender, unit, tee, name }`. One that names nothing else is a tee, "56" included. */
export function readLineLabel(label, letterMeansGender) {
  const { all, text } = wordingOf(label);
  const kind = Object.keys(KINDS).find((key) => KINDS[key].test(text)) ?? 'tee';
  const letterIsMen = kind === 'tee' ? letterMeansGender : kind !== 'hole';
  const byLetter = all.includes('m') && (letterIsMen ? { gender: 'men' } : { unit: 'metres' });
  const tee = (kind === 'tee' ? text : text.replace(KINDS[kind], '')).replace(/\btees?\b/, '').trim();
  return {
    kind,
    tee,
    name: all.every((word) => keyFitting(UNITS, [word])) ? UNNAMED_TEE : teeNameIn(label),
    gender: keyFitting(GENDERS, all),
    unit: keyFitting(UNITS, all),
    ...byLetter,
  };
}
