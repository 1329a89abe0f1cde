import type {InMemoryServer} from '../InMemoryServer';

export function registerHandlers(server: InMemoryServer) {
  server.setHandler('GET /imports', () => []);
  server.setHandler('GET /me/export', () => null);
  server.setHandler('GET /workouts/:workoutId/running-form', () => ({metrics: [], tips: []}));
}
