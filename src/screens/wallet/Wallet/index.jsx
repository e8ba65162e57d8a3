import { useState } from 'react';
import {
  Button,
  ButtonRow,
  EmptyState,
  QueryFallback,
  Screen,
  Text,
  TitledCard,
} from '../../../components';
import { useCachedQuery } from '../../../utils/http/useCachedQuery';
import { walletApi } from '../api';
import { CardRows } from '../CardRows';
import { CardFace } from './CardFace';
import { CardModal } from './CardModal';
import { RecentPayments } from './RecentPayments';
import { useCardSetup } from './useCardSetup';

export function Wallet({ navigation }) {
  const cardsQuery = useCachedQuery(walletApi.endpoints.getWalletCards);
  const paymentsQuery = useCachedQuery(walletApi.endpoints.getPayments);
  const cardSetup = useCardSetup();
  const [selectedCard, setSelectedCard] = useState(null);

  const cards = cardsQuery.data?.items;
  const defaultCard = cards?.find((card) => card.isDefault);
  const addCardAction = {
    label: 'Add a card',
    icon: 'add',
    isPending: cardSetup.isPending,
    onPress: cardSetup.startSetup,
  };

  return (
    <Screen
      title="Wallet"
      subtitle="Pay with your phone"
      requests={[...cardSetup.requests, cardsQuery, paymentsQuery]}
      onRefresh={() => Promise.all([cardsQuery.refetch(), paymentsQuery.refetch()])}
      footer={
        defaultCard && (
          <ButtonRow>
            <Button variant="outlined" {...addCardAction} />
            <Button
              label="Pay in store"
              icon="qr-code-outline"
              onPress={() => navigation.navigate('Pay')}
            />
          </ButtonRow>
        )
      }
    >
      {!cards && <QueryFallback query={cardsQuery} />}
      {cards?.length === 0 && (
        <EmptyState
          icon="wallet-outline"
          title="Add your first card"
          hint="Then one scan at the checkout pays and collects your points."
          action={addCardAction}
        />
      )}
      {defaultCard && (
        <>
          <CardFace card={defaultCard} />
          <TitledCard title="Your cards" icon="wallet-outline" isFlush>
            <CardRows cards={cards} onSelect={setSelectedCard} />
          </TitledCard>
          <Text variant="caption" isCentered>
            Our payment provider holds your card details. Bilberry never sees the full number.
          </Text>
        </>
      )}
      {paymentsQuery.data?.items.length > 0 && (
        <RecentPayments payments={paymentsQuery.data.items} />
      )}
      {selectedCard && <CardModal card={selectedCard} onClose={() => setSelectedCard(null)} />}
    </Screen>
  );
}
