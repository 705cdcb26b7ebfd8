.tiled-map .pin-target {
  display: grid;
  place-items: center;
}

.tiled-map .pin {
  display: grid;
  place-items: center;
  box-sizing: border-box;
  border: 2px solid var(--panel);
  border-radius: 50%;
  background: var(--charcoal);
  color: var(--panel);
  box-shadow: 0 1px 4px var(--scrim);
  font:
    600 12px system-ui,
    sans-serif;
}

.tiled-map .pin:empty {
  background: var(--accent);
}

.tiled-map .chosen .pin {
  border: 4px solid var(--charcoal);
  background: var(--sky);
}

.tiled-map .golfer span {
  position: absolute;
  inset: 0;
  border: 2px solid var(--bad);
  border-radius: 50%;
  background: radial-gradient(var(--bad) 6px, transparent 7px);
}

.tiled-map.leaflet-container .leaflet-bar {
  border: 1px solid var(--rule);
  border-radius: 12px;
  overflow: hidden;
}

.tiled-map.leaflet-container .leaflet-bar a {
  width: 48px;
  height: 48px;
  line-height: 46px;
}

.tiled-map .place-name {
  display: grid;
  place-items: center;
  color: var(--second);
  text-align: center;
  text-shadow: 0 0 3px var(--panel);
  font:
    500 12px/13px system-ui,
    sans-serif;
}
