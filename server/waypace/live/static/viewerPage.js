import {createMap} from '/static/web/map.js';

const STATUSES = {
  waiting: {
    label: 'Waiting for GPS',
    tone: '',
    message: 'The map appears here as soon as the first position arrives.',
  },
  live: {label: 'Live', tone: 'success', message: 'The position updates every 15 seconds.'},
  stale: {
    label: 'No recent signal',
    tone: 'warning',
    message:
      'Nothing has arrived for over 10 minutes. The phone may have no GPS signal, coverage or battery.',
  },
  finished: {
    label: 'Finished',
    tone: 'success',
    message: 'The workout is finished, so the position no longer updates.',
  },
  reconnecting: {
    label: 'Reconnecting',
    tone: 'warning',
    message: 'This page lost its connection. It will catch up by itself.',
  },
};

const relativeTimeFormat = new Intl.RelativeTimeFormat('en-GB', {style: 'short'});
const timeFormat = new Intl.DateTimeFormat(undefined, {timeStyle: 'short'});
const mapElement = document.getElementById('map');
const map = createMap(mapElement);

/** Writing the same text again would make a screen reader repeat the status. */
function setText(elementId, text) {
  const element = document.getElementById(elementId);
  if (element.textContent !== text) {
    element.textContent = text;
  }
}

function formatAge(ageS) {
  if (ageS < 5) {
    return 'Just now';
  }
  const unitDurationsS = {hour: 3600, minute: 60, second: 1};
  const unit = Object.keys(unitDurationsS).find(name => ageS >= unitDurationsS[name]);
  return relativeTimeFormat.format(-Math.floor(ageS / unitDurationsS[unit]), unit);
}

function getInitials(displayName) {
  const words = displayName.split(/\s+/, 2);
  return words.map(([firstCharacter]) => firstCharacter.toUpperCase()).join('');
}

function buildMapsUrl({lat, lng}) {
  if (/Android/.test(navigator.userAgent)) {
    return `geo:${lat},${lng}?q=${lat},${lng}`;
  }
  return /iPhone|iPad|Macintosh/.test(navigator.userAgent)
    ? `https://maps.apple.com/?q=${lat},${lng}`
    : `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=16/${lat}/${lng}`;
}

export function showView(viewName, {hasMap = false} = {}) {
  mapElement.hidden = !hasMap;
  for (const element of document.querySelectorAll('[data-view]')) {
    element.hidden = element.dataset.view !== viewName;
  }
}

export function renderTrail({trail, position}) {
  const coordinates = trail.map(([lat, lng]) => ({lat, lng}));
  const markers = position && [
    {...coordinates[0], kind: 'start'},
    {...position, kind: 'position'},
  ];
  map.showFeatures({polylines: [coordinates], markers: markers ?? []});
  Object.assign(document.getElementById('maps-link'), {
    hidden: !position,
    href: position ? buildMapsUrl(position) : '',
  });
}

export function renderSession(session, isConnected) {
  const {position, receivedAtMs} = session;
  const displayName = session.displayName ?? 'Waypace runner';
  const {label, tone, message} = STATUSES[isConnected ? session.status : 'reconnecting'];
  const elapsedS = (Date.now() - receivedAtMs) / 1000;
  setText('initials', getInitials(displayName));
  setText('display-name', displayName);
  setText('status', label);
  setText('status-message', message);
  setText('last-seen', position ? formatAge(position.ageS + elapsedS) : 'Not yet');
  setText('started-at', timeFormat.format(new Date(session.startedAt)));
  document.getElementById('status').className = `tag ${tone}`;
}
