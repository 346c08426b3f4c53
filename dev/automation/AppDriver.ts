import { readFile } from 'node:fs/promises';

import { expect, type Locator, type Page } from '@playwright/test';

import type { TabParamList } from '../../src/types/navigation';
import { accounts, SAMPLE_PASSWORD } from '../sampleData/accounts';

const LONG_TIMEOUT_MS = 120_000;

export interface ExportedFile {
  fileName: string;
  content: Buffer;
}

/** Operates the app in the preview as a user would. */
export class AppDriver {
  constructor(
    readonly page: Page,
    private readonly appUrl: string,
  ) {}

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name: string | RegExp): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  /** The rows of the current screen or sheet that contain `text`, such as a code. */
  getAssetRows(text: string): Locator {
    const { page } = this;
    return page.getByRole('button', { name: text }).or(page.getByRole('checkbox', { name: text }));
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async selectOption(name: string): Promise<void> {
    await this.page.getByRole('radio', { name }).click();
  }

  async openTab(name: keyof TabParamList): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Scrolls the content at the centre of the screen until it stops growing. */
  async scrollToEnd(): Promise<void> {
    await this.page.evaluate(async () => {
      const scrollView = document
        .elementsFromPoint(innerWidth / 2, innerHeight / 2)
        .find(element => getComputedStyle(element).overflowY === 'auto');

      let previousHeight = 0;
      while (scrollView && scrollView.scrollHeight !== previousHeight) {
        previousHeight = scrollView.scrollHeight;
        scrollView.scrollTop = previousHeight;
        await new Promise(resolve => setTimeout(resolve, 400));
      }
    });
  }

  /** Repeats the scroll, because a list grows when its next page arrives. */
  async scrollUntilVisible(locator: Locator): Promise<void> {
    await expect(async () => {
      await this.scrollToEnd();
      await expect(locator).toBeInViewport({ timeout: 500 });
    }).toPass({ intervals: [0], timeout: LONG_TIMEOUT_MS });
  }

  async launchApp(): Promise<void> {
    await this.page.goto(this.appUrl);
    await this.page.getByRole('heading').first().waitFor();
  }

  async enterCredentials(email: string): Promise<void> {
    await this.page.getByLabel('Email').fill(email);
    await this.page.getByLabel('Password', { exact: true }).fill(SAMPLE_PASSWORD);
  }

  async attemptSignIn(email: string): Promise<void> {
    await this.launchApp();
    await this.enterCredentials(email);
    await this.pressButton('Sign in');
  }

  async signIn(email = accounts.staff.email): Promise<void> {
    await this.attemptSignIn(email);
    await expect(this.getHeading('Dashboard')).toBeVisible();
    await expect(this.page.getByRole('progressbar')).toBeHidden();
  }

  async searchAssets(term: string): Promise<void> {
    await this.openTab('Search');
    await this.page.getByRole('searchbox').fill(term);
  }

  async openAsset(code: string): Promise<void> {
    await this.searchAssets(code);
    await this.getAssetRows(code).click();
    await expect(this.getHeading('Identity')).toBeVisible();
  }

  /** Opens the list of the location of the asset with this code. */
  async openLocationList(code: string): Promise<void> {
    await this.openAsset(code);
    await this.page.getByRole('link', { name: 'Location:' }).click();
    await expect(this.getButton('Select assets')).toBeVisible();
  }

  /** Shows the camera an entry of `sampleLabels`. The Scan tab must be open. */
  async scanSampleLabel(title: string): Promise<void> {
    await this.pressButton('No webcam? Try a sample');
    await this.pressButton(title);
  }

  /** Submits a value in "Type a code", which must be open. */
  async submitCode(value: string): Promise<void> {
    await this.page.getByRole('textbox').fill(value);
    await this.page.keyboard.press('Enter');
  }

  /** Downloads the file that the app has shared or printed, and closes the dialog. */
  async receiveFile(dialogName: 'Share sheet' | 'Print dialog'): Promise<ExportedFile> {
    const dialog = this.page.getByRole('dialog', { name: dialogName });
    await dialog.waitFor({ timeout: LONG_TIMEOUT_MS });

    const downloadPromise = this.page.waitForEvent('download');
    await dialog.getByRole('link', { name: 'Download' }).click();
    const download = await downloadPromise;
    const content = await readFile(await download.path());

    await dialog.getByRole('button', { name: 'Close' }).click();
    return { fileName: download.suggestedFilename(), content };
  }
}
