import { useWindowDimensions, View } from 'react-native';
import { QueryList } from '../QueryList/QueryList';
import { useStyles } from './styles';

const SINGLE_COLUMN_FONT_SCALE = 1.5;

/** A QueryList in two columns, or in one with large text. */
export function QueryGrid({ renderItem, ...props }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  if (fontScale >= SINGLE_COLUMN_FONT_SCALE)
    return <QueryList renderItem={renderItem} {...props} />;

  return (
    <QueryList
      // A mounted FlatList cannot change its number of columns.
      key="twoColumns"
      numColumns={2}
      columnWrapperStyle={styles.row}
      renderItem={(itemInfo) => <View style={styles.cell}>{renderItem(itemInfo)}</View>}
      {...props}
    />
  );
}
