import { screen } from '@testing-library/react-native';

import { createFakeDependencies } from '../../fakes/createFakeDependencies';
import { buildAsset } from '../../fakes/records';
import { flushUpdates } from '../clock';
import { renderSignedInApp } from '../renderApp';
import { openTab, pressButton, pressControl } from '../userActions';
import { serialiseTemplates, TEMPLATES_STORAGE_KEY } from './builders';

function renderAppWithTemplates(records: unknown[], assets = [buildAsset()]) {
  const dependencies = createFakeDependencies({ assets });
  dependencies.keyValueStorage.items.set(TEMPLATES_STORAGE_KEY, serialiseTemplates(records));
  return renderSignedInApp(dependencies);
}

export async function renderLabelsTab(records: unknown[] = []) {
  const dependencies = await renderAppWithTemplates(records);
  await openTab('Labels');
  return dependencies;
}

/** Opens Label Preview with every asset that is in use. */
export async function openLabelPreview() {
  await openTab('Dashboard');
  await pressButton(/^In use:/);
  await pressButton('Select assets');
  await pressButton('Select all');
  await pressButton('Label');
}

/** Starts on Label Preview, with `template` selected if one is given. */
export async function renderLabelPreview({ assets = [buildAsset()], template = undefined } = {}) {
  const dependencies = await renderAppWithTemplates(template ? [template] : [], assets);
  await openLabelPreview();
  if (template) {
    await selectOption(template.name);
  }
  return dependencies;
}

function selectOption(name: string) {
  return pressControl('radio', new RegExp(`^${name},`));
}

export async function selectPaper(paperName: string) {
  await pressButton(/^Paper/);
  await selectOption(paperName);
}

export async function chooseMenuItem(templateName: string, itemName: string) {
  await pressButton(`Options for ${templateName}`);
  await pressButton(itemName);
}

/** Presses Print or Share, and waits until the file has been prepared. */
export async function exportLabels(buttonName: 'Print' | 'Share') {
  await pressButton(buttonName);
  while (screen.queryByRole('progressbar', { name: 'Preparing labels' })) {
    await flushUpdates();
  }
}

/** The lines of the first label on the screen, which is the main preview. */
export function getPreviewText(): string {
  const [preview] = screen.getAllByRole('img', { name: /^Label:/ });
  return preview.props['aria-label'].replace('Label: ', '');
}
