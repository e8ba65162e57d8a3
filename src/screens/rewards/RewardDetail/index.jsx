import { REDEMPTION_TTL_DAYS } from '@bilberry/domain';
import { View } from 'react-native';
import { Card, RemoteImage, RowCard, Screen, SettingsRow, Text } from '../../../components';
import { formatPoints } from '../../loyalty/formatting';
import { useLoyaltyCard } from '../../loyalty/useLoyaltyCard';
import { Affordability } from '../Affordability';
import { useRewards } from '../api';
import { MissingItemFallback } from '../MissingItemFallback';
import { RedeemFooter } from './RedeemFooter';
import { useStyles } from './styles';
import { useRedemptionRequest } from './useRedemptionRequest';

function CollectionTerms() {
  return (
    <RowCard>
      <SettingsRow
        icon="storefront-outline"
        title="Collect in any store"
        hint={`Show your code at the checkout within ${REDEMPTION_TTL_DAYS} days.`}
      />
      <SettingsRow
        icon="refresh-outline"
        title="Nothing to lose"
        hint="Cancel, or leave it uncollected, and your points come back."
      />
    </RowCard>
  );
}

export function RewardDetail({ route }) {
  const styles = useStyles();
  const { rewardId } = route.params;
  const cardQuery = useLoyaltyCard();
  const { query, rewards } = useRewards();
  const request = useRedemptionRequest(rewardId);
  const card = cardQuery.data;
  const reward = rewards?.find(({ id }) => id === rewardId);

  return (
    <Screen
      title="Reward"
      subtitle={card && `You have ${formatPoints(card.pointsBalance)}`}
      requests={[request, query, cardQuery]}
      footer={reward && <RedeemFooter reward={reward} card={card} request={request} />}
    >
      {reward ? (
        <>
          <Card isFlush>
            <RemoteImage url={reward.imageUrl} fallbackIcon="gift-outline" style={styles.image} />
            <View style={styles.body}>
              <Text role="heading" variant="title">
                {reward.name}
              </Text>
              <Text variant="subtitle" color="primary">
                {formatPoints(reward.pointsCost)}
              </Text>
              {card && <Affordability reward={reward} pointsBalance={card.pointsBalance} />}
              {Boolean(reward.description) && <Text>{reward.description}</Text>}
            </View>
          </Card>
          <CollectionTerms />
        </>
      ) : (
        <MissingItemFallback query={query} />
      )}
    </Screen>
  );
}
