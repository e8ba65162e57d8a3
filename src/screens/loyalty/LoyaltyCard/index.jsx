import { useSelector } from 'react-redux';
import { Button, QueryFallback, Screen } from '../../../components';
import { useConfig } from '../../../utils/config';
import { useFullBrightness } from '../../../utils/hooks/useFullBrightness';
import { useIsScreenActive } from '../../../utils/hooks/useIsScreenActive';
import { selectUser } from '../../../utils/session/slice';
import { useLoyaltyCard } from '../useLoyaltyCard';
import { BalanceCard } from './BalanceCard';
import { CardFace } from './CardFace';
import { CardLinks } from './CardLinks';
import { useEarnedPointsToast } from './useEarnedPointsToast';

// The socket reports changes at once. Polling covers a network that blocks it.
const POLLING_INTERVAL_MS = 30_000;

export function LoyaltyCard({ navigation }) {
  const { displayName } = useSelector(selectUser);
  const { features } = useConfig();
  const isScreenActive = useIsScreenActive();
  const query = useLoyaltyCard({ pollingInterval: isScreenActive ? POLLING_INTERVAL_MS : 0 });
  const card = query.data;
  useFullBrightness(Boolean(card));
  useEarnedPointsToast(isScreenActive);

  return (
    <Screen
      title="Loyalty card"
      subtitle="Show this at the checkout"
      requests={[query]}
      onRefresh={query.refetch}
    >
      {card ? (
        <>
          <CardFace cardNumber={card.cardNumber} holderName={displayName} />
          <BalanceCard query={query} />
          {features.wallet && (
            <Button
              label="Pay in store"
              icon="qr-code-outline"
              onPress={() => navigation.navigate('Pay')}
            />
          )}
          <CardLinks card={card} />
        </>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
