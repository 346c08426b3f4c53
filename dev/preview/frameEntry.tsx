import './frame/frame.css';

import { ControlPanel } from './frame/ControlPanel';
import { PhoneFrame } from './frame/PhoneFrame';
import { renderRoot } from './renderRoot';

await renderRoot(
  <main className="preview-page">
    <PhoneFrame />
    <ControlPanel />
  </main>,
);
