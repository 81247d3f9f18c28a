import { type CDPSession, expect, type Page } from '@playwright/test';

import type { Project } from '@/domain/records';
import { createBackupJson, createProjectContents, type SheetOptions } from '@/test/sheetBuilders';

import { GridDriver } from './GridDriver';
import { TouchScreen } from './TouchScreen';

/** Operates the app by touch, finding controls by role and accessible name. */
export class AppDriver {
  readonly touch: TouchScreen;
  readonly grid: GridDriver;

  private constructor(
    readonly page: Page,
    readonly session: CDPSession,
  ) {
    this.touch = new TouchScreen(page, session);
    this.grid = new GridDriver(page);
  }

  static async launchApp(page: Page, safeAreaInsets = { top: 47, bottom: 34, left: 0, right: 0 }) {
    const app = new AppDriver(page, await page.context().newCDPSession(page));
    await app.session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    await page.goto('/');
    await app.getHeading('Projects').waitFor();
    return app;
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name: string | RegExp) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getField(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  /** A project's or scene's card, whose accessible name starts with `name`. */
  getCard(name: string) {
    return this.page
      .getByRole('button')
      .and(this.page.locator(`[aria-label^=${JSON.stringify(`${name}, `)}]`));
  }

  async tapButton(name: string | RegExp) {
    await this.getButton(name).tap();
  }

  async selectOption(name: string) {
    await this.page.getByRole('radio', { name, exact: true }).tap();
  }

  async toggleSwitch(name: string) {
    await this.page.getByRole('switch', { name }).tap();
  }

  async fillFields(textByFieldName: Record<string, string>) {
    for (const [name, text] of Object.entries(textByFieldName)) {
      await this.getField(name).tap();
      await this.getField(name).fill(text);
    }
  }

  async waitForOverlaysToClose() {
    await expect(this.page.locator('[aria-modal]')).toHaveCount(0);
  }

  async saveForm() {
    await this.tapButton('Save');
    await this.waitForOverlaysToClose();
  }

  async selectMenuAction(menuButtonName: string, actionName: string) {
    await this.tapButton(menuButtonName);
    await this.tapButton(actionName);
  }

  /** Opens Restore from Projects and picks a file that holds `contents`. */
  async pickBackup(contents: string | Buffer, mimeType = 'application/json') {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.tapButton('Restore backup');
    await (
      await fileChooser
    ).setFiles({ name: 'backup.json', mimeType, buffer: Buffer.from(contents) });
  }

  async restoreBackup(contents: string | Buffer) {
    await this.pickBackup(contents);
    await this.tapButton(/^Restore as new project/);
  }

  /** Restores a project with one scene, and opens that scene's Sheet. */
  async openScene(scene: SheetOptions, projectFields: Partial<Project> = {}) {
    const contents = createProjectContents([scene], projectFields);
    await this.restoreBackup(JSON.stringify(createBackupJson([contents])));
    await this.getCard(contents.sheets[0].scene.name).tap();
    await this.grid.getRow(1).waitFor();
  }

  async goToFrame(frame: number) {
    await this.selectMenuAction('More', 'Go to frame');
    await this.fillFields({ Frame: String(frame) });
    await this.tapButton('Go');
    await this.waitForOverlaysToClose();
  }
}
