import { View } from 'react-native';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

/** A surface, pressable if it has `onPress`. `isFlush` removes the padding, for rows and images. */
export function Card({ isFlush, style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[styles.card, isFlush ? styles.flush : styles.padded, style]} {...props} />
  );
}
