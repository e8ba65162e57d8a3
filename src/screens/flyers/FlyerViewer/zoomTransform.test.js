import { clampTransform, getFittedSize, IDENTITY_TRANSFORM, zoomAtPoint } from './zoomTransform';

const VIEWPORT = { width: 400, height: 600 };
const LAYOUT = { viewport: VIEWPORT, content: VIEWPORT };

test('fits a wide page to the width of the viewport', () => {
  expect(getFittedSize(VIEWPORT, 2)).toEqual({ width: 400, height: 200 });
});

test('fits a tall page to the height of the viewport', () => {
  expect(getFittedSize(VIEWPORT, 0.5)).toEqual({ width: 300, height: 600 });
});

test('keeps the content under the focal point there', () => {
  const transform = zoomAtPoint({ scale: 2, x: 50, y: 0 }, { scale: 3, x: 300, y: 100 }, LAYOUT);

  expect(transform).toEqual({ scale: 3, x: 25, y: 100 });
});

test.each([
  [0.5, 1],
  [9, 4],
])('limits a scale of %d to %d', (scale, expectedScale) => {
  expect(zoomAtPoint(IDENTITY_TRANSFORM, { scale, x: 0, y: 0 }, LAYOUT).scale).toBe(expectedScale);
});

test('stops a pan at the edges of the page', () => {
  const transform = clampTransform({ scale: 2, x: 999, y: -999 }, LAYOUT);

  expect(transform).toEqual({ scale: 2, x: 200, y: -300 });
});
