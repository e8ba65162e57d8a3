import { View } from 'react-native';
import { Card, IconTile, SectionTitle, Text } from '../../../components';
import { useStyles } from './styles';

export function Method({ recipe }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <SectionTitle title="Steps" />
      <Card>
        {recipe.steps.map((step, index) => (
          <View key={index} accessible style={styles.step}>
            <Text variant="strong" color="primary" isCentered style={styles.stepNumber}>
              {index + 1}
            </Text>
            <Text style={styles.stepText}>{step}</Text>
          </View>
        ))}
      </Card>
      {Boolean(recipe.tips) && (
        <Card style={styles.step}>
          <IconTile icon="bulb-outline" tone="warning" />
          <View style={styles.rowContent}>
            <Text role="heading" variant="strong">
              Tips
            </Text>
            <Text>{recipe.tips}</Text>
          </View>
        </Card>
      )}
    </View>
  );
}
