import { screen } from '@testing-library/react-native';

import { TEMPLATES_STORAGE_KEY } from '../support/labels/builders';
import { recordCapturedLabels } from '../support/labels/exportedFiles';
import { chooseMenuItem } from '../support/labels/screenActions';
import { renderSignedInApp } from '../support/renderApp';
import { enterText, openTab, pressButton, pressControl } from '../support/userActions';

it('9. Template lifecycle: "Small" appears in the empty list, which is empty after deletion', async () => {
  await renderSignedInApp();
  await openTab('Labels');
  expect(screen.getByText('No templates yet')).toBeOnTheScreen();

  await pressButton('Create template');
  await enterText('Name', 'Small');
  await enterText('Width', '50');
  await enterText('Height', '25');
  await pressControl('radio', 'QR');
  expect(screen.getByRole('checkbox', { name: '1 · Code' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: '2 · Name' })).toBeChecked();
  await pressButton('Save');
  expect(
    screen.getByRole('button', { name: 'Small, 50 × 25 mm · QR · 2 fields' }),
  ).toBeOnTheScreen();

  await chooseMenuItem('Small', 'Delete');
  await pressButton('Delete template');
  expect(screen.getByText('No templates yet')).toBeOnTheScreen();
});

it('10. Invalid template: a width of 10 mm blocks Save with the range message', async () => {
  const { keyValueStorage } = await renderSignedInApp();
  await openTab('Labels');
  await pressButton('Create template');
  await enterText('Name', 'Tiny');
  await enterText('Width', '10');

  await pressButton('Save');

  expect(screen.getByText('Width must be between 20 and 150 mm.')).toBeOnTheScreen();
  expect(keyValueStorage.items.has(TEMPLATES_STORAGE_KEY)).toBe(false);
});

it('11. Share label: opens the share sheet with a PNG of the code and chosen fields', async () => {
  const dependencies = await renderSignedInApp();
  const capturedLabels = recordCapturedLabels(dependencies);
  await pressButton('AST-0001');
  await pressButton('Label');

  await pressButton('Share');

  expect(dependencies.shareSheet.shareFile).toHaveBeenCalledWith({
    filePath: '/cache/Label-AST-0001.png',
    mimeType: 'image/png',
  });
  expect(capturedLabels).toEqual([
    { qrValue: 'AST-0001', lines: ['AST-0001', 'MacBook Pro 14', 'Property of Northgate'] },
  ]);
});
