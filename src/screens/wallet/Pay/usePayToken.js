import { useEffect, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../../../services/useServices';
import { selectIsOnline } from '../../../utils/appStatus';
import { useIsScreenActive } from '../../../utils/hooks/useIsScreenActive';
import { useSubmission } from '../../../utils/http/useSubmission';
import { useCreatePayTokenMutation } from '../api';
import { readClocks } from './clocks';

const PROMPT_MESSAGE = "Confirm it's you to pay";

/**
 * `tokenRequest.submit(cardId?)` asks for biometrics or the passcode, every time, and then sets
 * `token`. It runs once by itself, as soon as the screen is active, the phone is online and
 * `hasUsableDefaultCard`.
 */
export function usePayToken(hasUsableDefaultCard) {
  const { authenticationPrompt } = useServices();
  const isOnline = useSelector(selectIsOnline);
  const canStart = useIsScreenActive() && isOnline && hasUsableDefaultCard;
  const [createPayToken] = useCreatePayTokenMutation();
  const [token, setToken] = useState(null);
  const [hasScreenLock, setHasScreenLock] = useState(true);
  const hasStartedRef = useRef(false);

  async function fetchToken(cardId) {
    // Counting from before the request keeps the countdown from outlasting the server's.
    const start = readClocks(new Date());
    setToken({ ...(await createPayToken(cardId).unwrap()), start });
  }

  const tokenRequest = useSubmission(async (cardId) => {
    const result = isOnline
      ? await authenticationPrompt.confirmIdentity(PROMPT_MESSAGE)
      : 'offline';
    setHasScreenLock(result !== 'noScreenLock');
    if (result === 'unconfirmed') return;
    // A request expires the previous token even if its response is lost.
    setToken(null);
    if (result === 'confirmed') await fetchToken(cardId);
  });

  useEffect(() => {
    if (hasStartedRef.current || !canStart) return;
    hasStartedRef.current = true;
    tokenRequest.submit();
  });

  return { token, tokenRequest, hasScreenLock };
}
