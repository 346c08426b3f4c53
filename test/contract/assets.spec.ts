import { randomUUID } from 'node:crypto';

import { COMPLETE_ASSET, getCodes } from './support/assets';
import { expect, test } from './support/fixtures';

test('returns every field of an asset', async ({ api, session }) => {
  const { items } = await api.lookUpAssets(session, COMPLETE_ASSET.code);
  const [{ assetId, orgId }] = items;

  const asset = await api.getAsset(session, assetId);

  expect(asset).toEqual({ ...COMPLETE_ASSET, assetId, orgId });
});

test('reports an unknown asset id as not found', async ({ api, session }) => {
  await expect(api.getAsset(session, randomUUID())).rejects.toMatchObject({ kind: 'not_found' });
});

test('reports another organisation’s asset as not found', async ({
  api,
  session,
  otherSession,
}) => {
  const { items } = await api.lookUpAssets(session, COMPLETE_ASSET.code);

  const request = api.getAsset(otherSession, items[0].assetId);

  await expect(request).rejects.toMatchObject({ kind: 'not_found' });
});

test('orders recent assets by update time, then by code', async ({ api, session }) => {
  const { items } = await api.getRecentAssets(session, 3);

  expect(getCodes(items)).toEqual(['IT-00042', 'DOCK', '12345']);
});

test('reports an aborted request as cancelled', async ({ api, session }) => {
  const request = api.getRecentAssets({ ...session, signal: AbortSignal.abort() }, 3);

  await expect(request).rejects.toMatchObject({ kind: 'cancelled' });
});
