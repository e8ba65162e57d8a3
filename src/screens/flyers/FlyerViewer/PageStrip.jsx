import { useEffect, useRef } from 'react';
import { FlatList, View } from 'react-native';
import { IconButton, RemoteImage, Touchable } from '../../../components';
import { THUMBNAIL_WIDTH, useStyles } from './styles';

function getItemLayout(pages, index) {
  return { index, length: THUMBNAIL_WIDTH, offset: index * THUMBNAIL_WIDTH };
}

/** The thumbnails of `pages`, between buttons for the previous and the next page. */
export function PageStrip({ pages, pageIndex, onPageChange }) {
  const styles = useStyles();
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToIndex({ index: pageIndex, viewPosition: 0.5 });
  }, [pageIndex]);

  return (
    <View style={styles.strip}>
      <IconButton
        icon="chevron-back"
        label="Previous page"
        disabled={pageIndex === 0}
        onPress={() => onPageChange(pageIndex - 1)}
      />
      <FlatList
        horizontal
        ref={listRef}
        data={pages}
        getItemLayout={getItemLayout}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.thumbnails}
        renderItem={({ item, index }) => (
          <Touchable
            aria-label={`Go to page ${index + 1}`}
            aria-selected={index === pageIndex}
            onPress={() => onPageChange(index)}
            style={[styles.thumbnail, index === pageIndex && styles.selectedThumbnail]}
          >
            <RemoteImage url={item.imageUrl} size="thumbnail" style={styles.thumbnailImage} />
          </Touchable>
        )}
      />
      <IconButton
        icon="chevron-forward"
        label="Next page"
        disabled={pageIndex === pages.length - 1}
        onPress={() => onPageChange(pageIndex + 1)}
      />
    </View>
  );
}
