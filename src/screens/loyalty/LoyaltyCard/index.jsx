import { useSelector } from 'react-redux';
import { Button, QueryFallback, Screen } from '../../../components';
import { useConfig } from '../../../utils/config';
import { useFullBrightness } from '../../../utils/hooks/useFullBrightness';
import { usePollingOptions } from '../../../utils/http/usePollingOptions';
import { selectUser } from '../../../utils/session/slice';
import { useLoyaltyCard } from '../useLoyaltyCard';
import { BalanceCard } from './BalanceCard';
import { CardFace } from './CardFace';
import { CardLinks } from './CardLinks';
import { useEarnedPointsToast } from './useEarnedPointsToast';

export function LoyaltyCard({ navigation }) {
  const { displayName } = useSelector(selectUser);
  const { features } = useConfig();
  const query = useLoyaltyCard(usePollingOptions());
  const card = query.data;
  useFullBrightness(Boolean(card));
  useEarnedPointsToast();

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
