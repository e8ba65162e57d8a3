import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../../components';
import { formatCardName } from '../formatting';

/** What the shopper must do before there can be a payment code. */
export function PayPrompt({ defaultCard, tokenRequest, hasScreenLock, isConnected }) {
  const navigation = useNavigation();
  const requestProps = { isPending: tokenRequest.isPending, onPress: () => tokenRequest.submit() };

  if (!isConnected) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title="Payment needs a connection"
        hint="You can pay another way and still collect points with your loyalty card."
        action={{
          label: 'Show my loyalty card',
          onPress: () => navigation.navigate('LoyaltyCard'),
        }}
      />
    );
  }
  if (!defaultCard || defaultCard.isExpired) {
    return (
      <EmptyState
        icon="card-outline"
        title={defaultCard ? `${formatCardName(defaultCard)} has expired` : 'No card to pay with'}
        hint="Add a card to your wallet to pay with your phone."
        action={{
          label: 'Add a card',
          onPress: () => navigation.popTo('Wallet', { startsCardSetup: true }),
        }}
      />
    );
  }
  if (!hasScreenLock) {
    return (
      <EmptyState
        icon="lock-open-outline"
        tone="warning"
        title="Set a screen lock to pay"
        hint="Without one, anyone holding this phone could use your card. Add a passcode, fingerprint or face in your phone's settings."
        action={{ label: 'Try again', ...requestProps }}
      />
    );
  }
  return (
    <EmptyState
      icon="finger-print"
      title="Confirm it's you"
      hint="Use your fingerprint, face or passcode to see your payment code."
      action={{ label: 'Show my code', ...requestProps }}
    />
  );
}
