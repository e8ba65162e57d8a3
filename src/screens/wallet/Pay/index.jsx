import { useSelector } from 'react-redux';
import { Card, QueryFallback, Screen, SectionTitle } from '../../../components';
import { selectIsOnline } from '../../../utils/appStatus';
import { isConnectionError } from '../../../utils/http/errors';
import { useCachedQuery } from '../../../utils/http/useCachedQuery';
import { walletApi } from '../api';
import { CardRows } from '../CardRows';
import { PayCode } from './PayCode';
import { PaymentOutcome } from './PaymentOutcome';
import { PayPrompt } from './PayPrompt';
import { usePayToken } from './usePayToken';
import { usePayTokenStatus } from './usePayTokenStatus';

function useIsConnected(lastRequest) {
  return useSelector(selectIsOnline) && !isConnectionError(lastRequest.error);
}

export function Pay() {
  const cardsQuery = useCachedQuery(walletApi.endpoints.getWalletCards);
  const cards = cardsQuery.data?.items ?? [];
  const defaultCard = cards.find((card) => card.isDefault);
  const { token, tokenRequest, hasScreenLock } = usePayToken(defaultCard?.isExpired === false);
  const isConnected = useIsConnected(cardsQuery.data ? tokenRequest : cardsQuery);
  const { payment, isExpired, query: statusQuery } = usePayTokenStatus(token);

  const currentCard = token?.card ?? defaultCard;
  const otherCards = cards.filter((card) => card.id !== currentCard.id && !card.isExpired);
  const hasPaymentFailed = payment?.status === 'declined' || payment?.status === 'cancelled';
  const canChangeCard = isConnected && hasScreenLock && (!payment || hasPaymentFailed);
  const renewAction = {
    label: 'Get a new code',
    onPress: () => tokenRequest.submit(currentCard.id),
  };

  function renderStep() {
    if (!cardsQuery.data && isConnected) return <QueryFallback query={cardsQuery} />;
    if (!token) {
      return (
        <PayPrompt
          defaultCard={defaultCard}
          tokenRequest={tokenRequest}
          hasScreenLock={hasScreenLock}
          isConnected={isConnected}
        />
      );
    }
    if (!payment) return <PayCode token={token} isExpired={isExpired} renewAction={renewAction} />;
    return <PaymentOutcome payment={payment} action={hasPaymentFailed && renewAction} />;
  }

  return (
    <Screen
      title="Pay in store"
      subtitle="One scan, points included"
      requests={[tokenRequest, token ? statusQuery : cardsQuery]}
    >
      {renderStep()}
      {canChangeCard && otherCards.length > 0 && (
        <>
          <SectionTitle title="Pay with another card" />
          <Card isFlush>
            <CardRows cards={otherCards} onSelect={(card) => tokenRequest.submit(card.id)} />
          </Card>
        </>
      )}
    </Screen>
  );
}
