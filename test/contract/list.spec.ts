import { getCodes, STORE_ROOM_CHAIRS, TODAY } from './support/assets';
import { expect, test } from './support/fixtures';

const CASES = [
  ['lists a status', { status: 'under_repair' }, ['IT-00042']],
  ['lists a location by name', { location: 'Studio 2' }, ['IT-00042', 'KIT-1']],
  ['combines filters', { status: 'in_use', location: 'Studio 2' }, ['KIT-1']],
  [
    'lists a warranty range soonest first, without retired assets',
    { warrantyEndFrom: TODAY, warrantyEndTo: '2027-03-31' },
    ['ENDS-TODAY', 'ENDS-IN-30-DAYS'],
  ],
] as const;

for (const [title, query, expectedCodes] of CASES) {
  test(title, async ({ api, session }) => {
    const { items } = await api.listAssets(session, query);

    expect(getCodes(items)).toEqual(expectedCodes);
  });
}

test('returns 50 assets on the first page', async ({ api, session }) => {
  const { items } = await api.listAssets(session, { location: 'Store room' });

  expect(getCodes(items)).toEqual(getCodes(STORE_ROOM_CHAIRS.slice(0, 50)));
});

test('returns the remaining assets and no cursor on the last page', async ({ api, session }) => {
  const { nextCursor } = await api.listAssets(session, { location: 'Store room' });

  const lastPage = await api.listAssets(session, {
    location: 'Store room',
    cursor: nextCursor ?? undefined,
  });

  expect(getCodes(lastPage.items)).toEqual(getCodes(STORE_ROOM_CHAIRS.slice(50)));
  expect(lastPage.nextCursor).toBeNull();
});
