import { z } from 'zod';
import { sum } from '../common/arithmetic.js';
import { LIMITS } from '../common/limits.js';
import { MAX_IMAGES } from '../common/mediaLimits.js';
import { isSameTee } from '../courses/ownTees.js';
import { settleStrokeIndexes } from '../courses/strokeIndexes.js';
import { holesPlayed, NINES } from '../courses/tees.js';
import { VAGUEST_FIX_METRES } from '../geometry/marks.js';
import { country, id, mediaUrl, requiredText, wholeNumber } from './fields.js';

export const MAX_REVIEW_LENGTH = 1000;
const MAX_TIP_LENGTH = 500;
const MAX_HOLE_NOTE_LENGTH = 1000;
export const MAX_TEE_SETS = LIMITS.teesOfACourse.most;

const RATING_RANGE = 'The course rating must be from 20.0 to 90.0.';
// Wide enough for any real tee, and narrow enough to catch a nine's rating typed for eighteen holes.
export const RATING_TO_PAR = { min: 0.7, max: 1.3 };
// From a junior's tee to the longest holes built.
const YARDS_FOR_PAR = { 3: [20, 350], 4: [60, 650], 5: [100, 1200] };

export const courseRating = z
  .number(RATING_RANGE)
  .min(20, RATING_RANGE)
  .max(90, RATING_RANGE)
  .multipleOf(0.1, 'Give the course rating to one decimal, like 71.9.');

export const slope = wholeNumber('Slope', 55, 155);
export const holeNumber = wholeNumber('The hole number', 1, 18);

const holeSchema = z.object({
  number: holeNumber,
  par: wholeNumber('Par', 3, 5),
  strokeIndex: wholeNumber('Stroke index', 1, 18).nullish(),
  yards: wholeNumber('Length', 1, 1200).nullish(),
  metres: wholeNumber('Length', 1, 1200).nullish(),
});

function asScorecardMeans(given) {
  const holes = [...given].sort((a, b) => a.number - b.number);
  const settled = settleStrokeIndexes(holes.map((hole) => hole.strokeIndex));
  return holes.map((hole, at) => (settled[at] == null ? hole : { ...hole, strokeIndex: settled[at] }));
}

function checkHoles(holes, context) {
  const refuse = (path, message) => context.addIssue({ code: 'custom', path, message });
  holes.forEach(({ number, strokeIndex }, at) => {
    const earlier = holes.slice(0, at);
    if (number > holes.length || earlier.some((hole) => hole.number === number)) {
      refuse([at, 'number'], `Number the holes from 1 to ${holes.length}, each once.`);
    }
    const twin = strokeIndex && earlier.find((hole) => hole.strokeIndex === strokeIndex);
    if (twin) refuse([at, 'strokeIndex'], `Hole ${number} repeats hole ${twin.number}'s stroke index, ${strokeIndex}.`);
  });
}

const WHOLE_RATING = ['courseRating', 'slope'];

export function checkRatingPair(rated, context, [ratingField, slopeField] = WHOLE_RATING) {
  const refuse = (field, message) => context.addIssue({ code: 'custom', path: [field], message });
  const [hasRating, hasSlope] = [rated[ratingField] != null, rated[slopeField] != null];
  if (hasSlope && !hasRating) refuse(ratingField, 'Enter the course rating as well as the slope.');
  if (hasRating && !hasSlope) refuse(slopeField, 'Enter the slope as well as the course rating.');
}

const fitsPar = (rating, par) => rating >= par * RATING_TO_PAR.min && rating <= par * RATING_TO_PAR.max;

function checkRatings(tee, context) {
  const refuse = (field, message) => context.addIssue({ code: 'custom', path: [field], message });
  for (const layout of ['all', ...NINES]) {
    const fields = layout === 'all' ? WHOLE_RATING : [`${layout}Rating`, `${layout}Slope`];
    checkRatingPair(tee, context, fields);
    const rating = tee[fields[0]];
    if (rating == null) continue;
    const holes = holesPlayed(tee, layout);
    const par = sum(holes.map((hole) => hole.par));
    if (layout !== 'all' && (tee.holes.length !== 18 || tee.courseRating == null)) {
      refuse(fields[0], 'A nine has its own rating only on a rated tee of 18 holes.');
    } else if (!fitsPar(rating, par)) {
      const hint = holes.length === 9 && fitsPar(rating / 2, par) ? ' If it is for twice round, enter half of it.' : '';
      refuse(fields[0], `A rating of ${rating} does not fit ${holes.length} holes of par ${par}.${hint}`);
    }
  }
}

export const teeSetSchema = z
  .object({
    id: id.optional(),
    name: requiredText("the tee's name", 60),
    gender: z.enum(['men', 'women'], 'A tee is rated for men or for women.').nullish(),
    courseRating: courseRating.nullish(),
    slope: slope.nullish(),
    frontRating: courseRating.nullish().describe("The front nine's own rating; without it, half the tee's"),
    frontSlope: slope.nullish(),
    backRating: courseRating.nullish(),
    backSlope: slope.nullish(),
    holes: z
      .array(holeSchema)
      .refine((holes) => holes.length === 9 || holes.length === 18, { error: 'A card has 9 or 18 holes.', abort: true })
      .overwrite(asScorecardMeans)
      .superRefine(checkHoles),
  })
  .superRefine(checkRatings);

