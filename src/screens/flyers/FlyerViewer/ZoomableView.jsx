import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useStyles } from './styles';
import { useAnimatedTransform } from './useAnimatedTransform';
import { createDoubleTapGesture, createPanGesture, createPinchGesture } from './zoomGestures';
import { getFittedSize, IDENTITY_TRANSFORM, zoomAtPoint } from './zoomTransform';

const TOGGLED_SCALE = 2;
const TOP_LEFT = { x: 0, y: 0 };

/**
 * Centres `children` with `aspectRatio` in `viewport`, with pinch, double tap and pan. It reports
 * through `onZoomChange(isZoomed)` and shows the whole content whenever `isZoomed` becomes false.
 * `ref` receives `{ toggleZoom }`. `doubleTapRef` receives the double-tap gesture, for which single
 * taps in `children` must wait.
 */
export function ZoomableView({
  ref,
  doubleTapRef,
  viewport,
  aspectRatio,
  isZoomed,
  onZoomChange,
  children,
}) {
  const styles = useStyles();
  const { style, controls } = useAnimatedTransform(isZoomed ? TOGGLED_SCALE : 1);
  const layout = { viewport, content: getFittedSize(viewport, aspectRatio) };

  function toggleZoom({ x, y } = TOP_LEFT) {
    if (!isZoomed) {
      const target = { scale: TOGGLED_SCALE, x, y };
      controls.animateTransform(zoomAtPoint(IDENTITY_TRANSFORM, target, layout));
    }
    onZoomChange(!isZoomed);
  }

  useImperativeHandle(ref, () => ({ toggleZoom }));
  useEffect(() => {
    if (!isZoomed) controls.animateTransform(IDENTITY_TRANSFORM);
  }, [controls, isZoomed]);

  const gesture = Gesture.Race(
    createDoubleTapGesture(toggleZoom).withRef(doubleTapRef),
    Gesture.Simultaneous(
      createPinchGesture({ controls, layout, onZoomChange }),
      createPanGesture({ controls, layout, isZoomed }),
    ),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[layout.content, style]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
