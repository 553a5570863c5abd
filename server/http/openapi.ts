import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { version } from '../../package.json';
import type { Services } from '../services';
import { routeOptions } from './serve';

export async function describeRoutes(app: FastifyInstance, { publicUrl }: Services): Promise<void> {
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Crewlark', version },
      servers: [{ url: publicUrl }],
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
  });
  app.route({
    ...routeOptions({ route: 'GET /openapi.json', summary: 'This description' }, 'anyone'),
    handler: async () => app.swagger(),
  });
}
