import { createReadStream } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import sax from 'sax';
import { invalid } from '../../http/refusals.js';
import { decodeText } from '../../tables/readTable.js';
import { readJson, refuseIfCutShort } from '../readJson.js';
import { MAX_IMPORT_BYTES } from '../runImport.js';
import { featuresOfPbf } from './osmium.js';

const isSamePlace = (a, b) => a.lat === b.lat && a.lng === b.lng;
const listed = (value) => (Array.isArray(value) ? value : []);

/** A relation's outline may be several ways laid end to end, in any order and direction. */
function joined(ways) {
  const [rings, loose] = [[], [...ways]];
  while (loose.length) {
    let ring = loose.shift();
    while (!isSamePlace(ring[0], ring.at(-1))) {
      const nextAt = loose.findIndex((way) => [way[0], way.at(-1)].some((end) => isSamePlace(end, ring.at(-1))));
      if (nextAt < 0) break;
      const [next] = loose.splice(nextAt, 1);
      ring = ring.concat((isSamePlace(next[0], ring.at(-1)) ? next : next.toReversed()).slice(1));
    }
    rings.push(ring);
  }
  return rings;
}

function fromOverpass(elements) {
  const byId = new Map(elements.map((element) => [`${element.type}/${element.id}`, element]));
  const placeOf = (node) => ({ lat: node?.lat, lng: node?.lon });
  const pathOf = (way) =>
    (Array.isArray(way?.geometry) ? way.geometry : listed(way?.nodes).map((id) => byId.get(`node/${id}`))).map(placeOf);
  const outlinesOf = ({ members }) =>
    listed(members)
      .filter((member) => member?.type === 'way' && member.role !== 'inner')
      .map((member) => pathOf(member.geometry ? member : byId.get(`way/${member.ref}`)))
      .filter((path) => path.length);
  function pathsOf(element) {
    if (element.center || element.type === 'node') return [[placeOf(element.center ?? element)]];
    return element.type === 'relation' ? joined(outlinesOf(element)) : [pathOf(element)];
  }
  return elements
    .filter(({ tags }) => tags)
    .map((element) => ({ where: `${element.type}/${element.id}`, tags: element.tags, paths: pathsOf(element) }));
}

/** OpenStreetMap's XML, as the elements that Overpass would answer in JSON. */
function elementsOfXml(text) {
  const elements = [];
  const placeIn = ({ lat, lon }) => ({ lat: Number(lat), lon: Number(lon) });
  const parser = sax.parser(true);
  let current;
  parser.onopentag = ({ name, attributes }) => {
    if (['node', 'way', 'relation'].includes(name)) {
      current = { type: name, id: attributes.id, ...placeIn(attributes) };
      // A map editor's file still holds what was deleted in it.
      if (attributes.action !== 'delete') elements.push(current);
    }
    if (!current) return;
    if (name === 'tag') (current.tags ??= {})[attributes.k] = attributes.v;
    if (name === 'member') (current.members ??= []).push(attributes);
    if (name === 'center') current.center = placeIn(attributes);
    if (name === 'nd' && attributes.lat)
      ((current.members?.at(-1) ?? current).geometry ??= []).push(placeIn(attributes));
    else if (name === 'nd') (current.nodes ??= []).push(attributes.ref);
  };
  parser.ontext = (words) => parser.tag?.name === 'remark' && refuseIfCutShort(words);
  parser.onerror = ({ message }) => {
    throw invalid(`That file is not valid XML, at line ${parser.line + 1}: ${message.split('\n')[0]}`);
  };
  parser.write(text).close();
  return elements;
}

const OUTER_PATHS = new Map([
  ['Point', (point) => [[point]]],
  ['LineString', (line) => [line]],
  ['MultiLineString', (lines) => lines],
  ['Polygon', ([outer]) => [outer]],
  ['MultiPolygon', (polygons) => polygons.map((rings) => rings?.[0])],
]);

function fromGeoJson({ id, properties, geometry }, at) {
  const paths = OUTER_PATHS.get(geometry?.type)?.(listed(geometry.coordinates)) ?? [];
  return {
    where: properties?.['@type'] ? `${properties['@type']}/${properties['@id']}` : String(id ?? `Feature ${at + 1}`),
    tags: properties?.tags ?? properties ?? {},
    paths: paths.map((path) => listed(path).map((position) => ({ lat: position?.[1], lng: position?.[0] }))),
  };
}

function elementsOfText(bytes) {
  if (/^\s*</.test(bytes.toString('utf8', 0, 256))) return fromOverpass(elementsOfXml(decodeText(bytes)));
  const json = readJson(bytes);
  refuseIfCutShort(json?.remark);
  if (Array.isArray(json?.elements)) return fromOverpass(json.elements.filter(Boolean));
  if (Array.isArray(json?.features)) return json.features.filter(Boolean).map(fromGeoJson);
  throw invalid('That file is neither an Overpass answer nor GeoJSON.');
}

/** A map file's elements as `{ where, tags, paths }`, with the holes before any water. */
export async function readElements(path) {
  if ((await buffer(createReadStream(path, { end: 15 }))).includes('OSMHeader')) {
    return (async function* () {
      for await (const feature of featuresOfPbf(path)) yield fromGeoJson(feature);
    })();
  }
  if ((await stat(path)).size > MAX_IMPORT_BYTES) {
    throw invalid(`A map of over ${MAX_IMPORT_BYTES / 2 ** 20} MB must be an .osm.pbf.`);
  }
  const isHole = ({ tags }) => tags.golf === 'hole';
  return elementsOfText(await readFile(path)).sort((a, b) => isHole(b) - isHole(a));
}
