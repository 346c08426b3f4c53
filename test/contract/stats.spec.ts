import { TODAY } from './support/assets';
import { expect, test } from './support/fixtures';

test('counts the assets in all five statuses', async ({ api, session }) => {
  const stats = await api.getStats(session, TODAY);

  expect(stats).toMatchObject({
    total: 75,
    byStatus: { in_use: 13, in_storage: 60, under_repair: 1, retired: 1, lost: 0 },
  });
});

test('counts the warranties that end in 0 to 30 days, except a retired asset’s', async ({
  api,
  session,
}) => {
  const stats = await api.getStats(session, TODAY);

  expect(stats.expiringWarrantyCount).toBe(2);
});

test('counts none of another organisation’s assets', async ({ api, otherSession }) => {
  const stats = await api.getStats(otherSession, TODAY);

  expect(stats).toEqual({
    total: 0,
    byStatus: { in_use: 0, in_storage: 0, under_repair: 0, retired: 0, lost: 0 },
    expiringWarrantyCount: 0,
    updatedAt: expect.any(String),
  });
});
