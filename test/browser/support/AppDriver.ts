import { expect, type Page } from '@playwright/test';
import {
  STORE_ACCOUNT_KEY,
  type StoreAccount,
} from '../../../dev/billing/localBilling';
import {
  SWITCHES_KEY,
  TOKEN_KEY,
  type Switches,
} from '../../../dev/preview/storageKeys';
import type { TestUser } from '../../server/TestUser';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

/** Operates the app by what a user sees. A string name must match exactly. */
export class AppDriver {
  constructor(
    readonly page: Page,
    private readonly url: string,
  ) {}

  /** Starts the app, signed in as `user` when one is given. */
  async open(user?: TestUser) {
    if (user) {
      await this.page.addInitScript(
        ({ key, token }) => {
          // Only on the first load, so that a sign-out survives a reload.
          if (!sessionStorage.getItem(token)) localStorage.setItem(key, token);
          sessionStorage.setItem(token, 'stored');
        },
        { key: TOKEN_KEY, token: user.session.token },
      );
    }
    await this.page.goto(this.url);
  }

  getText(text: Name) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getControl(name: Name, role: Role = 'button') {
    return this.page.getByRole(role, { name, exact: true });
  }

  getField(label: Name) {
    return this.getControl(label, 'textbox');
  }

  tap(name: Name, role?: Role) {
    return this.getControl(name, role).click();
  }

  fill(label: Name, text: string) {
    return this.getField(label).fill(text);
  }

  async expectText(...texts: Name[]) {
    for (const text of texts)
      await expect(this.getText(text).first()).toBeVisible();
  }

  async chooseFiles(
    buttonName: string,
    files: { name: string; mimeType: string; buffer: Buffer }[],
  ) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(buttonName);
    await (await chooser).setFiles(files);
  }

  pickPhoto(buffer: Buffer, buttonName = 'Choose from library') {
    return this.chooseFiles(buttonName, [
      { name: 'photo.jpg', mimeType: 'image/jpeg', buffer },
    ]);
  }

  async takePhoto() {
    await this.tap('Scan');
    await this.tap('Take photo');
  }

  /** Taps the row or tile whose text starts with `title`. */
  tapItem(title: string, role?: Role) {
    return this.tap(new RegExp(`^${title}`), role);
  }

  async openPoster(title: string, collectionName = 'Unsorted') {
    await this.tapItem(collectionName);
    await this.tapItem(title);
  }

  setSwitches(switches: Partial<Switches>) {
    return this.writeStorage(SWITCHES_KEY, { state: switches, version: 0 });
  }

  setStoreAccount(account: Partial<StoreAccount>) {
    return this.writeStorage(STORE_ACCOUNT_KEY, account);
  }

  private writeStorage(key: string, value: object) {
    return this.page.evaluate(
      entry => {
        localStorage.setItem(entry.key, JSON.stringify(entry.value));
        dispatchEvent(new Event('storage'));
      },
      { key, value },
    );
  }
}
