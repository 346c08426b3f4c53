import { screen } from '@testing-library/react-native';

import { loadSettings } from '../../../src/services/storage/settingsRepository';
import { createFakeDependencies } from '../../fakes/createFakeDependencies';
import { captureConsoleErrors } from '../../support/captureConsoleErrors';
import {
  buildTemplate,
  serialiseTemplates,
  TEMPLATES_STORAGE_KEY,
} from '../../support/labels/builders';
import {
  chooseMenuItem,
  getPreviewText,
  renderLabelsTab,
} from '../../support/labels/screenActions';
import { renderSignedInApp } from '../../support/renderApp';
import { openTab, pressButton } from '../../support/userActions';

const SMALL_TEMPLATE = buildTemplate({ name: 'Small' });

it('shows each template with its summary and a thumbnail of its fields', async () => {
  const template = buildTemplate({ widthMm: 70, codeType: 'code128', fields: ['location'] });

  await renderLabelsTab([template]);

  expect(screen.getByText('70 × 25 mm · Code 128 · 1 field')).toBeOnTheScreen();
  expect(getPreviewText()).toBe('Location, Property of Northgate');
});

it('does not list Basic', async () => {
  await renderLabelsTab([SMALL_TEMPLATE]);

  expect(screen.queryByText('Basic')).toBeNull();
});

it('duplicates a template and keeps the original', async () => {
  await renderLabelsTab([SMALL_TEMPLATE]);

  await chooseMenuItem('Small', 'Duplicate');

  expect(screen.getByText('Small copy')).toBeOnTheScreen();
  expect(screen.getByText('Small')).toBeOnTheScreen();
});

it('keeps a template whose deletion is cancelled', async () => {
  await renderLabelsTab([SMALL_TEMPLATE]);
  await chooseMenuItem('Small', 'Delete');

  await pressButton('Cancel');

  expect(screen.getByText('Small')).toBeOnTheScreen();
});

describe('default template', () => {
  it('is marked in the list', async () => {
    await renderLabelsTab([SMALL_TEMPLATE]);

    await chooseMenuItem('Small', 'Set as default');

    expect(screen.getByText('Default')).toBeOnTheScreen();
  });

  it('can be set back to Basic', async () => {
    await renderLabelsTab([SMALL_TEMPLATE]);
    await chooseMenuItem('Small', 'Set as default');

    await chooseMenuItem('Small', 'Use Basic as default');

    expect(screen.queryByText('Default')).toBeNull();
  });

  it('resets to Basic when it is deleted', async () => {
    const { keyValueStorage } = await renderLabelsTab([SMALL_TEMPLATE]);
    await chooseMenuItem('Small', 'Set as default');

    await chooseMenuItem('Small', 'Delete');
    await pressButton('Delete template');

    expect(await loadSettings(keyValueStorage)).toMatchObject({ defaultTemplateId: null });
  });

  it('is unchanged when another template is deleted', async () => {
    await renderLabelsTab([SMALL_TEMPLATE, buildTemplate({ name: 'Large' })]);
    await chooseMenuItem('Small', 'Set as default');

    await chooseMenuItem('Large', 'Delete');
    await pressButton('Delete template');

    expect(screen.getByText('Default')).toBeOnTheScreen();
  });
});

describe('storage failures', () => {
  it('reports a failed duplication', async () => {
    captureConsoleErrors();
    const { keyValueStorage } = await renderLabelsTab([SMALL_TEMPLATE]);
    jest.spyOn(keyValueStorage, 'setItem').mockRejectedValue(new Error('Disk full'));

    await chooseMenuItem('Small', 'Duplicate');

    expect(screen.getByText('The copy could not be saved on your phone.')).toBeOnTheScreen();
  });

  it('reports a failed deletion and keeps the template', async () => {
    captureConsoleErrors();
    const { keyValueStorage } = await renderLabelsTab([SMALL_TEMPLATE]);
    jest.spyOn(keyValueStorage, 'setItem').mockRejectedValue(new Error('Disk full'));

    await chooseMenuItem('Small', 'Delete');
    await pressButton('Delete template');

    expect(screen.getByText('The template could not be deleted. Try again.')).toBeOnTheScreen();
    expect(screen.getByText('Small')).toBeOnTheScreen();
  });

  it('counts unreadable records and lists the others', async () => {
    await renderLabelsTab([{ name: 'Damaged' }, SMALL_TEMPLATE]);

    expect(screen.getByText('1 saved template could not be read.')).toBeOnTheScreen();
    expect(screen.getByText('Small')).toBeOnTheScreen();
  });

  it('loads the list on Retry after a failed read', async () => {
    captureConsoleErrors();
    const dependencies = createFakeDependencies();
    const { items } = dependencies.keyValueStorage;
    items.set(TEMPLATES_STORAGE_KEY, '{"version":2}');
    await renderSignedInApp(dependencies);
    await openTab('Labels');
    items.set(TEMPLATES_STORAGE_KEY, serialiseTemplates([SMALL_TEMPLATE]));

    await pressButton('Retry');

    expect(screen.getByText('Small')).toBeOnTheScreen();
  });
});
