import type {InMemoryServer} from '../InMemoryServer';

export function registerConnectionHandlers(server: InMemoryServer) {
  const shoesById = new Map();
  const daysByDate = new Map();
  server.setHandler('PUT /devices/:id', () => null);
  server.setHandler('GET /shoes', () => [...shoesById.values()]);
  server.setHandler('PUT /shoes/:id', ({pathParams: {id}, body}) => {
    shoesById.set(id, {...body, id});
  });
  server.setHandler('DELETE /shoes/:id', ({pathParams: {id}}) => {
    shoesById.delete(id);
  });
  server.setHandler('GET /nutrition/days', () => [...daysByDate.values()]);
  server.setHandler('PUT /nutrition/days', ({body}) =>
    body.days.forEach(day => daysByDate.set(day.date, day)),
  );
}
