import { useCallback, useEffect } from 'react';
import { EmptyState, Screen } from '../../../components';
import { useCreateOrderingSessionMutation } from '../api';
import { LoadingOverlay } from './LoadingOverlay';
import { ShopPage } from './ShopPage';

export function OnlineShop({ route }) {
  const orderId = route.params?.orderId;
  const [createSession, { data, error, isSuccess }] = useCreateOrderingSessionMutation();
  // A session's URL works once, so each retry starts a new session.
  const startSession = useCallback(() => createSession(orderId), [createSession, orderId]);

  useEffect(() => {
    startSession();
  }, [startSession]);

  function renderContent() {
    if (isSuccess) return <ShopPage key={data.url} url={data.url} onRetry={startSession} />;
    if (!error) return <LoadingOverlay />;
    return (
      <EmptyState
        icon="bag-handle-outline"
        title="We couldn't open the shop"
        hint={error.isRetryable ? 'Online shopping needs a connection.' : 'Please try again later.'}
      />
    );
  }

  return (
    <Screen
      title="Shop online"
      subtitle="Pickup or delivery"
      requests={[{ error, refetch: startSession }]}
      isScrollable={false}
    >
      {renderContent()}
    </Screen>
  );
}
