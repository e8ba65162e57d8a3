import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useToast } from '../../../components';
import { useServices } from '../../../services/useServices';
import { useSubmission } from '../../../utils/http/useSubmission';
import { useAddWalletCardMutation, useCreateCardSetupMutation } from '../api';
import { formatCardName } from '../formatting';

/** Calls `onValue(value)` whenever the route has the parameter `name`, and clears it. */
function useRouteParamHandler(name, onValue) {
  const navigation = useNavigation();
  const value = useRoute().params?.[name];
  const handleValue = useEffectEvent(onValue);
  useEffect(() => {
    if (!value) return;
    navigation.setParams({ [name]: undefined });
    handleValue(value);
  }, [navigation, name, value]);
}

/**
 * Adds a card through the payment provider's hosted page. Its token also arrives as the route
 * parameter `providerToken`, which covers Android closing the app while the page is open.
 */
export function useCardSetup() {
  const { browser } = useServices();
  const showToast = useToast();
  const [createCardSetup] = useCreateCardSetupMutation();
  const [addWalletCard] = useAddWalletCardMutation();

  const cardSave = useSubmission(async (providerToken) => {
    const card = await addWalletCard(providerToken).unwrap();
    showToast({ message: `${formatCardName(card)} added` });
  });

  const cardEntry = useSubmission(async () => {
    cardSave.clearError();
    const returnUrl = browser.createReturnUrl('wallet');
    const { url } = await createCardSetup(returnUrl).unwrap();
    const { providerToken } = await browser.openHostedPage(url, returnUrl);
    if (providerToken) await cardSave.submit(providerToken);
  });
  const startSetup = () => cardEntry.submit();

  useRouteParamHandler('providerToken', cardSave.submit);
  useRouteParamHandler('startsCardSetup', startSetup);

  return {
    startSetup,
    isPending: cardEntry.isPending || cardSave.isPending,
    requests: [cardEntry, cardSave],
  };
}
