import type { Locator, Page } from '@playwright/test';

export const PHONE = { viewport: { width: 390, height: 800 }, hasTouch: true };

export type Pickable = string | { name: string; bytes: Uint8Array };

/** Does what a user does. Screens below the top one stay in the page, so only what is visible counts. */
export class AppDriver {
  constructor(readonly page: Page) {}

  button(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name }).filter({ visible: true });
  }

  text(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  field(name: string): Locator {
    return this.page
      .getByRole('searchbox', { name })
      .or(this.page.getByRole('textbox', { name }))
      .filter({ visible: true });
  }

  async tap(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) await this.button(name).first().click();
  }

  async back(times = 1): Promise<void> {
    for (let i = 0; i < times; i++) await this.tap(/^Back$/);
  }

  /** Chooses a file in the picker. */
  async pick(file: Pickable): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap('Open package');
    const mimeType = 'application/octet-stream';
    await (
      await chooser
    ).setFiles(typeof file === 'string' ? file : { name: file.name, mimeType, buffer: Buffer.from(file.bytes) });
  }

  async open(file: Pickable): Promise<void> {
    await this.pick(file);
    await this.button(/^Permissions,/).waitFor();
  }

  async indexed(): Promise<void> {
    await this.text(/^Indexing classes/).waitFor({ state: 'hidden' });
  }

  /** Stands in for the phone's text size setting, which a page does not have. */
  async scaleText(scale: number): Promise<void> {
    await this.page.addStyleTag({ content: `div[dir="auto"], h1, input { zoom: ${scale} }` });
  }

  /** Has the folder picker return the page's private file system, whose handles are real ones. */
  async usePrivateFolder(): Promise<void> {
    await this.page.evaluate('window.showDirectoryPicker = () => navigator.storage.getDirectory(); undefined');
  }
}
