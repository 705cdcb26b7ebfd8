import { capitalised } from '@golf-community/rules/common/format';
import { invalid } from '../../http/refusals.js';
import { decimalIn, wholeNumberIn } from '../../tables/cells.js';
import { columnsOf, readRecords, valuesIn } from '../../tables/readRecords.js';
import { readTable } from '../../tables/readTable.js';
import { isJson, readJson, refuseIfCutShort } from '../readJson.js';
import { MAX_IMPORT_BYTES } from '../runImport.js';
import { countryCode } from './countries.js';
import { fullCourseName } from './sameCourse.js';
import { MAX_NAME_LENGTH } from './tidyListing.js';

const MAX_TEXT_LENGTH = 2000;
const HOLES = Array.from({ length: 18 }, (_, at) => at + 1);
const PAR_FIELDS = HOLES.map((hole) => `hole${hole}Par`);
const INDEX_FIELDS = HOLES.map((hole) => `hole${hole}Hcp`);

const CLUB_HEADINGS = ['club name', 'club', 'golf club', 'facility name', 'facility'];
// OpenStreetMap uses the same keys for other things: who may walk there, and how the outline is stored.
const NOT_AN_ACCESS = /^(yes|no|multipolygon|site|boundary|way|node|relation)$/i;

const FIELDS = {
  id: ['course id', 'source id'],
  osmId: [],
  name: ['course name', 'course', ...CLUB_HEADINGS],
  club: CLUB_HEADINGS,
  operator: [],
  latLng: ['lat lon', 'lat long', 'latitude longitude', 'coordinates', 'coords', 'gps'],
  lat: ['latitude', 'y'],
  lng: ['longitude', 'lon', 'long', 'x'],
  country: ['iso country', 'country code', 'addr:country', 'country name'],
  region: ['state', 'province', 'county', 'addr:state'],
  town: ['city', 'addr:city'],
  address: ['street', 'street address', 'addr:street'],
  houseNumber: ['addr:housenumber'],
  postcode: ['postal code', 'zip', 'zip code', 'addr:postcode'],
  phone: ['telephone', 'phone number', 'tel', 'contact:phone'],
  email: ['contact:email'],
  website: ['url', 'web', 'contact:website'],
  access: ['type'],
  architect: ['designer'],
  yearBuilt: ['opened'],
  description: [],
  holes: ['golf:holes', 'num holes', 'number of holes'],
  par: ['golf:par'],
  ...Object.fromEntries(PAR_FIELDS.map((field, at) => [field, [`par ${at + 1}`]])),
  ...Object.fromEntries(
    INDEX_FIELDS.map((field, at) => [field, [`hole ${at + 1} si`, `si ${at + 1}`, `hcp ${at + 1}`]]),
  ),
};

/** The middle of a feature's extent, which for a point is the point. */
function middleOf(geometry) {
  const positionsIn = (part) => (Array.isArray(part?.[0]) ? part.flatMap(positionsIn) : [part]);
  const positions = positionsIn(geometry?.coordinates).filter(Array.isArray);
  if (!positions.length) return {};
  const middle = (axis) => {
    const along = positions.map((position) => position[axis]).sort((a, b) => a - b);
    return along.every(Number.isFinite) ? String((along[0] + along.at(-1)) / 2) : '';
  };
  return { lng: middle(0), lat: middle(1) };
}

/** An element of an Overpass answer made with "out center". */
function asFeature(element) {
  const { lon, lat } = element?.center ?? element ?? {};
  const geometry = lat === undefined ? null : { coordinates: [lon, lat] };
  return { id: `${element?.type}/${element?.id}`, properties: element?.tags, geometry };
}

function recordsOfJson(json) {
  refuseIfCutShort(json?.remark);
  const features = Array.isArray(json?.elements) ? json.elements.map(asFeature) : json?.features;
  if (!Array.isArray(features)) throw invalid('That file is not a GeoJSON FeatureCollection or an Overpass answer.');
  return features.map((feature, at) => {
    const properties = { id: feature?.id, ...feature?.properties };
    const cells = Object.values(properties).map((value) =>
      typeof value === 'object' ? '' : String(value ?? '').trim(),
    );
    const values = valuesIn(cells, columnsOf(Object.keys(properties), FIELDS));
    return { number: at + 1, values: { ...values, ...middleOf(feature?.geometry) } };
  });
}

const firstOf = (list) => list?.split(/\s*[;,]\s*|\s+\/\s+/)[0].replace(/\.$/, '');

