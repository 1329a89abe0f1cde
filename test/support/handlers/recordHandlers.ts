import type {InMemoryServer} from '../InMemoryServer';

export function registerHandlers(server: InMemoryServer) {
  server.setHandler('GET /records', () => ({records: [], predictions: []}));
}
