import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { clampTransform, getMaxOffset, IDENTITY_TRANSFORM, zoomAtPoint } from './zoomTransform';

const MAX_DOUBLE_TAP_DELAY_MS = 250;
const MAX_DOUBLE_TAP_DISTANCE = 40;
// A pinch that ends below this scale returns to the whole page.
const MIN_ZOOMED_SCALE = 1.1;

// `controls` is from useAnimatedTransform, and `onZoomChange` is the prop of ZoomableView.

export function createPinchGesture({ controls, layout, onZoomChange }) {
  const { getTransform, setTransform, animateTransform } = controls;
  return Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const transform = getTransform();
      const target = { scale: transform.scale * scaleChange, x: focalX, y: focalY };
      setTransform(zoomAtPoint(transform, target, layout));
    })
    .onEnd(() => {
      const isZoomed = getTransform().scale >= MIN_ZOOMED_SCALE;
      if (!isZoomed) animateTransform(IDENTITY_TRANSFORM);
      scheduleOnRN(onZoomChange, isZoomed);
    });
}

export function createPanGesture({ controls, layout, isZoomed }) {
  const { getTransform, setTransform, startDecay } = controls;
  return Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = getTransform();
      setTransform(clampTransform({ scale, x: x + changeX, y: y + changeY }, layout));
    })
    .onEnd((event) => {
      const { scale } = getTransform();
      if (scale >= MIN_ZOOMED_SCALE) startDecay(event, getMaxOffset(scale, layout));
    });
}

export function createDoubleTapGesture(onDoubleTap) {
  return Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(MAX_DOUBLE_TAP_DELAY_MS)
    .maxDistance(MAX_DOUBLE_TAP_DISTANCE)
    .runOnJS(true)
    .onStart(onDoubleTap);
}
