import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Card, EmptyState, QueryGrid, RemoteImage, Text } from '../../../components';
import { formatPoints } from '../../loyalty/formatting';
import { Affordability } from '../Affordability';
import { useStyles } from './styles';

function RewardCard({ reward, card }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Card
      isFlush
      onPress={() => navigation.navigate('RewardDetail', { rewardId: reward.id })}
      style={styles.rewardCard}
    >
      <RemoteImage url={reward.imageUrl} fallbackIcon="gift-outline" style={styles.rewardImage} />
      <View style={styles.rewardBody}>
        <Text variant="strong" numberOfLines={2}>
          {reward.name}
        </Text>
        <Text variant="label" color="primary" style={styles.rewardCost}>
          {formatPoints(reward.pointsCost)}
        </Text>
        {card && <Affordability reward={reward} pointsBalance={card.pointsBalance} />}
      </View>
    </Card>
  );
}

export function RewardGrid({ query, rewards, card }) {
  return (
    <QueryGrid
      query={query}
      items={rewards}
      renderItem={({ item }) => <RewardCard reward={item} card={card} />}
      emptyState={
        <EmptyState
          icon="gift-outline"
          title="No rewards right now"
          hint="Your points are safe. Check back soon."
        />
      }
    />
  );
}
