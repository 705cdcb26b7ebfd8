import { UNNAMED_TEE } from '../../features/courses/teeSets.js';

const GENDERS = {
  women: /^(wom[ae]ns?|lad(y|ys|ies)|female|damen|dames|w|l)$/,
  men: /^(mens?|gents?|male|herren|messieurs)$/,
};
const UNITS = { metres: /^(metres?|meters?|mtrs?)$/, yards: /^(yards?|yds?|yardages?)$/ };

// The first that fits wins, so "Slope rating" is a slope. What is left of the label names a tee.
const KINDS = {
  other: /\b(pace|time|depth|pins?)\b/,
  ratingAndSlope: /\b((course )?rating slope|cr (slope|sr))\b/,
  slope: /\b(slope( rating)?|sr)\b/,
  rating: /\b(course rating|rating|c ?r|sss)\b/,
  strokeIndex: /\b(stroke ?index|handicap( index)?|strokes?|index|s ?i|hcp|hdcp|hcap|h cap|vorgabe)\b/,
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

/** "(M)" beside a tee is metres, unless the card also marks some "(W)" or "(L)". */
export const marksGenderByLetter = (labels) =>
  labels.some((label) => wordsIn(label).some((word) => /^[wl]$/.test(word)));

const RATING_IN_LABEL = /(?:\b([mwl]|men|women|ladies)\b['’]?s?[:\s]*)?(\d\d[.,]\d\s*\/\s*\d{2,3})/gi;

/** American cards print "Blue 71.9/128" or "Red M: 66.1/115 W: 71.2/122". Answers the rest, and those as `figures`. */
export function takeRatings(printed) {
  const figures = [...printed.matchAll(RATING_IN_LABEL)].map(([, marked, cell]) => ({
    kind: 'ratingAndSlope',
    gender: marked && (/^m/i.test(marked) ? 'men' : 'women'),
    cell,
  }));
  const label = figures.length ? printed.replace(RATING_IN_LABEL, '').replace(/[\s(),:;|–-]+$/, '') : printed;
  return { label, figures };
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

/** What a row's or column's label says: `{ kind, gender, unit, tee, name, number }`. One that names nothing else is a tee. */
export function readLabel(label, letterMeansGender) {
  const all = wordsIn(label.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2'));
  const text = all.filter((word) => !isQualifier(word)).join(' ');
  const number = /^(?:hole |h|no )?(\d+)(?: 0+|st|nd|rd|th)?$/.exec(text)?.[1];
  if (number) return { kind: 'holeNumber', number: Number(number) };

  const kind = Object.keys(KINDS).find((key) => KINDS[key].test(text)) ?? 'tee';
  const letterIsMen = letterMeansGender || !['tee', 'hole'].includes(kind);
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
