import { expect, type Locator, type Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

/** A finger or a mouse. */
export interface Pointer {
  down(at: Point): Promise<unknown>;
  move(to: Point): Promise<unknown>;
  up(): Promise<unknown>;
}

/** Real touches, which the browser may take for scrolling. */
export async function finger(page: Page): Promise<Pointer> {
  const browser = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...touchPoints: Point[]) =>
    browser.send('Input.dispatchTouchEvent', { type, touchPoints });
  return { down: (at) => touch('touchStart', at), move: (to) => touch('touchMove', to), up: () => touch('touchEnd') };
}

export function mouse(page: Page): Pointer {
  return {
    down: ({ x, y }) => page.mouse.move(x, y).then(() => page.mouse.down()),
    move: ({ x, y }) => page.mouse.move(x, y),
    up: () => page.mouse.up(),
  };
}

export async function centreOf(target: Locator): Promise<Point> {
  const { x, y, width, height } = (await target.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

export async function glide(pointer: Pointer, from: Point, to: Point, steps = 6) {
  for (let step = 1; step <= steps; step++) {
    await pointer.move({ x: from.x + ((to.x - from.x) * step) / steps, y: from.y + ((to.y - from.y) * step) / steps });
  }
}

/** Holds an item of a reorderable list until it lifts. */
export async function lift(pointer: Pointer, item: Locator): Promise<Point> {
  await item.click({ trial: true });
  const start = await centreOf(item);
  await pointer.down(start);
  await expect(item.page().getByTestId('lifted-item')).toBeVisible();
  return start;
}

export async function drop(pointer: Pointer, page: Page) {
  await pointer.up();
  await expect(page.getByTestId('lifted-item')).toBeHidden();
}

export async function drag(pointer: Pointer, item: Locator, onto: Locator) {
  await item.click({ trial: true });
  const end = await centreOf(onto);
  await glide(pointer, await lift(pointer, item), end);
  await drop(pointer, item.page());
}
