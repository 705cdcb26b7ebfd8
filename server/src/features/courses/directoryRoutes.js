import { country } from '@golf-community/rules/schemas/fields';
import { z } from 'zod';
import { cursor, wholeList } from '../../http/paging.js';
import { listOf, unlessBlank } from '../../http/shapes.js';
import { markerReader } from './markers.js';
import { hasOnlySamples, listCountries, searchCourses } from './search.js';
import { courseSummary, marker, suggestions } from './shapes.js';
import { suggestCourses } from './suggestions.js';

const degrees = (limit) => z.coerce.number().min(-limit).max(limit);

const filters = z.object({
  q: z.string().trim().max(200, 'Keep the search to 200 characters.').optional(),
  country: unlessBlank(country),
});

export const directoryQuery = filters
  .extend({
    lat: unlessBlank(degrees(90)),
    lng: unlessBlank(degrees(180)),
    sort: unlessBlank(z.enum(['match', 'distance', 'rating', 'name'])),
    cursor,
  })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), 'Send lat and lng together.');

const mapQuery = filters.extend({
  south: degrees(180),
  north: degrees(180),
  west: degrees(3600),
  east: degrees(3600),
  zoom: z.coerce.number().min(0).max(24),
});

export default async function directoryRoutes(app) {
  const { db } = app;
  const listMarkers = markerReader(db);

  app.get(
    '/courses',
    {
      config: { guest: true },
      schema: {
        summary: 'Search the directory',
        description: 'Nearest first with lat and lng, else best match with q, else by name.',
        querystring: directoryQuery,
        response: {
          200: listOf(courseSummary.extend({ distanceKm: z.number().nullable() })).extend({
            samplesOnly: z.boolean().optional().describe('With no items: no real course has been imported'),
          }),
        },
      },
    },
    async ({ userId, query }) => {
      const page = await searchCourses(db, { ...query, viewerId: userId });
      return page.items.length ? page : { ...page, samplesOnly: await hasOnlySamples(db) };
    },
  );

  app.get(
    '/courses/suggestions',
    {
      config: { guest: true },
      schema: {
        summary: "Your courses, your friends', and some around you",
        querystring: z.object({ timeZone: z.string().max(64).optional().describe("Gives a guest's country") }),
        response: { 200: suggestions },
      },
    },
    ({ userId, query }) => suggestCourses(db, userId, query.timeZone),
  );

  app.get(
    '/courses/countries',
    {
      config: { guest: true },
      schema: {
        summary: 'The countries that have courses',
        response: { 200: listOf(z.object({ country: z.string() })) },
      },
    },
    async () => wholeList(await listCountries(db)),
  );

  app.get(
    '/courses/markers',
    {
      config: { guest: true },
      schema: { summary: 'Clustered markers for a map view', querystring: mapQuery, response: { 200: listOf(marker) } },
    },
    async ({ query }) => wholeList(await listMarkers(query)),
  );
}
