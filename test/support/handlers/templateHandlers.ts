import type {InMemoryServer} from '../InMemoryServer';

export function registerTemplateHandlers(server: InMemoryServer) {
  const templatesById = new Map();
  server.setHandler('GET /workout-templates', () => [...templatesById.values()]);
  server.setHandler('PUT /workout-templates/:id', ({pathParams: {id}, body}) => {
    templatesById.set(id, {...body, id});
  });
  server.setHandler('DELETE /workout-templates/:id', ({pathParams: {id}}) => {
    templatesById.delete(id);
  });
}
