import { View } from 'react-native';
import { useStyles } from './styles';

/** One row of a virtualised list. Consecutive segments look like a single card with dividers. */
export function CardSegment({ isFirst, isLast, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}
