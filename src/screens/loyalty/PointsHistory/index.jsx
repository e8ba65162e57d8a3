import { CardSegment, EmptyState, QueryList, Screen, SettingsRow, Text } from '../../../components';
import { formatInstant } from '../../../utils/formatting';
import { getPagedItems } from '../../../utils/http/api';
import { useCachedQuery } from '../../../utils/http/useCachedQuery';
import { openTab } from '../../../utils/navigation';
import { loyaltyApi } from '../api';
import { formatPoints, formatPointsChange } from '../formatting';
import { useLoyaltyCard } from '../useLoyaltyCard';

const ROW_PROPS_BY_KIND = {
  purchase: { title: 'Purchase', icon: 'basket-outline' },
  refund: { title: 'Refund', icon: 'return-down-back-outline' },
  redemption: { title: 'Reward redeemed', icon: 'gift-outline' },
  release: { title: 'Reward points returned', icon: 'refresh-outline' },
  adjustment: { title: 'Customer service', icon: 'headset-outline' },
  transferIn: { title: 'From your plastic card', icon: 'card-outline' },
};

function LedgerRow({ entry }) {
  return (
    <SettingsRow
      accessible
      {...ROW_PROPS_BY_KIND[entry.kind]}
      hint={formatInstant(entry.at, 'date')}
      control={
        <Text variant="label" color={entry.points > 0 ? 'success' : 'heading'}>
          {formatPointsChange(entry.points)}
        </Text>
      }
    />
  );
}

export function PointsHistory({ navigation }) {
  const card = useLoyaltyCard().data;
  const query = useCachedQuery(loyaltyApi.endpoints.getLedgerEntries);
  const entries = getPagedItems(query.data);

  return (
    <Screen
      title="Points history"
      subtitle={card && `You have ${formatPoints(card.pointsBalance)}`}
      requests={[query]}
      isScrollable={false}
    >
      <QueryList
        query={query}
        items={entries}
        isSegmented
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === entries.length - 1}>
            <LedgerRow entry={item} />
          </CardSegment>
        )}
        emptyState={
          <EmptyState
            icon="sparkles-outline"
            title="No points yet"
            hint="Show your card at the checkout to earn your first."
            action={{ label: 'Show my card', onPress: () => openTab(navigation, 'Card') }}
          />
        }
      />
    </Screen>
  );
}
