import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { Carousel } from 'react-native-reanimated-carousel';
import { useStyles } from './styles';

const SWIPE_THRESHOLD = 10;
const ANIMATION = { type: 'timing', duration: 280, easing: Easing.out(Easing.cubic) };
// Mounts the current page and its two neighbours, which preloads their images.
const RENDER_WINDOW_SIZE = 2;

/** Leaves taps, pinches and vertical scrolling to the page. */
function configureSwipe(gesture) {
  gesture.maxPointers(1).activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]);
}

/**
 * Fills its parent with swipeable `pages` and shows the one at `pageIndex`.
 * `renderPage` receives `{ page, index, size: { width, height } }`.
 */
export function Pager({ pages, pageIndex, onPageChange, isSwipeEnabled = true, renderPage }) {
  const styles = useStyles();
  const carouselRef = useRef(null);
  const targetIndexRef = useRef(pageIndex);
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
