import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';
import { searchFieldSchema } from '../features/assets/search/schemas.js';
import { OPERATIONS } from './operations.js';

export function buildOpenApiDocument(): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearerAuth', { type: 'http', scheme: 'bearer' });
  for (const operation of OPERATIONS) {
    registry.registerPath(operation);
  }

  // Listed first, so that the component does not take on the default of the parameter that uses it.
  const generator = new OpenApiGeneratorV31([searchFieldSchema, ...registry.definitions]);

  return generator.generateDocument({
    openapi: '3.1.0',
    info: {
      title: 'Tagbeam API',
      version: '1.0.0',
      description:
        "Read-only access to the assets of the bearer token's organisation. " +
        'Any write that is not listed here gets 405.',
    },
    security: [{ bearerAuth: [] }],
  });
}
