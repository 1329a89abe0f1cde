.map {
  position: relative;
  overflow: hidden;
  border-radius: 25px;
  background: var(--land);
  box-shadow: 0 2px 12px rgb(11 13 18 / 15%);
  user-select: none;
}
.map .map-viewport {
  position: absolute;
  inset: 0;
  z-index: 0;
  border-radius: inherit;
  outline-offset: -3px;
  background: var(--land);
}

.map-line {
  stroke: var(--primary);
  stroke-width: 5;
}

.map-marker {
  fill-opacity: 1;
  stroke: #ffffff;
  stroke-width: 3;
}
.map-marker.start {
  fill: var(--success);
}
.map-marker.finish {
  fill: var(--header);
}
.map-marker.position {
  fill: var(--primary);
  filter: drop-shadow(0 0 6px var(--primary));
}

.map-controls {
  position: absolute;
  top: 12px;
  right: 12px;
  display: grid;
  gap: 8px;
}
.map-controls button {
  width: 44px;
  height: 44px;
  padding: 11px;
  border: 0;
  border-radius: 50%;
  background: var(--surface-muted);
  box-shadow: 0 2px 8px rgb(11 13 18 / 25%);
  cursor: pointer;
}
.map-controls button:active {
  background: var(--primary-tint);
}
.map-controls svg {
  display: block;
  fill: none;
  stroke: var(--text);
  stroke-width: 2;
  stroke-linecap: round;
}
.map.blank .map-attribution,
.map:not(.blank) .map-note {
  display: none;
}
.map-note,
.map-attribution {
  margin: 0;
  position: absolute;
  right: 0;
  bottom: 0;
  padding: 2px 20px 2px 8px;
  border-top-left-radius: 8px;
  background: var(--surface);
  color: var(--text-muted);
  font-size: 11px;
  text-decoration: none;
}
