import './app.css';

import { App } from '../../App';
import { renderRoot } from './renderRoot';
import { createBrowserDependencies } from './standIns/createBrowserDependencies';

document.documentElement.classList.toggle('framed', window.frameElement !== null);

await renderRoot(<App dependencies={createBrowserDependencies()} />);
