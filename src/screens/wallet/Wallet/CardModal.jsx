import { Button, FormModal, Text, useConfirmation, useToast } from '../../../components';
import { ignoreNotFoundError } from '../../../utils/http/errors';
import { useSubmission } from '../../../utils/http/useSubmission';
import { useRemoveWalletCardMutation, useSetDefaultCardMutation } from '../api';
import { formatCardExpiry, formatCardName } from '../formatting';

function describeUsage({ isExpired, isDefault }) {
  if (isExpired) return 'This card can no longer pay.';
  return isDefault
    ? 'You pay with this card unless you choose another.'
    : 'You can choose this card when you pay.';
}

export function CardModal({ card, onClose }) {
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const [setDefaultCard] = useSetDefaultCardMutation();
  const [removeWalletCard] = useRemoveWalletCardMutation();
  const cardName = formatCardName(card);

  const defaultChange = useSubmission(async () => {
    await setDefaultCard(card.id).unwrap();
    onClose();
  });

  const removal = useSubmission(async () => {
    await removeWalletCard(card.id).unwrap().catch(ignoreNotFoundError);
    onClose();
    showToast({ message: `${cardName} removed` });
  });

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: 'Remove this card?',
      message: `${cardName} will leave your wallet. To use it later, you'll need to enter its details again.`,
      icon: 'trash-outline',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await removal.submit();
  }

  return (
    <FormModal title={cardName} onClose={onClose} requests={[removal, defaultChange]}>
      <Text color="onSurfaceVariant">
        {formatCardExpiry(card)}. {describeUsage(card)}
      </Text>
      {!card.isDefault && !card.isExpired && (
        <Button
          label="Make default"
          icon="checkmark-circle-outline"
          isPending={defaultChange.isPending}
          onPress={() => defaultChange.submit()}
        />
      )}
      <Button
        label="Remove card"
        icon="trash-outline"
        variant="dangerOutlined"
        isPending={removal.isPending}
        onPress={confirmRemoval}
      />
    </FormModal>
  );
}