/** A spreadsheet takes a code for a number, and saves 48864 as 48864.0. */
const asCode = (text) => text?.replace(/^(\d+)\.0$/, '$1');

/** It also drops the zeros that start a ZIP code. */
function postcodeIn(text, country) {
  const code = asCode(text);
  return country === 'US' && /^\d{3,4}$/.test(code) ? code.padStart(5, '0') : code;
}

function websiteIn(text) {
  const [address] = text?.split(/[;\s]/) ?? [];
  const url = /^https?:\/\//i.test(address) ? address : `https://${address}`;
  return URL.canParse(url) && new URL(url).hostname.includes('.') ? url : undefined;
}

function problemWith(values, { name, lat, lng, country }) {
  if (name?.length > MAX_NAME_LENGTH) return `Its name is longer than ${MAX_NAME_LENGTH} characters.`;
  if (Object.values(values).some((value) => value.length > MAX_TEXT_LENGTH || value.includes('\0'))) {
    return `A cell is longer than ${MAX_TEXT_LENGTH} characters, or is not text.`;
  }
  if (values.country && !country) return `"${values.country}" is not a country's code or English name.`;
  const isPlace = lat !== null && lng !== null && Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat || lng);
  if ((values.lat || values.lng) && !isPlace)
    return `"${values.lat ?? ''}", "${values.lng ?? ''}" is not a latitude and longitude.`;
}

/** "42.2, -72.3" in one cell, as maps copy it. With decimal commas, a semicolon or a space parts the two. */
function withPlaceParted({ latLng, ...values }) {
  if (!latLng || values.lat || values.lng) return values;
  const pair = latLng.replace(/[()[\]]/g, '').trim();
  const [lat, ...rest] = pair.split(/[;\s]/.test(pair) ? /\s*;\s*|\s*,\s+|\s+,?/ : ',');
  return { ...values, lat, lng: rest.join(' ') };
}

/** One row as facts, with no key for what it leaves blank. */
function factsOf(values) {
  const { id, holes, region, town, address, postcode, architect, description } = values;
  const osmId = /^(?:node|way|relation)\/(\d+)$/.exec(id)?.[1] ?? values.osmId?.match(/\d+/)?.[0];
  const perHole = (fields) => fields.map((field) => wholeNumberIn(values[field]) || (field in values ? 0 : null));
  const year = wholeNumberIn(values.yearBuilt);
  const country = values.country && countryCode(values.country);
  const facts = {
    id: /^(node|way|relation)\//.test(id) ? undefined : id,
    osmId,
    name: fullCourseName(values.club, values.name)?.replace(/\s+/g, ' '),
    operator: values.operator,
    lat: decimalIn(values.lat),
    lng: decimalIn(values.lng),
    country,
    region,
    town,
    address: address && values.houseNumber ? `${asCode(values.houseNumber)} ${address}` : address,
    postcode: postcodeIn(postcode, country),
    architect,
    description,
    phone: asCode(firstOf(values.phone)),
    email: firstOf(values.email)?.match(/^\S+@\S+$/)?.[0],
    website: websiteIn(values.website),
    access:
      /^\p{L}/u.test(values.access ?? '') && !NOT_AN_ACCESS.test(values.access)
        ? capitalised(values.access)
        : undefined,
    yearBuilt: year > 1400 && year < 2200 ? year : undefined,
    holes: wholeNumberIn(holes) || undefined,
    par: wholeNumberIn(values.par) || undefined,
  };
  const problem = problemWith(values, facts);
  if (problem) return { problem };
  const given = Object.entries(facts).filter(([, value]) => value != null);
  return { facts: { ...Object.fromEntries(given), pars: perHole(PAR_FIELDS), strokeIndexes: perHole(INDEX_FIELDS) } };
}

const listingsOf = (unit, records) =>
  records.map(({ number, values, problem }) => ({
    where: `${unit} ${number}`,
    ...(problem ? { problem } : factsOf(withPlaceParted(values))),
  }));

export const listingsOfJson = (json) => listingsOf('Feature', recordsOfJson(json));

/** A directory file as `[{ where, facts }]`, with a `problem` in place of the facts of a row that cannot be read. */
export async function readListings(bytes) {
  if (isJson(bytes)) return listingsOfJson(readJson(bytes));
  return listingsOf('Row', readRecords(await readTable(bytes, { maxBytes: MAX_IMPORT_BYTES }), FIELDS, ['name']));
}
