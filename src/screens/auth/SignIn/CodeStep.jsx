import { VERIFICATION_CODE_LENGTH, VERIFICATION_CODE_TTL_MINUTES } from '@bilberry/domain';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Button, RequestBanner, Text, TextField } from '../../../components';
import { useNow } from '../../../utils/hooks/useNow';
import { useSubmission } from '../../../utils/http/useSubmission';
import { startSession } from '../../../utils/session/thunks';
import { useRequestCodeMutation, useVerifyCodeMutation } from '../api';
import { useStyles } from './styles';

const RESEND_DELAY_SECONDS = 30;

function useResendCountdown() {
  const now = useNow(1000);
  const [sentAt] = useState(now);
  return Math.max(0, RESEND_DELAY_SECONDS - Math.round((now - sentAt) / 1000));
}

export function CodeStep({ challenge: { email, challengeId }, onChallengeChange }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const [code, setCode] = useState('');
  const remainingSeconds = useResendCountdown();
  const [requestCode] = useRequestCodeMutation();
  const [verifyCode] = useVerifyCodeMutation();

  const verification = useSubmission(async (verificationCode) => {
    const session = await verifyCode({ challengeId, verificationCode }).unwrap();
    await dispatch(startSession(session));
  });
  const codeRequest = useSubmission(async () => {
    onChallengeChange({ email, ...(await requestCode(email).unwrap()) });
  });

  // The field has no maxLength, which would cut a pasted "1234 5678" before it is cleaned here.
  function handleCodeChange(text) {
    const digits = text.replace(/\D/g, '').slice(0, VERIFICATION_CODE_LENGTH);
    setCode(digits);
    if (digits !== code && digits.length === VERIFICATION_CODE_LENGTH) verification.submit(digits);
  }

  return (
    <>
      <Text role="heading" variant="headline">
        Check your email
      </Text>
      <Text color="onSurfaceVariant">
        We sent a code to {email}. It works for {VERIFICATION_CODE_TTL_MINUTES} minutes.
      </Text>
      <RequestBanner requests={[codeRequest, verification]} />
      <TextField
        label={`${VERIFICATION_CODE_LENGTH}-digit code`}
        value={code}
        onChangeText={handleCodeChange}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        inputStyle={styles.codeInput}
      />
      <Button
        label="Continue"
        disabled={code.length < VERIFICATION_CODE_LENGTH}
        isPending={verification.isPending}
        onPress={() => verification.submit(code)}
      />
      <Button
        label={
          remainingSeconds > 0 ? `Send a new code in ${remainingSeconds} s` : 'Send a new code'
        }
        variant="outlined"
        disabled={remainingSeconds > 0}
        isPending={codeRequest.isPending}
        onPress={() => codeRequest.submit()}
      />
      <Button
        label="Use another email"
        variant="plain"
        onPress={() => onChallengeChange({ email })}
      />
    </>
  );
}
