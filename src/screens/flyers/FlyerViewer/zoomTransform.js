import { clamp } from 'react-native-reanimated';

// A transform is `{ scale, x, y }`: the content is scaled about the centre of the viewport and then
// moved by `x` and `y`. A layout is `{ viewport, content }`, each `{ width, height }` at scale 1.

const MAX_SCALE = 4;
export const IDENTITY_TRANSFORM = { scale: 1, x: 0, y: 0 };

/** Returns the largest size with `aspectRatio` that fits inside `viewport`. */
export function getFittedSize(viewport, aspectRatio) {
  const width = Math.min(viewport.width, viewport.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** Returns how far the content can move at `scale` before one of its edges enters the viewport. */
export function getMaxOffset(scale, { viewport, content }) {
  'worklet';
  return {
    x: Math.max(0, (content.width * scale - viewport.width) / 2),
    y: Math.max(0, (content.height * scale - viewport.height) / 2),
  };
}

export function clampTransform({ scale, x, y }, layout) {
  'worklet';
  const maxOffset = getMaxOffset(scale, layout);
  return {
    scale,
    x: clamp(x, -maxOffset.x, maxOffset.x),
    y: clamp(y, -maxOffset.y, maxOffset.y),
  };
}

/** Returns `transform` at `scale`, keeping the content under the viewport point `x`, `y` there. */
export function zoomAtPoint(transform, { scale, x, y }, layout) {
  'worklet';
  const newScale = clamp(scale, 1, MAX_SCALE);
  const ratio = newScale / transform.scale;
  const focalX = x - layout.viewport.width / 2;
  const focalY = y - layout.viewport.height / 2;
  return clampTransform(
    {
      scale: newScale,
      x: focalX - (focalX - transform.x) * ratio,
      y: focalY - (focalY - transform.y) * ratio,
    },
    layout,
  );
}
