import { isValidEmail, normalizeEmail, VERIFICATION_CODE_LENGTH } from '@bilberry/domain';
import { useForm } from 'react-hook-form';
import { Button, FormField, Notice, RequestBanner, Text } from '../../../components';
import { useSubmission } from '../../../utils/http/useSubmission';
import { useRequestCodeMutation } from '../api';

const EMAIL_RULES = {
  validate: (email) => isValidEmail(email) || 'Enter an email address like you@example.com.',
};

export function EmailStep({ initialEmail, onCodeSent, onCancel }) {
  const { control, handleSubmit } = useForm({ defaultValues: { email: initialEmail } });
  const [requestCode] = useRequestCodeMutation();
  const codeRequest = useSubmission(
    handleSubmit(async (values) => {
      const email = normalizeEmail(values.email);
      const { challengeId } = await requestCode(email).unwrap();
      onCodeSent({ email, challengeId });
    }),
  );

  return (
    <>
      <Text role="heading" variant="headline">
        Sign in or join
      </Text>
      <Text color="onSurfaceVariant">
        We'll email you an {VERIFICATION_CODE_LENGTH}-digit code. There is no password to remember.
      </Text>
      <RequestBanner requests={[codeRequest]} />
      <FormField
        control={control}
        name="email"
        rules={EMAIL_RULES}
        label="Email"
        icon="mail-outline"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => codeRequest.submit()}
      />
      <Button
        label="Send my code"
        isPending={codeRequest.isPending}
        onPress={() => codeRequest.submit()}
      />
      <Button label="Continue as a guest" variant="outlined" onPress={onCancel} />
      <Notice
        icon="gift-outline"
        message="New here? Your loyalty card is ready as soon as you sign in."
      />
    </>
  );
}
