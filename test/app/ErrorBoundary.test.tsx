import { screen } from '@testing-library/react-native';

import { createFakeDependencies } from '../fakes/createFakeDependencies';
import { buildAsset } from '../fakes/records';
import { captureConsoleErrors } from '../support/captureConsoleErrors';
import { renderSignedInApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

async function causeRenderError() {
  captureConsoleErrors();
  const assets = [buildAsset({ code: 'AST-0001', purchaseDate: 'not a date' })];
  await renderSignedInApp(createFakeDependencies({ assets }));
  await pressButton('AST-0001');
}

it('replaces a screen that fails to render with a message', async () => {
  await causeRenderError();

  expect(screen.getByText('This screen could not be shown')).toBeOnTheScreen();
});

it('starts again on Dashboard, still signed in', async () => {
  await causeRenderError();

  await pressButton('Start again');

  expect(screen.getByTestId('total-count')).toHaveTextContent('1');
});
