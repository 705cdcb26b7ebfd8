'use dom';

import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useEffect, useEffectEvent, useRef } from 'react';
import TILES from '../../../../assets/map-tiles.json';
import {
  GOLFER_MARK,
  MAP_CREDIT,
  MAP_SEA,
  MAP_ZOOM,
  PLACE_NAME_WIDTH,
  WHOLE_WORLD,
} from '../../../constants/map.constants';
import { markerFace, placesInView } from '../../../helpers/Courses/mapView.helper';
import { colors } from '../../../theme/colors';
import { size } from '../../../theme/shape';
import './tiledMap.css';

const PALETTE = Object.fromEntries(Object.entries(colors).map(([name, colour]) => [`--${name}`, colour]));
const FILL = { ...PALETTE, position: 'absolute', inset: 0, zIndex: 0, background: MAP_SEA };

const cornersOf = ({ south, west, north, east }) => L.latLngBounds([south, west], [north, east]);

const BundledTiles = L.TileLayer.extend({
  getTileUrl: ({ x, y, z }) => `data:image/png;base64,${TILES.pictures[TILES.grids[z][y * 2 ** z + x]]}`,
});

function viewOf(map) {
  const seen = map.getBounds();
  return {
    south: seen.getSouth(),
    west: seen.getWest(),
    north: seen.getNorth(),
    east: seen.getEast(),
    zoom: map.getZoom(),
  };
}

function nameFor(place) {
  const html = Object.assign(L.DomUtil.create('span'), { textContent: place.name, ariaHidden: 'true' });
  const icon = L.divIcon({ html, className: 'place-name', iconSize: [PLACE_NAME_WIDTH, size.touch] });
  return L.marker(place, { icon, interactive: false, keyboard: false, pane: 'overlayPane' });
}

function addPlaceNames(map) {
  const names = L.layerGroup().addTo(map);
  map.on('moveend', () => {
    names.clearLayers();
    for (const place of placesInView(TILES.places, viewOf(map))) names.addLayer(nameFor(place));
  });
  L.control.attribution({ prefix: MAP_CREDIT }).addTo(map);
}

function openMap(element) {
  const bounds = cornersOf(WHOLE_WORLD);
  const map = L.map(element, {
    minZoom: MAP_ZOOM.widest,
    maxZoom: MAP_ZOOM.closest,
    maxBounds: bounds,
    attributionControl: false,
    // Leaflet's own tracking reports a move after the map is gone.
    trackResize: false,
  });
  addPlaceNames(map);
  return map.addLayer(new BundledTiles('', { maxNativeZoom: MAP_ZOOM.drawn, noWrap: true, bounds }));
}

function pinFor(marker, chosenId) {
  const { key, label, text, size: across } = markerFace(marker);
  const icon = L.divIcon({
    html: `<span class="pin" aria-hidden="true" style="width:${across}px;height:${across}px">${text}</span>`,
    className: key === chosenId ? 'pin-target chosen' : 'pin-target',
    iconSize: [size.touch, size.touch],
  });
  return L.marker(marker, { icon, title: label });
}

/** Beneath the pins, and wider than a course's, so that it shows without hiding one. */
function golferAt(position) {
  const html = `<span role="img" aria-label="${GOLFER_MARK.label}"></span>`;
  const icon = L.divIcon({ html, className: 'golfer', iconSize: [GOLFER_MARK.size, GOLFER_MARK.size] });
  return L.marker(position, { icon, interactive: false, keyboard: false, zIndexOffset: -1000 });
}

/**
 * Leaflet, for the browser and, in a web view, for Android, whose own map needs a Google key. Props cross to the web
 * view as JSON, so `frame` is compared by its figures.
 */
export default function TiledMap({ markers, frame, position, chosenId, onView, onPress }) {
  const element = useRef(null);
  const map = useRef(null);
  const { south, west, north, east, turn } = frame;
  const press = useEffectEvent((marker, point) => onPress(marker, point));
  const report = useEffectEvent(() => onView(viewOf(map.current)));

  useEffect(() => {
    const opened = openMap(element.current).on({
      moveend: () => report(),
      click: ({ latlng }) => press(null, { ...latlng.wrap() }),
    });
    // A screen beneath another has no size, which Leaflet must not take for the map's.
    const resizing = new ResizeObserver(([{ contentRect }]) => contentRect.width > 0 && opened.invalidateSize());
    resizing.observe(element.current);
    map.current = opened;
    return () => {
      resizing.disconnect();
      opened.remove();
    };
  }, []);

  useEffect(() => {
    map.current.fitBounds(cornersOf({ south, west, north, east }), { padding: [24, 24], animate: false });
  }, [south, west, north, east, turn]);

  useEffect(() => {
    const pins = L.layerGroup(
      markers.map((marker) => pinFor(marker, chosenId).on('click keypress', () => press(marker))),
    );
    pins.addTo(map.current);
    return () => pins.remove();
  }, [markers, chosenId]);

  useEffect(() => {
    const mark = position && golferAt(position).addTo(map.current);
    return () => mark?.remove();
  }, [position]);

  return <div ref={element} className="tiled-map" role="region" aria-label="Map of courses" style={FILL} />;
}
