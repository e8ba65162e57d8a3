import { View } from 'react-native';
import { Badge, Card, Icon, RemoteImage, Text } from '../../../components';
import { describeRedemptionStatus } from '../redemptionStatus';
import { useStyles } from './styles';

export function RedemptionCard({ redemption, now, onPress }) {
  const styles = useStyles();
  const { label, tone, hint } = describeRedemptionStatus(redemption, now);
  return (
    <Card onPress={onPress} style={styles.card}>
      <RemoteImage url={redemption.imageUrl} fallbackIcon="gift-outline" style={styles.image} />
      <View style={styles.texts}>
        <Text variant="strong">{redemption.rewardName}</Text>
        <Text variant="caption">{hint}</Text>
        <Badge label={label} tone={tone} />
      </View>
      {onPress && <Icon name="chevron-forward" color="onSurfaceVariant" />}
    </Card>
  );
}
