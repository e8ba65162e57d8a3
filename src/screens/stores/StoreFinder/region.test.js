import { computeRegion } from './region';

test('centres on the points and adds a margin', () => {
  const region = computeRegion([
    { lat: 50, lng: -10 },
    { lat: 55, lng: 0 },
  ]);

  expect(region).toEqual({ lat: 52.5, lng: -5, latSpan: 7, lngSpan: 14 });
});

test('has a minimum span around a single point', () => {
  expect(computeRegion([{ lat: 53, lng: -6 }]).latSpan).toBe(0.015);
});

test('limits the span to 360 degrees of longitude', () => {
  expect(
    computeRegion([
      { lat: 0, lng: -170 },
      { lat: 0, lng: 170 },
    ]).lngSpan,
  ).toBe(360);
});
