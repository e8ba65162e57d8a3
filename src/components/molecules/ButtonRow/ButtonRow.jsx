import { Children } from 'react';
import { View } from 'react-native';
import { useStyles } from './styles';

/** Lays out its buttons at equal widths: the outlined one first, then the filled one. */
export function ButtonRow({ children, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, style]}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}
