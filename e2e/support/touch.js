const STEP_COUNT = 12;

function interpolatePoint({ from, to }, fraction) {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** Moves one finger along each of `paths`, `{ from, to }`, at the same time. */
export async function dragFingers(page, paths) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map((path, id) => ({ id, ...interpolatePoint(path, step / STEP_COUNT) })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export function swipeLeft(page, from = { x: 340, y: 400 }) {
  return dragFingers(page, [{ from, to: { x: 40, y: from.y } }]);
}

/** Moves two fingers on either side of `centre` from `fromDistance` to `toDistance` apart. */
export function pinchAt(page, centre, { fromDistance, toDistance }) {
  const getPoint = (offset) => ({ x: centre.x + offset / 2, y: centre.y });
  return dragFingers(
    page,
    [-1, 1].map((sign) => ({
      from: getPoint(sign * fromDistance),
      to: getPoint(sign * toDistance),
    })),
  );
}

/** Sends all touches without waiting in between, so that a busy machine does not separate them. */
export async function tapAt(page, point, tapCount = 1) {
  const session = await page.context().newCDPSession(page);
  const events = Array.from({ length: tapCount }).flatMap(() => [
    { type: 'touchStart', touchPoints: [point] },
    { type: 'touchEnd', touchPoints: [] },
  ]);
  await Promise.all(events.map((event) => session.send('Input.dispatchTouchEvent', event)));
}

/** Returns the centre of `locator` in the viewport. */
export async function getCentre(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}
