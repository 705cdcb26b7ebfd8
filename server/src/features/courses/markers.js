import { LRUCache } from 'lru-cache';
import { directoryFilter, placeholders } from './search.js';

const CELLS_PER_TILE = 4;
const MAX_CELLS_ACROSS = 32;
const MAX_MARKERS = 1000;
// Up to here a phone shows a country or more, and the whole world has only a few thousand squares with a course.
const LAST_WIDE_ZOOM = 6;
const CACHED_WORLDS = 50;
const WORLD = { lats: [-90, 90], spans: [[-180, 180]] };

/** A map that was panned round the world gives longitudes beyond 180, and one across the date line gives two spans. */
function areaOf({ south, north, west, east }) {
  const width = Math.min(360, east >= west ? east - west : east - west + 360);
  const from = ((((west + 180) % 360) + 360) % 360) - 180;
  const [first, second] = [
    [from, from + width],
    [-180, from + width - 360],
  ];
  return { width, lats: [south, north], spans: [first, second] };
}

/** The squares that hold a course in the area, fullest first. */
function sumCells(db, { filters, zoom, area, most = null }) {
  const { values, bind } = placeholders();
  const between = (column, [from, to]) => `${column} between ${bind(from)} and ${bind(to)}`;
  const cell = bind(360 / CELLS_PER_TILE / 2 ** zoom);
  return db.all(
    `select avg(lat) as lat, avg(lng) as lng, count(*), min(id::text collate "C") as first_id,
       min(lat) as south, min(lng) as west, max(lat) as north, max(lng) as east
     from courses c
     where ${directoryFilter('c', filters, bind)} and ${between('lat', area.lats)}
       and (${area.spans.map((span) => between('lng', span)).join(' or ')})
     group by floor(lng / ${cell}), floor(degrees(asinh(tand(lat))) / ${cell})
     order by count(*) desc limit ${bind(most)}`,
    values,
  );
}

const overlaps = ([from, to], least, most) => most >= from && least <= to;
const reachesInto = ({ lats, spans }, { south, north, west, east }) =>
  overlaps(lats, south, north) && spans.some((span) => overlaps(span, west, east));

async function asMarkers(db, cells) {
  const courses = await db.all(
    'select id, name, town, country, sample, avg_rating, review_count from courses where id = any($1) and listed',
    [cells.filter(({ count }) => count === 1).map(({ firstId }) => firstId)],
  );
  const alone = new Map(courses.map((course) => [course.id, course]));
  return cells.map(({ lat, lng, count, firstId, ...bounds }) => {
    return { lat, lng, count, bounds, course: alone.get(firstId) ?? null };
  });
}

/**
 * Answers `listMarkers(view)`: one for each square of about 64 pixels that holds a course. The grid is fixed, so panning
 * moves no marker. A wide view is cut from the whole world's squares, which are summed once until a course moves.
 */
export function markerReader(db) {
  const worlds = new LRUCache({
    max: CACHED_WORLDS,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context }) => sumCells(db, { ...context, area: WORLD }),
  });

  async function cutFromWorld({ filters, zoom, area, most }) {
    const { version } = await db.one('select array(table map_changes order by 1)::text as version');
    const cells = await worlds.fetch(`${version} ${zoom} ${filters.country}`, { context: { filters, zoom } });
    return cells.filter((cell) => reachesInto(area, cell)).slice(0, most);
  }

  return async function listMarkers({ q, country, ...view }) {
    const area = areaOf(view);
    const widestZoom = Math.floor(Math.log2((360 * MAX_CELLS_ACROSS) / CELLS_PER_TILE / area.width));
    const zoom = Math.min(Math.round(view.zoom), widestZoom);
    const asked = { filters: { q, country }, zoom, area, most: MAX_MARKERS };
    return asMarkers(db, await (q || zoom > LAST_WIDE_ZOOM ? sumCells(db, asked) : cutFromWorld(asked)));
  };
}
