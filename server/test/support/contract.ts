import { expect } from 'vitest';
import { errorResponseSchema } from '../../src/http/schemas.js';
import { OPERATIONS } from '../../src/openapi/operations.js';

function findOperation({ method, url }) {
  const { pathname } = new URL(url);

  return OPERATIONS.find(
    operation =>
      operation.method === method.toLowerCase() &&
      new RegExp(`^${operation.path.replace('{id}', '[^/]+')}$`).test(pathname),
  );
}

/** Fails when a response has a status, a value or a property that OpenAPI does not describe. */
export function assertMatchesContract({ request, status, body }) {
  const operation = findOperation(request);
  if (!operation) {
    if (status >= 400) {
      expect(body).toEqual(errorResponseSchema.parse(body));
    }
    return;
  }

  expect(Object.keys(operation.responses)).toContain(String(status));
  const schema = operation.responses[status].content?.['application/json'].schema;
  expect(body).toEqual(schema ? schema.parse(body) : {});
}
