import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { clamp, Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { Carousel } from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';
import { useStyles } from './styles';

const SWIPE_THRESHOLD = 10;
const MIN_FLING_VELOCITY = 300;
const TIMING = { duration: 280, easing: Easing.out(Easing.cubic) };
const ANIMATION = { type: 'timing', ...TIMING };
// Mounts the current page and its two neighbours, which preloads their images.
const RENDER_WINDOW_SIZE = 2;

/** The carousel of a Pager, once its `size` is measured. */
export function PageCarousel({
  size,
  pages,
  pageIndex,
  onPageChange,
  isSwipeEnabled = true,
  renderPage,
}) {
  const styles = useStyles();
  const carouselRef = useRef(null);
  const { width } = size;
  const lastIndex = pages.length - 1;
  const scrollOffset = useSharedValue(-pageIndex * width);

  useEffect(() => {
    carouselRef.current.scrollTo({ index: pageIndex, animated: true });
  }, [pageIndex]);

  /** Released without velocity, the carousel would return to its page however far it was dragged. */
  function finishSlowDrag({ translationX, velocityX }) {
    'worklet';
    if (Math.abs(translationX) < width / 2 || Math.abs(velocityX) >= MIN_FLING_VELOCITY) return;
    const index = clamp(Math.round(-scrollOffset.get() / width), 0, lastIndex);
    scrollOffset.set(withTiming(-index * width, TIMING));
    scheduleOnRN(onPageChange, index);
  }

  /** Leaves taps, pinches and vertical scrolling to the page. */
  function configureSwipe(gesture) {
    gesture.maxPointers(1).activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]).onEnd(finishSlowDrag);
  }

  return (
    <Carousel
      ref={carouselRef}
      data={pages}
      defaultIndex={pageIndex}
      scrollOffsetValue={scrollOffset}
      animation={ANIMATION}
      renderWindowSize={RENDER_WINDOW_SIZE}
      scrollEnabled={isSwipeEnabled}
      onConfigurePanGesture={configureSwipe}
      onSnapToItem={onPageChange}
      style={[styles.carousel, size]}
      renderItem={({ item, index }) => (
        <View style={size}>{renderPage({ page: item, index, size })}</View>
      )}
    />
  );
}
