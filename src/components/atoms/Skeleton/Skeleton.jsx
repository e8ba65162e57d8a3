import { View } from 'react-native';
import { Card } from '../Card/Card';
import { useStyles } from './styles';

/** Loading cards, for content that has no cached copy. */
export function Skeleton({ cardCount = 3 }) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.container}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </Card>
      ))}
    </View>
  );
}
