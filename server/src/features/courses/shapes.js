import { z } from 'zod';

const text = z.string().nullable();
const figure = z.number().nullable();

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
  avgRating: figure,
  reviewCount: z.number(),
});

export const teeSet = z.object({
  id: z.string(),
  name: z.string(),
  gender: z.enum(['men', 'women']).nullable(),
  courseRating: figure,
  slope: figure,
  par: z.number(),
  lengthUnit: z.enum(['yards', 'metres']).describe('The unit that the lengths were given in'),
  own: z.boolean(),
  holes: z.array(z.object({ number: z.number(), par: z.number(), strokeIndex: figure, yards: figure, metres: figure })),
});

export const course = courseSummary.extend({
  access: text,
  architect: text,
  yearBuilt: figure,
  description: text,
  credits: z.array(z.string()),
  starCounts: z.array(z.number()).describe('How many reviews gave one star, two stars and so on'),
  own: z.boolean(),
  teeSets: z.array(teeSet),
});
