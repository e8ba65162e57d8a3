import { Children } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStyles } from './styles';

// With larger text, one word of a label no longer fits in half of a phone's width.
const MAX_ROW_FONT_SCALE = 1.5;

/** Lays out its buttons at equal widths: the outlined one first, then the filled one. */
export function ButtonRow({ children, style }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  if (fontScale > MAX_ROW_FONT_SCALE) return <View style={[styles.column, style]}>{children}</View>;
  return (
    <View style={[styles.row, style]}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}
