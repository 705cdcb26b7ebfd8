import assert from 'node:assert/strict';
import { test } from 'node:test';
import { nearestTown } from '../../src/features/courses/towns.js';
import { whyNotACourse } from '../../src/importers/directory/notACourse.js';
import { tidyListing } from '../../src/importers/directory/tidyListing.js';
import { tidyName } from '../../src/importers/directory/tidyName.js';

test('a raw name becomes the one that its club would print, and stays so', () => {
  const names = {
    'Shingle Beach Golf Linkstm': 'Shingle Beach Golf Links',
    'West East At Elmwood Country Club The': 'The Elmwood Country Club – West/East',
    'Heron At Oak Bay Golf Country Club': 'Oak Bay Golf & Country Club – Heron',
    'The Links At Oak Bay Resort': 'The Links at Oak Bay Resort',
    'Tpc Mcallen Ii Inc': 'TPC McAllen II',
    'Country Club Of The Hawk S Eye': "Country Club of the Hawk's Eye",
    'Oak Golf Golf Club': 'Oak Golf Club',
    'FERN GULLY GC': 'Fern Gully GC',
    'Golfclub Musterhöhe e.V.': 'Golfclub Musterhöhe',
  };
  for (const [name, tidy] of Object.entries(names)) {
    assert.deepEqual([tidyName({ name }), tidyName({ name: tidy })], [tidy, tidy]);
  }
});

test('a course named only as one of several takes the name of its club, or else its town', () => {
  const town = 'Saltby';
  assert.equal(tidyName({ name: 'Old Course', operator: 'Royal Saltby GC Ltd', town }), 'Royal Saltby GC – Old Course');
  assert.equal(tidyName({ name: 'Old Course', operator: 'pro@example.com', town }), 'Old Course, Saltby');
  assert.equal(tidyName({ name: 'Saltby', operator: 'Saltby Golf Club', town }), 'Saltby');
  assert.equal(tidyName({ name: 'Fern Gully Golf Club', operator: 'Sample Golf Group', town }), 'Fern Gully Golf Club');
});

test('ranges, minigolf, schools, single holes and closed courses are told from courses', () => {
  const isCourse = (name, par) => !whyNotACourse({ name, par, pars: [] });
  for (const name of ['Oak Driving Range', 'Mini-golf', 'Oak Disc Golf Course', 'Oak Golf Club (closed)']) {
    assert.deepEqual([isCourse(name), isCourse(name, 72)], [false, false], name);
  }
  for (const name of ['Oak Golf School', 'Practice de golf', 'H13', 'Oak Golf Course Driving Range']) {
    assert.deepEqual([isCourse(name), isCourse(name, 27)], [false, true], name);
  }
  const lookAlikes =
    'Orange Grange, Range End Country Club, Gemini Golf, Hare Foot Golf Club, Oak School Golf Course, Oak Pitch & Putt, Oak Golf Club & Driving Range, Oak Par 3 Driving Range, Oak (formerly Elm) Golf Club';
  for (const name of lookAlikes.split(', ')) assert.ok(isCourse(name), name);
});

test("the nearest town is on the course's side of a border, and an ocean has none", () => {
  const onTheRhine = { lat: 48.573, lng: 7.81 };
  assert.equal(nearestTown(onTheRhine).name, 'Kehl');
  assert.equal(nearestTown({ ...onTheRhine, country: 'FR' }).name, 'Strasbourg');
  assert.equal(nearestTown({ lat: -40, lng: -130 }), undefined);
});

test('a state is corrected only when both the town and the coordinates are against it', () => {
  const inOshkosh = { name: 'Fern Gully', country: 'US', region: 'CO', lat: 44, lng: -88.54 };
  assert.deepEqual(tidyListing({ ...inOshkosh, town: 'Oshkosh' }), { region: 'WI' });
  assert.deepEqual(tidyListing({ ...inOshkosh, town: 'Denver' }), {});
  assert.deepEqual(tidyListing({ ...inOshkosh, region: 'WI', town: 'WI 54901' }), {
    town: 'Oshkosh',
    hasNearestTown: true,
  });
});

test('a postcode is no part of a town', () => {
  const inBedford = { name: 'Fern Gully', country: 'GB', lat: 52.135, lng: -0.466 };
  for (const town of ['31764', 'Bedford MK43 8SR', 'Bedford;Kempston']) {
    assert.equal(tidyListing({ ...inBedford, town }).town, 'Bedford', town);
  }
});
