import { NINE_RATING_FIELDS } from '@golf-community/rules/courses/tees';
import { SPOTS } from '@golf-community/rules/geometry/marks';
import { z } from 'zod';

const text = z.string().nullable();
const figure = z.number().nullable();
const place = z.object({ lat: z.number(), lng: z.number() });
const path = z.array(place);

export const courseSummary = z.object({
  id: z.string(),
  name: z.string(),
  address: text,
  town: text,
  region: text,
  postcode: text,
  country: z.string(),
  lat: figure,
  lng: figure,
  timeZone: text,
  phone: text,
  email: text,
  website: text,
  holes: figure,
  par: figure,
  bookable: z.boolean(),
  sample: z.boolean(),
  listed: z.boolean().describe("False for a golfer's own course, which takes no reviews"),
  unconfirmed: z.boolean().describe('Shared by a golfer, and no other has confirmed its card yet'),
  avgRating: figure,
  reviewCount: z.number(),
  routing: z.array(path).nullable().describe('The line of play of each mapped hole'),
});

export const nineRatings = Object.fromEntries(NINE_RATING_FIELDS.map((field) => [field, figure.optional()]));

export const suggestions = z.object({
  mine: z.array(courseSummary),
  friends: z.array(courseSummary),
  around: z.array(courseSummary),
  aroundCourse: text.describe(
    'The name of the course that `around` lie near. Null when they are from all of `country`',
  ),
  country: text,
});

const proposal = z.object({
  id: z.string(),
  differences: z.array(z.object({ figure: z.string(), number: figure, listed: figure, proposed: figure })),
});

const teeSet = z.object({
  id: z.string(),
  name: z.string(),
  gender: z.enum(['men', 'women']).nullable(),
  courseRating: figure,
  slope: figure,
  ...nineRatings,
  par: z.number(),
  lengthUnit: z.enum(['yards', 'metres']).describe('The unit that the lengths were given in'),
  source: z.enum(['directory', 'editor', 'golfer']).describe("`golfer` if any of its figures is a golfer's"),
  confirmations: z.number().describe('How many accounts besides its author have checked it against the card'),
  own: z.boolean().describe("The caller's to change or remove"),
  private: z.boolean().optional(),
  checked: z.boolean().optional().describe('The caller gave or confirmed all of it'),
  proposals: z.array(proposal).optional().describe('Corrections that the caller is asked about'),
  formerIds: z.array(z.string()).optional().describe('Other ids that the caller shared it under, which lead to it'),
  proposedFor: z.string().optional().describe("On the caller's own copy, the listed tee that it proposes to change"),
  holes: z.array(z.object({ number: z.number(), par: z.number(), strokeIndex: figure, yards: figure, metres: figure })),
  fromNines: z.boolean().optional().describe("Put together from the club's other cards"),
  partIds: z.array(z.string()).optional().describe('The tees that it is put together from'),
});

const club = z.object({
  id: z.string(),
  name: z.string(),
  nines: z.array(z.object({ id: z.string(), name: z.string() })).describe('Three or more, or none. Each is a course'),
  courses: z.array(
    courseSummary.pick({ id: true, name: true, holes: true, par: true, bookable: true, routing: true }).extend({
      nineIds: z.array(z.string()).describe("The club's nines that it is played over, in order"),
    }),
  ),
});

export const course = courseSummary.extend({
  club: club.nullable(),
  access: text,
  architect: text,
  yearBuilt: figure,
  description: text,
  credits: z.array(z.string()),
  starCounts: z.array(z.number()).describe('How many reviews gave one star, two stars and so on'),
  own: z.boolean(),
  knownHoles: z
    .array(z.object({ number: z.number(), par: figure, strokeIndex: figure }))
    .describe('With no tees, what the directory has of the card'),
  teeSets: z.array(
    teeSet.extend({ listedTee: teeSet.optional().describe("The tee whose place the caller's own takes") }),
  ),
});

export const marker = z.object({
  lat: z.number(),
  lng: z.number(),
  count: z.number(),
  bounds: z.object({ south: z.number(), west: z.number(), north: z.number(), east: z.number() }),
  course: courseSummary
    .pick({ id: true, name: true, town: true, country: true, sample: true, avgRating: true, reviewCount: true })
    .nullable()
    .describe('Set when the marker stands for one course'),
});

const holeShapes = z.object({
  line: path.describe('The line of play, from the tee to the green'),
  green: path.nullable(),
  tees: z.array(path),
  fairways: z.array(path),
  bunkers: z.array(path),
  water: z.array(path),
});

export const holePlaces = z.object({
  teeCentre: place.nullable(),
  teeMarks: z.number(),
  greenCentre: place.nullable().describe("By the map, else by golfers' marks"),
  greenMarks: z.number().describe('How many golfers agree on it. 0 on a mapped hole'),
  ownMarks: z.array(z.enum(SPOTS)).describe('What the caller has marked'),
});

export const guide = z.object({
  holes: z.array(
    z.object({
      number: z.number(),
      name: text,
      guideImageUrl: text,
      guideNotes: text,
      shapes: holeShapes.nullable(),
      ...holePlaces.shape,
      note: text.describe("The caller's private note"),
      record: z
        .object({ played: z.number(), average: z.number(), best: z.number() })
        .nullable()
        .describe("The caller's own strokes on this hole"),
    }),
  ),
});
