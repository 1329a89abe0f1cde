import type {InMemoryServer} from '../InMemoryServer';

export function registerHandlers(server: InMemoryServer) {
  for (const listName of ['nearby', 'search', 'saved', 'mine']) {
    server.setHandler(`GET /routes/${listName}`, () => []);
  }
  server.setHandler('POST /routes/:routeId/save', () => null);
}
