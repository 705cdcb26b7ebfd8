import { directoryFilter, placeholders } from './search.js';

const CELLS_PER_TILE = 4;
const MAX_CELLS_ACROSS = 32;
const MAX_MARKERS = 1000;

/** A map that was panned round the world gives longitudes beyond 180, and one across the date line gives two spans. */
function longitudeSpans({ west, east }) {
  const width = Math.min(360, east >= west ? east - west : east - west + 360);
  const from = ((((west + 180) % 360) + 360) % 360) - 180;
  return { width, first: [from, from + width], second: [-180, from + width - 360] };
}

/** One marker for each square of about 64 pixels that holds a course. The grid is fixed, so panning moves no marker. */
export function listMarkers(db, view) {
  const { width, first, second } = longitudeSpans(view);
  const widestZoom = Math.floor(Math.log2((360 * MAX_CELLS_ACROSS) / CELLS_PER_TILE / width));
  const cellDegrees = 360 / CELLS_PER_TILE / 2 ** Math.min(Math.round(view.zoom), widestZoom);
  const { values, bind } = placeholders();
  const between = (column, [from, to]) => `${column} between ${bind(from)} and ${bind(to)}`;
  const cell = bind(cellDegrees);
  return db.all(
    `select cell.lat, cell.lng, count, bounds,
       (select jsonb_build_object('id', id, 'name', name, 'town', town, 'country', country, 'sample', sample,
          'avgRating', avg_rating, 'reviewCount', review_count) from courses where count = 1 and id = only_id::uuid) as course
     from (
       select avg(lat) as lat, avg(lng) as lng, count(*), min(id::text collate "C") as only_id,
         jsonb_build_object('south', min(lat), 'west', min(lng), 'north', max(lat), 'east', max(lng)) as bounds
       from courses c
       where ${directoryFilter('c', view, bind)} and ${between('lat', [view.south, view.north])}
         and (${between('lng', first)} or ${between('lng', second)})
       group by floor(lng / ${cell}), floor(degrees(asinh(tand(lat))) / ${cell})
       order by count(*) desc limit ${MAX_MARKERS}
     ) cell`,
    values,
  );
}
