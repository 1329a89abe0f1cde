import type {InMemoryServer} from '../InMemoryServer';

export function registerHandlers(server: InMemoryServer) {
  server.setHandler('GET /plans/current', () => null);
  server.setHandler('GET /plans/catalog', () => []);
}
