import type {InMemoryServer} from '../InMemoryServer';

export function registerHandlers(server: InMemoryServer) {
  server.setHandler('POST /account/reset-code', () => null);
  server.setHandler('POST /account/password-change', () => null);
  server.setHandler('POST /account/deletion', () => null);
  server.setHandler('POST /support/messages', () => null);
}
