import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { clamp, Easing, useSharedValue } from 'react-native-reanimated';
import { Carousel } from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';
import { useStyles } from './styles';

const SWIPE_THRESHOLD = 10;
const MIN_FLING_VELOCITY = 100;
const ANIMATION = { type: 'timing', duration: 280, easing: Easing.out(Easing.cubic) };
// Mounts the current page and its two neighbours, which preloads their images.
const RENDER_WINDOW_SIZE = 2;

/**
 * Fills its parent with swipeable `pages` and shows the one at `pageIndex`.
 * `renderPage` receives `{ page, index, size: { width, height } }`.
 */
export function Pager({ pages, pageIndex, onPageChange, isSwipeEnabled = true, renderPage }) {
  const styles = useStyles();
  const carouselRef = useRef(null);
  const targetIndexRef = useRef(pageIndex);
  const progress = useSharedValue(pageIndex);
  const [size, setSize] = useState(null);

  useEffect(() => {
    if (pageIndex === targetIndexRef.current) return;
    targetIndexRef.current = pageIndex;
    carouselRef.current?.scrollTo({ index: pageIndex, animated: true });
  }, [pageIndex]);

  function handleSnap(index) {
    targetIndexRef.current = index;
    onPageChange(index);
  }

  function configureSwipe(gesture) {
    const lastIndex = pages.length - 1;
    // Leaves taps, pinches and vertical scrolling to the page.
    gesture.maxPointers(1).activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]);
    // Without velocity at release, the carousel returns to its page however far it was dragged.
    gesture.onEnd(({ velocityX }) => {
      'worklet';
      if (Math.abs(velocityX) >= MIN_FLING_VELOCITY) return;
      scheduleOnRN(onPageChange, clamp(Math.round(progress.get()), 0, lastIndex));
    });
  }

  function handleLayout(event) {
    const { width, height } = event.nativeEvent.layout;
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return (
    <View onLayout={handleLayout} style={styles.container}>
      {size && (
        <Carousel
          key={size.width}
          ref={carouselRef}
          data={pages}
          defaultIndex={pageIndex}
          progress={progress}
          animation={ANIMATION}
          renderWindowSize={RENDER_WINDOW_SIZE}
          scrollEnabled={isSwipeEnabled}
          onConfigurePanGesture={configureSwipe}
          onSnapToItem={handleSnap}
          style={[styles.carousel, size]}
          renderItem={({ item, index }) => (
            <View style={size}>{renderPage({ page: item, index, size })}</View>
          )}
        />
      )}
    </View>
  );
}
