import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Badge, Card, Icon, Text } from '../../../components';
import { formatNumber } from '../../../utils/formatting';
import { useLastUpdatedLabel } from '../useLastUpdatedLabel';
import { useStyles } from './styles';

export function BalanceCard({ query }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const lastUpdatedLabel = useLastUpdatedLabel(query);
  return (
    <Card onPress={() => navigation.navigate('PointsHistory')} style={styles.balance}>
      <View>
        <Text variant="caption">Points balance</Text>
        <Text variant="display">{formatNumber(query.data.pointsBalance)}</Text>
      </View>
      {lastUpdatedLabel ? (
        <Badge
          tone="warning"
          icon="cloud-offline-outline"
          label={lastUpdatedLabel}
          style={styles.staleBadge}
        />
      ) : (
        <View style={styles.historyLink}>
          <Text variant="label" color="primary">
            History
          </Text>
          <Icon name="chevron-forward" size={16} />
        </View>
      )}
    </Card>
  );
}
