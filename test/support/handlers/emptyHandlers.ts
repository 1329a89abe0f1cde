import type {InMemoryServer} from '../InMemoryServer';

/** The endpoints whose default response has no content. */
export function registerEmptyHandlers(server: InMemoryServer) {
  server.setHandler('POST /account/reset-code', () => null);
  server.setHandler('POST /account/password-change', () => null);
  server.setHandler('POST /account/deletion', () => null);
  server.setHandler('POST /support/messages', () => null);
  server.setHandler('GET /privacy-zones', () => []);
  server.setHandler('POST /live-sessions/:sessionId/finish', () => null);
  server.setHandler('GET /challenges', () => []);
  server.setHandler('GET /imports', () => []);
  server.setHandler('GET /me/export', () => null);
  server.setHandler('GET /workouts/:workoutId/running-form', () => ({metrics: [], tips: []}));
  server.setHandler('GET /plans/current', () => null);
  server.setHandler('GET /plans/catalog', () => []);
  server.setHandler('GET /records', () => ({records: [], predictions: []}));
  for (const listName of ['nearby', 'search', 'saved', 'mine']) {
    server.setHandler(`GET /routes/${listName}`, () => []);
  }
  server.setHandler('POST /routes/turns', () => ({forward: [], backward: []}));
  server.setHandler('GET /maps/places', () => []);
  server.setHandler('GET /maps/regions', () => [
    {name: 'Finland', southWest: {lat: 59, lng: 20}, northEast: {lat: 70, lng: 31}},
  ]);
  server.setHandler('POST /routes/:routeId/save', () => null);
}
