import { View } from 'react-native';
import { Text, TitledCard } from '../../../components';
import { useStyles } from './styles';

export function LabelCard({ title, icon, labels }) {
  const styles = useStyles();
  if (labels.length === 0) return null;
  return (
    <TitledCard title={title} icon={icon}>
      <View style={styles.wrappingRow}>
        {labels.map((label, index) => (
          <View key={index} style={styles.label}>
            <Text variant="label">{label}</Text>
          </View>
        ))}
      </View>
    </TitledCard>
  );
}
