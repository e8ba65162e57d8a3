import { View } from 'react-native';
import { useStyles } from './styles';

export function PageDots({ count, selectedIndex }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={`Card ${selectedIndex + 1} of ${count}`}
      style={styles.dots}
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.dot, index === selectedIndex && styles.selectedDot]} />
      ))}
    </View>
  );
}
