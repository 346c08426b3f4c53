import { createTemplateRepository } from '../../../src/services/storage/templateRepository';
import { FakeKeyValueStorage } from '../../fakes/fakeStorage';
import {
  buildTemplate,
  serialiseTemplates,
  TEMPLATES_STORAGE_KEY,
} from '../../support/labels/builders';

const SMALL = buildTemplate({ name: 'Small' });
const LARGE = buildTemplate({ name: 'Large' });

function setUpRepository(storedJson: string) {
  const storage = new FakeKeyValueStorage();
  storage.items.set(TEMPLATES_STORAGE_KEY, storedJson);

  const getStoredRecords = () => JSON.parse(storage.items.get(TEMPLATES_STORAGE_KEY)).records;
  return { repository: createTemplateRepository(storage), storage, getStoredRecords };
}

it('loads no templates on a new install', async () => {
  const repository = createTemplateRepository(new FakeKeyValueStorage());

  expect(await repository.loadTemplates()).toEqual({ templates: [], unreadableRecords: [] });
});

it('loads format version 1', async () => {
  const record = {
    id: '3f0c9a52-7d1e-4b6a-9c58-2e41d7b0a913',
    name: 'Shelf edge',
    widthMm: 70,
    heightMm: 28,
    codeType: 'code128',
    fields: ['orgName', 'code'],
    fontScale: 1.2,
    createdAt: '2027-01-04T09:00:00.000Z',
    updatedAt: '2027-01-05T10:30:00.000Z',
  };
  const { repository } = setUpRepository(JSON.stringify({ version: 1, records: [record] }));

  expect((await repository.loadTemplates()).templates).toEqual([record]);
});

it('puts a new template first', async () => {
  const { repository, getStoredRecords } = setUpRepository(serialiseTemplates([SMALL]));

  await repository.saveTemplate(LARGE);

  expect(getStoredRecords()).toEqual([LARGE, SMALL]);
});

it('replaces a template at its index', async () => {
  const { repository, getStoredRecords } = setUpRepository(serialiseTemplates([LARGE, SMALL]));

  await repository.saveTemplate({ ...SMALL, widthMm: 60 });

  expect(getStoredRecords()).toEqual([LARGE, { ...SMALL, widthMm: 60 }]);
});

it('applies both of two concurrent updates', async () => {
  const { repository, getStoredRecords } = setUpRepository(serialiseTemplates([SMALL]));

  await Promise.all([repository.saveTemplate(LARGE), repository.deleteTemplate(SMALL.id)]);

  expect(getStoredRecords()).toEqual([LARGE]);
});

it('saves again after a failed write', async () => {
  const { repository, storage, getStoredRecords } = setUpRepository(serialiseTemplates([]));
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
  await expect(repository.saveTemplate(SMALL)).rejects.toThrow('Disk full');

  await repository.saveTemplate(LARGE);

  expect(getStoredRecords()).toEqual([LARGE]);
});

describe('unreadable data', () => {
  const invalidRecord = buildTemplate({ widthMm: 5 });

  it('does not hide the valid records', async () => {
    const { repository } = setUpRepository(serialiseTemplates([invalidRecord, null, SMALL]));

    expect(await repository.loadTemplates()).toEqual({
      templates: [SMALL],
      unreadableRecords: [invalidRecord, null],
    });
  });

  it.each([
    ['an invalid record', serialiseTemplates([invalidRecord]), invalidRecord],
    ['malformed JSON', '{"version":1,"rec', '{"version":1,"rec'],
  ])('preserves %s through a save', async (_, storedJson, expectedRecord) => {
    const { repository, getStoredRecords } = setUpRepository(storedJson);

    await repository.saveTemplate(SMALL);

    expect(getStoredRecords()).toEqual([SMALL, expectedRecord]);
  });

  it('refuses to overwrite a later format version', async () => {
    const { repository, getStoredRecords } = setUpRepository('{"version":2,"records":["later"]}');

    await expect(repository.saveTemplate(SMALL)).rejects.toThrow('"version" must be [1]');

    expect(getStoredRecords()).toEqual(['later']);
  });
});
