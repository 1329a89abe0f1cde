<link rel="stylesheet" href="/static/web/vendor/leaflet/leaflet.css" />
<link rel="stylesheet" href="/static/web/map.css" />
<script src="/static/web/vendor/leaflet/leaflet.js"></script>
<div class="map" id="map">
  <div class="map-viewport" role="application" aria-label="Map"></div>
  <div class="map-controls">
    <button class="map-zoom-in" aria-label="Zoom in">
      <svg viewBox="0 0 24 24"><path d="M5 12h14M12 5v14" /></svg>
    </button>
    <button class="map-zoom-out" aria-label="Zoom out">
      <svg viewBox="0 0 24 24"><path d="M5 12h14" /></svg>
    </button>
    <button class="map-recenter" aria-label="Centre the map">
      <svg viewBox="0 0 24 24">
        <circle cx="12" cy="12" r="7" />
        <circle cx="12" cy="12" r="1.5" />
        <path d="M12 2v3M12 19v3M2 12h3M19 12h3" />
      </svg>
    </button>
  </div>
  <p class="map-note">We have no street map of this area</p>
  <a class="map-attribution" href="https://www.openstreetmap.org/copyright">
    © OpenStreetMap contributors
  </a>
</div>
