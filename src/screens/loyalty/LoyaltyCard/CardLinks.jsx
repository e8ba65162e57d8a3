import { countMissingPoints } from '@bilberry/domain';
import { useNavigation } from '@react-navigation/native';
import { RowCard, SettingsRow } from '../../../components';
import { useMoneyFormatter } from '../../../utils/config';
import { useRedemptions, useRewards } from '../../rewards/api';
import { usePurchases } from '../../statement/api';
import { formatPurchaseDay } from '../../statement/formatting';
import { formatPointsChange } from '../formatting';

function useRewardsHint(pointsBalance) {
  const { rewards = [] } = useRewards();
  const { pendingCount } = useRedemptions();
  if (pendingCount > 0) return `${pendingCount} ready to collect`;

  const redeemableRewards = rewards.filter((reward) => !countMissingPoints(reward, pointsBalance));
  if (redeemableRewards.length > 0) return `${redeemableRewards.length} within your balance`;
  return 'Browse the catalogue';
}

function useStatementHint() {
  const formatMoney = useMoneyFormatter();
  const lastPurchase = usePurchases().purchases?.[0];
  if (!lastPurchase) return 'Your receipts and savings';
  const { storeDate, amount, points } = lastPurchase;
  return `${formatPurchaseDay(storeDate)} · ${formatMoney(amount)} · ${formatPointsChange(points)}`;
}

function describeLinkedCards(linkedCardNumbers) {
  if (!linkedCardNumbers?.length) return 'Link your plastic card and its points';
  const lastDigits = linkedCardNumbers.map((cardNumber) => cardNumber.slice(-4));
  return `Linked: card ending ${lastDigits.join(', ')}`;
}

export function CardLinks({ card }) {
  const navigation = useNavigation();
  const rewardsHint = useRewardsHint(card.pointsBalance);
  const statementHint = useStatementHint();
  return (
    <RowCard>
      <SettingsRow
        icon="gift-outline"
        title="Rewards"
        hint={rewardsHint}
        onPress={() => navigation.navigate('Rewards')}
      />
      <SettingsRow
        icon="receipt-outline"
        title="Statement"
        hint={statementHint}
        onPress={() => navigation.navigate('Statement')}
      />
      <SettingsRow
        icon="card-outline"
        title="I already have a card"
        hint={describeLinkedCards(card.linkedCardNumbers)}
        onPress={() => navigation.navigate('LinkCard')}
      />
    </RowCard>
  );
}
