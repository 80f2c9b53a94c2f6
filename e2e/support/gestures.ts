import type { Locator, Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

const STEP_COUNT = 12;
const STEP_DURATION_MS = 16;
const LONG_PRESS_MS = 800;
/** A touch that ends without velocity starts no fling, during which Chromium suppresses a tap. */
const FLING_PREVENTION_MS = 200;

/** Moves one touch point along each path simultaneously. */
async function dispatchTouchPaths(
  page: Page,
  paths: [Point, Point][],
  holdMs = 0,
  endType: 'touchEnd' | 'touchCancel' = 'touchEnd',
) {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (fraction: number) =>
    paths.map(([start, end], id) => ({
      id,
      x: start.x + (end.x - start.x) * fraction,
      y: start.y + (end.y - start.y) * fraction,
    }));

  // Explicit timestamps make the velocity of the gesture independent of the machine's load.
  const startMs = Date.now();
  const getTimestamp = (step: number, extraMs = 0) =>
    (startMs + step * STEP_DURATION_MS + extraMs) / 1000;

  for (let step = 0; step <= STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: getTouchPoints(step / STEP_COUNT),
      timestamp: getTimestamp(step),
    });
  }
  await page.waitForTimeout(holdMs);
  await session.send('Input.dispatchTouchEvent', {
    type: endType,
    touchPoints: [],
    timestamp: getTimestamp(STEP_COUNT, holdMs),
  });
}

async function getCentre(locator: Locator): Promise<Point> {
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export function swipeBetween(page: Page, start: Point, end: Point) {
  return dispatchTouchPaths(page, [[start, end]]);
}

export async function swipeLeft(locator: Locator) {
  const { x, y } = await getCentre(locator);
  await dispatchTouchPaths(
    locator.page(),
    [
      [
        { x: x + 100, y },
        { x: x - 100, y },
      ],
    ],
    FLING_PREVENTION_MS,
  );
}

export async function pressAndHold(locator: Locator) {
  const centre = await getCentre(locator);
  // A `touchEnd` would click the sheet that has opened under it.
  await dispatchTouchPaths(locator.page(), [[centre, centre]], LONG_PRESS_MS, 'touchCancel');
}

export function pinchOut(page: Page, { x, y }: Point) {
  return dispatchTouchPaths(page, [
    [
      { x: x - 40, y },
      { x: x - 140, y },
    ],
    [
      { x: x + 40, y },
      { x: x + 140, y },
    ],
  ]);
}

/** Waits for the animation that follows a gesture. */
export async function waitUntilStable(locator: Locator) {
  await (await locator.elementHandle()).waitForElementState('stable');
}
