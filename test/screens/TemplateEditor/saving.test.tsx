import { screen } from '@testing-library/react-native';

import { createTemplateRepository } from '../../../src/services/storage/templateRepository';
import { captureConsoleErrors } from '../../support/captureConsoleErrors';
import { setConnected } from '../../support/deviceEvents';
import { buildTemplate } from '../../support/labels/builders';
import { chooseMenuItem, renderLabelsTab } from '../../support/labels/screenActions';
import { restartApp } from '../../support/renderApp';
import { enterText, openTab, pressButton, signIn } from '../../support/userActions';

const SMALL_TEMPLATE = buildTemplate({ name: 'Small' });

async function renderNewTemplate(name: string) {
  const dependencies = await renderLabelsTab([SMALL_TEMPLATE]);
  await pressButton('New template');
  await enterText('Name', name);
  return dependencies;
}

describe('Save', () => {
  it('updates an edited template, keeping its id, name and createdAt', async () => {
    const { keyValueStorage } = await renderLabelsTab([SMALL_TEMPLATE]);
    await chooseMenuItem('Small', 'Edit');
    await enterText('Width', '60');

    await pressButton('Save');

    const { templates } = await createTemplateRepository(keyValueStorage).loadTemplates();
    expect(templates).toEqual([
      {
        ...SMALL_TEMPLATE,
        widthMm: 60,
        updatedAt: expect.not.stringContaining(SMALL_TEMPLATE.updatedAt),
      },
    ]);
  });

  it('works offline', async () => {
    const { network } = await renderNewTemplate('Shelf');
    await setConnected(network, false);

    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Shelf,/ })).toBeOnTheScreen();
  });

  it('stores a template that survives sign-out and a restart', async () => {
    const dependencies = await renderNewTemplate('Shelf');
    await pressButton('Save');

    await openTab('Profile');
    await pressButton('Sign out');
    await restartApp(dependencies);
    await signIn();
    await openTab('Labels');

    expect(screen.getByRole('button', { name: /^Shelf,/ })).toBeOnTheScreen();
  });

  it.each([
    ['', 'Enter a name for this template.'],
    [' small ', 'You already have a template with this name.'],
  ])('is blocked for the name %j', async (name, expectedMessage) => {
    await renderNewTemplate(name);

    await pressButton('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('reports a storage failure and keeps the draft', async () => {
    captureConsoleErrors();
    const { keyValueStorage } = await renderNewTemplate('Shelf');
    jest.spyOn(keyValueStorage, 'setItem').mockRejectedValue(new Error('Disk full'));

    await pressButton('Save');

    expect(screen.getByText('The template could not be saved on your phone.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Shelf');
  });
});

it('shows no error for an empty name before the first Save', async () => {
  await renderNewTemplate('');

  expect(screen.queryByRole('alert')).toBeNull();
});

describe('Back', () => {
  it('leaves at once when nothing has changed', async () => {
    await renderNewTemplate('');

    await pressButton('Back');

    expect(screen.getByText('1 template')).toBeOnTheScreen();
  });

  it('keeps unsaved changes on "Keep editing"', async () => {
    await renderNewTemplate('Shelf');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Shelf');
  });

  it('leaves without saving on "Discard changes"', async () => {
    await renderNewTemplate('Shelf');

    await pressButton('Back');
    await pressButton('Discard changes');

    expect(screen.getByText('1 template')).toBeOnTheScreen();
  });
});
