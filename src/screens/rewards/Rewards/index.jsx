import { useState } from 'react';
import { View } from 'react-native';
import { EmptyState, QueryList, Screen, SegmentedControl } from '../../../components';
import { useNow } from '../../../utils/hooks/useNow';
import { formatPoints } from '../../loyalty/formatting';
import { useLoyaltyCard } from '../../loyalty/useLoyaltyCard';
import { useRedemptions, useRewards } from '../api';
import { RedemptionCard } from '../RedemptionCard';
import { RewardGrid } from './RewardGrid';
import { useStyles } from './styles';

export function Rewards({ navigation }) {
  const styles = useStyles();
  const now = useNow();
  const [tab, setTab] = useState('catalogue');
  const cardQuery = useLoyaltyCard();
  const { query: rewardsQuery, rewards } = useRewards();
  const { query: redemptionsQuery, redemptions, pendingCount } = useRedemptions();
  const card = cardQuery.data;
  const tabOptions = [
    { value: 'catalogue', label: 'Catalogue' },
    {
      value: 'redemptions',
      label: pendingCount > 0 ? `My rewards (${pendingCount})` : 'My rewards',
    },
  ];

  return (
    <Screen
      title="Rewards"
      subtitle={card && `You have ${formatPoints(card.pointsBalance)}`}
      requests={[cardQuery, rewardsQuery, redemptionsQuery]}
      isScrollable={false}
    >
      <View style={styles.tabs}>
        <SegmentedControl options={tabOptions} value={tab} onChange={setTab} />
      </View>
      {tab === 'catalogue' ? (
        <RewardGrid query={rewardsQuery} rewards={rewards} card={card} />
      ) : (
        <QueryList
          query={redemptionsQuery}
          items={redemptions}
          renderItem={({ item }) => (
            <RedemptionCard
              redemption={item}
              now={now}
              onPress={() => navigation.navigate('RedemptionDetail', { redemptionId: item.id })}
            />
          )}
          emptyState={
            <EmptyState
              icon="gift-outline"
              title="Nothing to collect yet"
              hint="Redeem a reward and its collection code appears here."
              action={{ label: 'Browse rewards', onPress: () => setTab('catalogue') }}
            />
          }
        />
      )}
    </Screen>
  );
}
