import { expect, type Page } from '@playwright/test';
import range from 'lodash/range';

import type { Point } from './TouchScreen';

const RULER_X = 30;

/** Locates the grid's cells by position, and reads them as a screen reader does. */
export class GridDriver {
  constructor(private readonly page: Page) {}

  getRow(frame: number) {
    return this.page.getByRole('group', { name: new RegExp(`^Frame ${frame},`) });
  }

  /** The viewport of the topmost screen's grid. */
  getViewport() {
    return this.page.getByTestId('grid-viewport').last();
  }

  async getRulerPoint(frame: number): Promise<Point> {
    const row = await this.getRow(frame).boundingBox();
    return { x: row.x + RULER_X, y: row.y + row.height / 2 };
  }

  async getCellPoint(columnName: string, frame: number): Promise<Point> {
    const header = await this.page
      .getByRole('button', { name: `${columnName} column`, exact: true })
      .boundingBox();
    return { ...(await this.getRulerPoint(frame)), x: header.x + header.width / 2 };
  }

  async getGutterPoint(frame: number): Promise<Point> {
    const header = await this.page.getByRole('button', { name: 'Add marker' }).boundingBox();
    return { ...(await this.getRulerPoint(frame)), x: header.x + header.width / 2 };
  }

  async tapPoint({ x, y }: Point) {
    await this.page.touchscreen.tap(x, y);
  }

  async tapCell(columnName: string, frame: number) {
    await this.tapPoint(await this.getCellPoint(columnName, frame));
  }

  /** Scrolls `frame` to the top of the viewport, without a touch. */
  async scrollToFrame(frame: number) {
    const { height } = await this.page
      .getByRole('group', { name: /^Frame / })
      .first()
      .boundingBox();
    await this.getViewport().evaluate(
      (viewport, offset) => viewport.firstElementChild.scroll(0, offset),
      (frame - 1) * Math.round(height),
    );
    await expect(this.getRow(frame)).toBeInViewport();
  }

  /** Reads rendered rows of a column, one symbol per frame: `1 1 2 2 .` */
  async readTiming(columnName: string, startFrame: number, frameCount: number) {
    const symbols = [];
    for (const frame of range(startFrame, startFrame + frameCount)) {
      const description = await this.getRow(frame).getAttribute('aria-label');
      const labels = description
        .split('. ')
        .filter((phrase) => phrase.startsWith(`${columnName}: `))
        .map((phrase) => phrase.slice(columnName.length + 2).split(', ')[0]);
      symbols.push(labels.join('/') || '.');
    }
    return symbols.join(' ');
  }

  async expectTiming(columnName: string, expectedTiming: string, startFrame = 1) {
    await expect
      .poll(() => this.readTiming(columnName, startFrame, expectedTiming.split(' ').length))
      .toBe(expectedTiming);
  }
}
