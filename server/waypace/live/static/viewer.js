import {io} from '/static/web/vendor/socket.io-client/socket.io.esm.min.js';

import {renderSession, renderTrail, showView} from './viewerPage.js';

/** Without an update for this long, fetch the stored state in case a broadcast was lost. */
const REJOIN_AFTER_MS = 30_000;

let session = null;
let isConnected = false;
let rejoinTimerId;

function joinSession() {
  socket.emit('live:join', {viewerToken: window.location.hash.slice(1)});
  scheduleRejoin();
}

function scheduleRejoin() {
  clearTimeout(rejoinTimerId);
  rejoinTimerId = setTimeout(joinSession, REJOIN_AFTER_MS);
}

function refreshSessionCard() {
  if (session) {
    renderSession(session, isConnected);
  }
}

function hasMissedUpdate(update) {
  if (session === null) {
    return true;
  }
  const addedCount = update.positionCount - session.positionCount;
  return addedCount !== 0 && addedCount !== 1;
}

/** Only the response to a join has a trail; each later position extends it. */
function handleUpdate(update) {
  if (!update.trail && hasMissedUpdate(update)) {
    joinSession();
    return;
  }
  if (!update.trail && update.positionCount > session.positionCount) {
    session.trail.push([update.position.lat, update.position.lng]);
  }
  session = {...session, ...update, receivedAtMs: Date.now()};
  showView('session', {hasMap: session.position !== null});
  renderTrail(session);
  refreshSessionCard();
  scheduleRejoin();
}

function showFinalView(viewName) {
  session = null;
  clearTimeout(rejoinTimerId);
  socket.disconnect();
  renderTrail({trail: [], position: null});
  showView(viewName);
}

const socket = io({transports: ['websocket'], reconnectionDelayMax: 15_000});
socket.on('connect', () => {
  isConnected = true;
  joinSession();
});
socket.on('disconnect', () => {
  isConnected = false;
  clearTimeout(rejoinTimerId);
  refreshSessionCard();
});
socket.on('live:update', handleUpdate);
socket.on('live:end', () => showFinalView('ended'));
socket.on('live:denied', () => showFinalView('denied'));

showView('connecting');
setInterval(refreshSessionCard, 1000);
// Opening another live link in this tab changes only the fragment.
window.addEventListener('hashchange', () => window.location.reload());
