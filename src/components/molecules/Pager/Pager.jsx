import { useState } from 'react';
import { View } from 'react-native';
import { PageCarousel } from './PageCarousel';
import { useStyles } from './styles';

/**
 * Fills its parent with swipeable `pages`. It shows the one at `pageIndex` and reports a swipe with
 * `onPageChange(index)`, unless `isSwipeEnabled` is false.
 * `renderPage` receives `{ page, index, size: { width, height } }`.
 */
export function Pager(props) {
  const styles = useStyles();
  const [size, setSize] = useState(null);

  function handleLayout(event) {
    const { width, height } = event.nativeEvent.layout;
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return (
    <View onLayout={handleLayout} style={styles.container}>
      {size && <PageCarousel key={size.width} size={size} {...props} />}
    </View>
  );
}
