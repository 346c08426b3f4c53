import { loadSettings, saveSettings } from '../../../src/services/storage/settingsRepository';
import { FakeKeyValueStorage } from '../../fakes/fakeStorage';
import { captureConsoleErrors } from '../../support/captureConsoleErrors';

const STORAGE_KEY = 'tagbeam.settings';

const SETTINGS = {
  theme: 'dark',
  lastFieldFilter: 'serial',
  defaultTemplateId: 'template-1',
  serverUrl: 'https://assets.example.com',
  paperId: 'paper-1',
  printOffsetXMm: -0.5,
  printOffsetYMm: 1,
} as const;

function createStorage(json: string) {
  const storage = new FakeKeyValueStorage();
  storage.items.set(STORAGE_KEY, json);
  return storage;
}

it('stores the settings with format version 1', async () => {
  const storage = new FakeKeyValueStorage();

  await saveSettings(storage, SETTINGS);

  expect(storage.items.get(STORAGE_KEY)).toBe(JSON.stringify({ version: 1, ...SETTINGS }));
});

it('reads every setting of format version 1', async () => {
  const storage = createStorage(JSON.stringify({ version: 1, ...SETTINGS }));

  expect(await loadSettings(storage)).toEqual(SETTINGS);
});

it.each(['sepia', undefined])('resets only the theme when it is stored as %j', async theme => {
  const storage = createStorage(JSON.stringify({ version: 1, ...SETTINGS, theme }));

  expect(await loadSettings(storage)).toEqual({ ...SETTINGS, theme: 'system' });
});

it('uses the defaults when the stored value is not JSON', async () => {
  captureConsoleErrors();

  expect(await loadSettings(createStorage('{'))).toMatchObject({ theme: 'system' });
});
