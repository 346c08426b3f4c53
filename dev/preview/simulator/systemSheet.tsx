import './controls.css';
import './systemSheet.css';

import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

/** Shows a sheet in place of the phone's own UI, and resolves when it is closed. */
export async function showSystemSheet(title: string, content: ReactNode): Promise<void> {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);

  await new Promise(resolve => {
    root.render(
      <dialog
        ref={dialog => dialog?.showModal()}
        className="controls system-sheet"
        aria-label={title}
        onClose={resolve}
      >
        <form method="dialog" className="system-sheet-row">
          <h2>{title}</h2>
          <button className="chip">Close</button>
        </form>
        {content}
      </dialog>,
    );
  });

  root.unmount();
  container.remove();
}
