import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { assetListResponseSchema, listQuerySchema } from '../features/assets/list/schemas.js';
import { lookupQuerySchema, lookupResponseSchema } from '../features/assets/lookup/schemas.js';
import {
  assetParamsSchema,
  assetSchema,
  recentAssetsResponseSchema,
  recentQuerySchema,
} from '../features/assets/schemas.js';
import { searchQuerySchema, searchResponseSchema } from '../features/assets/search/schemas.js';
import {
  signInRequestSchema,
  signInResponseSchema,
  tokenResponseSchema,
} from '../features/auth/schemas.js';
import { healthResponseSchema } from '../features/health/schemas.js';
import { profileSchema } from '../features/profile/schemas.js';
import { statsQuerySchema, statsSchema } from '../features/stats/schemas.js';
import { describeErrors, describeJson, TOKEN_ERROR_CODES } from './responses.js';

export const OPERATIONS: RouteConfig[] = [
  {
    operationId: 'signIn',
    method: 'post',
    path: '/auth/sign-in',
    summary: 'Start a session',
    security: [],
    request: {
      body: { required: true, content: { 'application/json': { schema: signInRequestSchema } } },
    },
    responses: {
      200: describeJson('A token that is valid for 1 hour, and the profile', signInResponseSchema),
      ...describeErrors('invalid_credentials', 'account_disabled', 'rate_limited'),
    },
  },
  {
    operationId: 'refreshToken',
    method: 'post',
    path: '/auth/refresh',
    summary: 'Exchange the bearer token for a new one',
    description:
      'Accepts a token up to 14 days after it expires and 90 days after sign-in. A token stays ' +
      'refreshable until its successor is refreshed, so the request is safe to repeat.',
    responses: {
      200: describeJson('The new token', tokenResponseSchema),
      ...describeErrors(...TOKEN_ERROR_CODES),
    },
  },
  {
    operationId: 'signOut',
    method: 'post',
    path: '/auth/sign-out',
    summary: "End the bearer token's session",
    description: 'Also accepts an expired token, and that of a disabled account.',
    responses: {
      204: { description: 'The session has ended' },
      ...describeErrors('invalid_token'),
    },
  },
  {
    operationId: 'getProfile',
    method: 'get',
    path: '/me',
    summary: "Get the user's profile and organisation",
    responses: {
      200: describeJson('The profile', profileSchema),
      ...describeErrors(...TOKEN_ERROR_CODES),
    },
  },
  {
    operationId: 'getStats',
    method: 'get',
    path: '/stats',
    summary: "Count the organisation's assets",
    request: { query: statsQuerySchema },
    responses: {
      200: describeJson('The counts', statsSchema),
      ...describeErrors(...TOKEN_ERROR_CODES),
    },
  },
  {
    operationId: 'findAssets',
    method: 'get',
    path: '/assets',
    summary: 'Search assets with `q`, or get the latest with `recent`',
    description: 'Search results are ordered by exact code match, then name, then code.',
    request: {
      query: z.object({ ...recentQuerySchema.shape, ...searchQuerySchema.shape }).partial(),
    },
    responses: {
      200: describeJson(
        'RecentAssetsResponse for `recent`, otherwise SearchResponse',
        z.union([searchResponseSchema, recentAssetsResponseSchema]),
      ),
      ...describeErrors(...TOKEN_ERROR_CODES),
    },
  },
  {
    operationId: 'lookUpAssets',
    method: 'get',
    path: '/assets/lookup',
    summary: 'Find the assets that a scanned value identifies',
    description: 'Tries code, then barcodeValues, then serialNumber. The first to match wins.',
    request: { query: lookupQuerySchema },
    responses: {
      200: describeJson('At most 50 matches or suggestions', lookupResponseSchema),
      ...describeErrors(...TOKEN_ERROR_CODES),
    },
  },
  {
    operationId: 'listAssets',
    method: 'get',
    path: '/assets/list',
    summary: 'List assets by status, location or warranty end',
    description:
      'Ordered by name, then code. With a warranty range, retired and lost assets are excluded ' +
      'and the order is warranty end, then code.',
    request: { query: listQuerySchema },
    responses: {
      200: describeJson('A page of at most 50 assets', assetListResponseSchema),
      ...describeErrors(...TOKEN_ERROR_CODES),
    },
  },
  {
    operationId: 'getAsset',
    method: 'get',
    path: '/assets/{id}',
    summary: 'Get one asset',
    request: { params: assetParamsSchema },
    responses: {
      200: describeJson('The asset', assetSchema),
      ...describeErrors('not_found', ...TOKEN_ERROR_CODES),
    },
  },
  {
    operationId: 'getHealth',
    method: 'get',
    path: '/health',
    summary: 'Check that this is a Tagbeam server and that its database answers',
    security: [],
    responses: { 200: describeJson('Healthy', healthResponseSchema), ...describeErrors() },
  },
];
