import { expect, it } from 'vitest';
import committedDocument from '../../openapi.json';
import { buildOpenApiDocument } from '../../src/openapi/document.js';

it('equals openapi.json (update it with "npm run generate:openapi")', () => {
  expect(committedDocument).toEqual(buildOpenApiDocument());
});
