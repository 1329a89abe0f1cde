import type {InMemoryServer} from '../InMemoryServer';

const LIST_PATHS = [
  '/feed',
  '/notifications',
  '/people/suggestions',
  '/people/search',
  '/people/:personId/workouts',
  '/shared-workouts/:workoutId/comments',
];

export function registerCommunityHandlers(server: InMemoryServer) {
  for (const listPath of LIST_PATHS) {
    server.setHandler(`GET ${listPath}`, () => ({items: [], nextCursor: null}));
  }
  server.setHandler('GET /notifications/unread', () => ({count: 0}));
  server.setHandler('POST /notifications/read', () => null);
}
