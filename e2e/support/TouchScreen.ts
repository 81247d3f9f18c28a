import type { CDPSession, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

const LONG_PRESS_DURATION_MS = 600;
const DRAG_STEP_COUNT = 8;

/** Gestures that Playwright has no API for, sent as touch events through the DevTools protocol. */
export class TouchScreen {
  constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  async startTouch(point: Point) {
    await this.session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [point],
    });
  }

  async startLongPress(point: Point) {
    await this.startTouch(point);
    // A timer in the page cannot fire before the gesture's own, however slow the machine is.
    await this.page.evaluate(
      (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs)),
      LONG_PRESS_DURATION_MS,
    );
  }

  async moveTouch(start: Point, end: Point) {
    for (let stepNumber = 1; stepNumber <= DRAG_STEP_COUNT; stepNumber += 1) {
      const fraction = stepNumber / DRAG_STEP_COUNT;
      const point = {
        x: start.x + (end.x - start.x) * fraction,
        y: start.y + (end.y - start.y) * fraction,
      };
      await this.session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [point],
      });
    }
  }

  async endTouch() {
    await this.session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  async longPressPoint(point: Point) {
    await this.startLongPress(point);
    await this.endTouch();
  }

  async dragBetween(start: Point, end: Point) {
    await this.startTouch(start);
    await this.moveTouch(start, end);
    await this.endTouch();
  }

  async longPressAndDrag(start: Point, end: Point) {
    await this.startLongPress(start);
    await this.moveTouch(start, end);
    await this.endTouch();
  }
}
