import type { Page } from '@playwright/test';

import type { CameraFailure } from '../../src/services/device/Camera';

/** `apiPath` is a path such as "/stats", optionally followed by the start of a query string. */
function matchApiPath(apiPath: string): (url: URL) => boolean {
  return url => `${url.pathname}${url.search}`.startsWith(`/api${apiPath}`);
}

export async function failRequests(page: Page, apiPath: string, status = 500): Promise<void> {
  await page.route(matchApiPath(apiPath), route => route.fulfill({ status, json: {} }));
}

/** Leaves the matching requests without a response. */
export async function stallRequests(page: Page, apiPath: string): Promise<void> {
  await page.route(matchApiPath(apiPath), () => undefined);
}

/** Has the effect of the preview's "Camera permission" switch. The app must be launched. */
export async function denyCameraPermission(page: Page): Promise<void> {
  await page.evaluate(() => window.simulator?.setState({ cameraPermission: 'denied' }));
}

export async function failCamera(page: Page, failure: CameraFailure): Promise<void> {
  await page.evaluate(cameraFailure => window.simulator?.setState({ cameraFailure }), failure);
}
