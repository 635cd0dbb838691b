import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import type {FastifyInstance} from 'fastify';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';

/** The reference at /docs and /openapi.json, made from the route table's schemas. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  const bearer = {type: 'http', scheme: 'bearer'} as const;
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Coffee Shop Owner', version: '1'},
      components: {
        securitySchemes: {
          owner: {...bearer, description: 'An access token'},
          service: {...bearer, description: 'A service key of one shop'},
        },
      },
    },
    transform: jsonSchemaTransform,
  });
  await app.register(swaggerUi, {routePrefix: '/docs'});
  app.get('/openapi.json', {schema: {hide: true}}, () => app.swagger());
}
