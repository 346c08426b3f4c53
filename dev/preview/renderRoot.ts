import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

import { loadFonts } from './fonts';

/** Renders once the fonts are loaded, as they are from the first frame on a phone. */
export async function renderRoot(content: ReactNode): Promise<void> {
  const container = document.getElementById('root');
  if (!container) {
    throw new Error('The page has no element with the id "root"');
  }

  await loadFonts();
  createRoot(container).render(content);
}
