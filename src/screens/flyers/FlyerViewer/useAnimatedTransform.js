import { useMemo } from 'react';
import { useAnimatedStyle, useSharedValue, withDecay, withTiming } from 'react-native-reanimated';

const TIMING = { duration: 220 };

function createTransformControls({ scale, x, y }) {
  return {
    getTransform() {
      'worklet';
      return { scale: scale.get(), x: x.get(), y: y.get() };
    },
    setTransform(transform) {
      'worklet';
      scale.set(transform.scale);
      x.set(transform.x);
      y.set(transform.y);
    },
    animateTransform(transform) {
      'worklet';
      scale.set(withTiming(transform.scale, TIMING));
      x.set(withTiming(transform.x, TIMING));
      y.set(withTiming(transform.y, TIMING));
    },
    startDecay({ velocityX, velocityY }, maxOffset) {
      'worklet';
      x.set(withDecay({ velocity: velocityX, clamp: [-maxOffset.x, maxOffset.x] }));
      y.set(withDecay({ velocity: velocityY, clamp: [-maxOffset.y, maxOffset.y] }));
    },
  };
}

/** Holds a transform on the UI thread. Returns its animated `style` and worklets as `controls`. */
export function useAnimatedTransform(initialScale) {
  const scale = useSharedValue(initialScale);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));
  const controls = useMemo(() => createTransformControls({ scale, x, y }), [scale, x, y]);
  return { style, controls };
}
