import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeDependencies } from '../../fakes/createFakeDependencies';
import type { FakeCamera } from '../../fakes/FakeCamera';
import { DEFAULT_ASSETS } from '../../fakes/records';
import { flushUpdates } from '../../support/clock';
import { renderSignedInApp } from '../../support/renderApp';
import { openTab } from '../../support/userActions';

export async function openScan({
  assets = DEFAULT_ASSETS,
  camera = {} as Partial<FakeCamera>,
} = {}) {
  const dependencies = createFakeDependencies({ assets });
  Object.assign(dependencies.camera, camera);
  await renderSignedInApp(dependencies);
  await openTab('Scan');
  return dependencies;
}

export async function submitCode(text: string) {
  const field = screen.getByLabelText('Code, barcode or serial number');
  fireEvent(field, 'submitEditing', { nativeEvent: { text } });
  await flushUpdates();
}
