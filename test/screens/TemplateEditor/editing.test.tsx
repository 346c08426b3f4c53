import { screen } from '@testing-library/react-native';

import { buildTemplate } from '../../support/labels/builders';
import { getPreviewText, renderLabelsTab } from '../../support/labels/screenActions';
import { renderSignedInApp } from '../../support/renderApp';
import { openTab, pressButton, pressControl } from '../../support/userActions';

async function renderEditor(templateOverrides = {}) {
  await renderLabelsTab([buildTemplate({ name: 'Small', ...templateOverrides })]);
  await pressButton(/^Small,/);
}

describe('live preview', () => {
  it('shows a placeholder before any asset has been viewed', async () => {
    await renderEditor();

    expect(getPreviewText()).toBe('CODE-0001, Asset name, Property of Northgate');
  });

  it('shows the last viewed asset', async () => {
    await renderSignedInApp();
    await pressButton('AST-0001');
    await pressButton('Back');
    await openTab('Labels');

    await pressButton('New template');

    expect(getPreviewText()).toBe('AST-0001, MacBook Pro 14, Property of Northgate');
  });

  it('prints the fields in the order in which they were chosen', async () => {
    await renderEditor({ fields: ['code', 'name'] });

    await pressControl('checkbox', '1 · Code');
    await pressControl('checkbox', 'Location');
    await pressControl('checkbox', 'Code');

    expect(getPreviewText()).toBe('Asset name, Location, CODE-0001, Property of Northgate');
  });

  it('keeps the last valid design while the draft is invalid', async () => {
    await renderEditor({ fields: ['code', 'name'] });

    await pressControl('checkbox', '1 · Code');
    await pressControl('checkbox', '1 · Name');

    expect(screen.getByText('Choose at least 1 field.')).toBeOnTheScreen();
    expect(getPreviewText()).toBe('Asset name, Property of Northgate');
  });

  it('names a field that does not fit', async () => {
    await renderEditor({ widthMm: 25, heightMm: 25, fields: ['code', 'name'] });

    await pressControl('checkbox', 'Serial');

    expect(screen.getByText('No room on this label for Serial.')).toBeOnTheScreen();
  });
});

it('fills the size from a preset', async () => {
  await renderEditor();

  await pressControl('radio', /Brother DK-11209/);

  expect(screen.getByLabelText('Width')).toHaveDisplayValue('62');
  expect(screen.getByLabelText('Height')).toHaveDisplayValue('29');
});

it.each([
  [1.4, 'Increase font scale', '150%'],
  [0.9, 'Decrease font scale', '80%'],
])('from fontScale %d, "%s" stops at %s', async (fontScale, buttonName, expectedText) => {
  await renderEditor({ fontScale });

  await pressButton(buttonName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
});

it('switches a Code 128 that is too dense to QR in one tap', async () => {
  await renderEditor({ widthMm: 25, codeType: 'code128' });

  await pressButton('Use QR');

  expect(screen.getByRole('radio', { name: 'QR' })).toBeChecked();
});
