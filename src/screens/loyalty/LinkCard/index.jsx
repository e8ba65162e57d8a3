import {
  CARD_NUMBER_LENGTH,
  isValidCardNumber,
  isValidPin,
  MAX_PIN_LENGTH,
  MIN_PIN_LENGTH,
  removeDigitSeparators,
} from '@bilberry/domain';
import { useForm } from 'react-hook-form';
import {
  Button,
  Card,
  FormField,
  Notice,
  Screen,
  Text,
  useDiscardPrompt,
  useToast,
} from '../../../components';
import { useSubmission } from '../../../utils/http/useSubmission';
import { useLinkLoyaltyCardMutation } from '../api';
import { formatPoints } from '../formatting';

const CARD_NUMBER_RULES = {
  validate: (text) => isValidCardNumber(text) || `Enter all ${CARD_NUMBER_LENGTH} digits.`,
};
const PIN_RULES = {
  validate: (pin) => isValidPin(pin) || `A PIN has ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits.`,
};

export function LinkCard({ navigation }) {
  const showToast = useToast();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { cardNumber: '', pin: '' },
  });
  const allowLeaving = useDiscardPrompt(formState.isDirty);
  const [linkCard] = useLinkLoyaltyCardMutation();
  const submission = useSubmission(
    handleSubmit(async ({ cardNumber, pin }) => {
      const card = await linkCard({ cardNumber: removeDigitSeparators(cardNumber), pin }).unwrap();
      showToast({ message: `Card linked. You now have ${formatPoints(card.pointsBalance)}.` });
      allowLeaving();
      if (navigation.isFocused()) navigation.goBack();
    }),
  );

  return (
    <Screen
      title="Link your card"
      requests={[submission]}
      footer={
        <Button
          label="Link card"
          isPending={submission.isPending}
          onPress={() => submission.submit()}
        />
      }
    >
      <Card>
        <Text role="heading" variant="subtitle">
          Bring your points with you
        </Text>
        <Text color="onSurfaceVariant">
          The points and receipts on your plastic Bilberry card join this account. Both cards keep
          working at the checkout.
        </Text>
        <FormField
          control={control}
          name="cardNumber"
          rules={CARD_NUMBER_RULES}
          label="Card number"
          icon="barcode-outline"
          placeholder={`${CARD_NUMBER_LENGTH} digits under the barcode`}
          inputMode="numeric"
          autoComplete="off"
        />
        <FormField
          control={control}
          name="pin"
          rules={PIN_RULES}
          label="PIN"
          icon="lock-closed-outline"
          placeholder="It came with your card"
          inputMode="numeric"
          autoComplete="off"
          secureTextEntry
          maxLength={MAX_PIN_LENGTH}
          onSubmitEditing={() => submission.submit()}
        />
      </Card>
      <Notice message="Lost your PIN? Take your card to the customer service desk in any store." />
    </Screen>
  );
}
