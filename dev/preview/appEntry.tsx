import './app.css';

import { App } from '../../App';
import { renderRoot } from './renderRoot';
import { isFramed } from './simulator/simulator';
import { createBrowserDependencies } from './standIns/createBrowserDependencies';

document.documentElement.classList.toggle('framed', isFramed);

const textScale = Number(new URLSearchParams(location.search).get('textScale'));
if (textScale > 1) {
  const { applyTextScale } = await import('./simulator/textScale');
  applyTextScale(textScale);
}

await renderRoot(<App dependencies={createBrowserDependencies()} />);
