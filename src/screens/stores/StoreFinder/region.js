const PADDING_FACTOR = 1.4;
const MIN_SPAN_DEGREES = 0.015;

function measureAxis(values) {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  return {
    centre: (minimum + maximum) / 2,
    span: Math.max((maximum - minimum) * PADDING_FACTOR, MIN_SPAN_DEGREES),
  };
}

/** Returns the map region that shows every `{ lat, lng }` of `points`, with a margin. */
export function computeRegion(points) {
  const latAxis = measureAxis(points.map((point) => point.lat));
  const lngAxis = measureAxis(points.map((point) => point.lng));
  // MapKit raises an exception for a span larger than the globe.
  return {
    lat: latAxis.centre,
    lng: lngAxis.centre,
    latSpan: Math.min(latAxis.span, 180),
    lngSpan: Math.min(lngAxis.span, 360),
  };
}
