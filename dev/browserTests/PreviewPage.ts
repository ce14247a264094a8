import { expect, type FileChooser, type Locator, type Page } from '@playwright/test';

import type { Contact } from '../../src/services/contacts/contact';
import type { Translate } from '../../src/services/i18n/translator';
import type { ScenarioName } from '../preview/scenarios';

export interface PreviewOptions {
  scenario?: ScenarioName;
  platform?: 'ios' | 'android';
  camera?: 'denied';
  library?: 'denied';
  notes?: 'off';
}

type TabName = 'dialer' | 'recents' | 'contacts' | 'manage' | 'settings';

type ChosenFiles = Parameters<FileChooser['setFiles']>[0];

type Role = Parameters<Page['getByRole']>[0];

/** Drives the preview as a user. Locators skip the screens that the navigator keeps hidden. */
export class PreviewPage {
  readonly page: Page;
  readonly t: Translate;

  constructor(page: Page, t: Translate) {
    this.page = page;
    this.t = t;
  }

  async open({ platform, ...options }: PreviewOptions = {}): Promise<void> {
    // Expo's server takes a `platform` parameter for itself, so the preview's is named `os`.
    await this.page.goto(`/?${new URLSearchParams({ ...options, os: platform ?? 'ios' })}`);
    await this.waitForFirstScreen();
  }

  /** Restarts the app with its data, as after a process kill. */
  async relaunch(): Promise<void> {
    await this.page.evaluate(() => window.preview.saveNow());
    await this.page.reload();
    await this.waitForFirstScreen();
  }

  async openTab(name: TabName): Promise<void> {
    await this.page.getByRole('tab', { name: this.t(`tabs.${name}`) }).click();
  }

  /** Opens an entry of the Manage tab by the start of its title. */
  async openManageEntry(title: string): Promise<void> {
    await this.openTab('manage');
    await this.getRow(title).click();
  }

  /** Opens a contact's Details through the Contacts tab. */
  async openContact(name: string): Promise<void> {
    await this.openTab('contacts');
    await this.page.getByRole('searchbox').fill(name);
    await this.getRow(name).first().click();
  }

  /** Presses the button with exactly this name; an open sheet's button takes precedence. */
  async pressButton(name: string): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).last().click();
  }

  /** Presses a button that opens the file chooser, and chooses `files`. */
  async chooseFiles(buttonName: string, files: ChosenFiles): Promise<void> {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton(buttonName);
    await (await fileChooser).setFiles(files);
  }

  /** Locates a row by the start of its text. */
  getRow(title: string, role: Role = 'button'): Locator {
    const escapedTitle = title.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&');
    return this.page.getByRole(role, { name: new RegExp(`^${escapedTitle}`) });
  }

  getText(text: string | RegExp): Locator {
    const isOnVisibleScreen = this.page.locator(':not([aria-hidden="true"] *)');
    return this.page.getByText(text).and(isOnVisibleScreen).filter({ visible: true });
  }

  getSheet(): Locator {
    return this.page.getByRole('dialog');
  }

  readContacts(): Promise<Contact[]> {
    return this.page.evaluate(() => [...window.preview.addressBook.state.contacts.values()]);
  }

  readContact(contactId: string): Promise<Contact | null> {
    return this.page.evaluate((id) => window.preview.addressBook.readContact(id), contactId);
  }

  private async waitForFirstScreen(): Promise<void> {
    const controls = this.page.getByRole('tab').or(this.page.getByRole('button'));
    await expect(controls.first()).toBeVisible({ timeout: 45_000 });
  }
}
