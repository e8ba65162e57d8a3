import { ScrollView, View } from 'react-native';
import { useStyles } from './styles';

/** Wraps its chips or, if `isScrollable`, keeps them on one line that spans the screen. */
export function ChipGroup({ isScrollable, style, children }) {
  const styles = useStyles();
  if (!isScrollable) return <View style={[styles.wrapped, style]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, style]}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
}