function checkLengths({ holes }, context) {
  holes.forEach(({ par, yards }, at) => {
    const [min, max] = YARDS_FOR_PAR[par] ?? [];
    const fault = yards != null && ((yards < min && 'short') || (yards > max && 'long'));
    if (fault)
      context.addIssue({
        code: 'custom',
        path: ['holes', at, 'yards'],
        message: `That is too ${fault} for a par ${par}.`,
      });
  });
}

/** For the grid alone, where a slip can be put right. A tee that is already stored must never cost a round its upload. */
export const typedTeeSchema = teeSetSchema.superRefine(checkLengths);

export const ratedTeeSchema = teeSetSchema.refine((tee) => tee.courseRating != null, {
  path: ['courseRating'],
  error: 'Enter the course rating.',
});

export const sharing = { shared: z.boolean('Say whether to share it.').optional().describe('False unless given') };

export const PLACE_NEEDED = 'Show where the course is, or turn sharing off.';

const degrees = (limit) => z.number('That place is not on the map.').min(-limit).max(limit);

const courseDetails = z.object({
  name: requiredText("the course's name", 200),
  country,
  town: z.string().trim().max(100, 'Keep the town to 100 characters.').nullish(),
  lat: degrees(85).nullish(),
  lng: degrees(180).nullish(),
  ...sharing,
});

const IN_PAIRS = [({ lat, lng }) => typeof lat === typeof lng, { path: ['lat'], error: 'Send lat and lng together.' }];

export const markSchema = z.object({
  lat: degrees(85),
  lng: degrees(180),
  accuracy: z
    .number('Give the accuracy of the position, in metres.')
    .min(0, 'An accuracy cannot be below zero.')
    .max(VAGUEST_FIX_METRES, `A mark needs a position that is good to ${VAGUEST_FIX_METRES} m.`),
});

export const courseChangesSchema = courseDetails.partial().refine(...IN_PAIRS);

export const courseDetailsSchema = courseDetails
  .refine(...IN_PAIRS)
  .refine(({ shared, lat }) => !shared || lat != null, { path: ['lat'], error: PLACE_NEEDED });

const hasNamesakes = (tees) => tees.some((tee, at) => tees.slice(0, at).some((other) => isSameTee(other, tee)));

export const ownCourseSchema = courseDetailsSchema.safeExtend({
  id: id.optional(),
  teeSets: z
    .array(teeSetSchema)
    .min(1, 'Add at least one tee.')
    .max(MAX_TEE_SETS, { error: LIMITS.teesOfACourse.message, abort: true })
    .refine((tees) => new Set(tees.map((tee) => tee.id ?? tee)).size === tees.length, 'Give each tee its own id.')
    .refine((tees) => !hasNamesakes(tees), 'Give each tee its own name, unless one is for men and one for women.'),
});

const stars = z
  .int('Choose from 1 to 5 stars.')
  .min(1, 'Choose from 1 to 5 stars.')
  .max(5, 'Choose from 1 to 5 stars.');
const photos = (photo) => z.array(photo).max(MAX_IMAGES, `Attach up to ${MAX_IMAGES} photos.`);
// A form holds picked files, which have no URL until they are uploaded.
const pickedPhotos = photos(z.any());

export const REVIEW_ASPECTS = { condition: 'Condition', pace: 'Pace', value: 'Value' };

/** An aspect or `mediaUrls` that is left out stays as it was. */
export const reviewSchema = z.object({
  stars,
  text: z.string().trim().max(MAX_REVIEW_LENGTH, 'Keep your review to 1,000 characters.').default(''),
  condition: stars.nullish(),
  pace: stars.nullish(),
  value: stars.nullish(),
  mediaUrls: photos(mediaUrl).optional(),
});

export const reviewDraftSchema = reviewSchema.extend({ photos: pickedPhotos });

const tipText = z.string().trim().max(MAX_TIP_LENGTH, `Keep your tip to ${MAX_TIP_LENGTH} characters.`).default('');
const EMPTY_TIP = { path: ['text'], error: 'Write a tip, or add a photo.' };

export const tipSchema = z
  .object({ id: id.optional(), text: tipText, mediaUrls: photos(mediaUrl).default([]) })
  .refine((tip) => tip.text || tip.mediaUrls.length > 0, EMPTY_TIP);

export const tipDraftSchema = z
  .object({ text: tipText, photos: pickedPhotos })
  .refine((tip) => tip.text || tip.photos.length > 0, EMPTY_TIP);

export const holeNoteSchema = z.object({
  text: z.string().trim().max(MAX_HOLE_NOTE_LENGTH, 'Keep your note to 1,000 characters.'),
});
