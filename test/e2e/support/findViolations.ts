import type { Page } from '@playwright/test';
import type Axe from 'axe-core';

declare const axe: typeof Axe;

const OPTIONS: Axe.RunOptions = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  resultTypes: ['violations'],
  // This rule joins sibling Text elements with no space, so it looks for "CodeAST-1" in the name.
  rules: { 'label-content-name-mismatch': { enabled: false } },
};

/** Runs axe-core on the page and returns one entry per element that breaks a WCAG AA rule. */
export async function findViolations(page: Page) {
  await page.addScriptTag({ path: require.resolve('axe-core') });
  const { violations } = await page.evaluate(options => axe.run(options), OPTIONS);

  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => ({ rule: id, html, failureSummary })),
  );
}
