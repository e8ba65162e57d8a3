import { randomUUID, timingSafeEqual } from 'node:crypto';
import {
  isValidEmail,
  normalizeEmail,
  VERIFICATION_CODE_LENGTH,
  VERIFICATION_CODE_TTL_MINUTES,
} from '@bilberry/domain';
import { addMinutes } from 'date-fns/addMinutes';
import { runInTransaction } from '../../clients/transactions.js';
import { ApiError } from '../../errors/ApiError.js';
import { generateDigits, hashWithSecret } from '../../security/tokens.js';
import { assertAttemptAllowed, recordAttempt } from '../attempts/service.js';
import { sendVerificationEmail } from './email.js';
import { getFailureLimits, getRequestLimits, MAX_FAILURES_PER_CHALLENGE } from './limits.js';
import {
  deleteChallenge,
  incrementFailureCount,
  insertChallenge,
  lockUnexpiredChallenge,
} from './queries.js';
import { createSession } from './sessionService.js';

function hashVerificationCode(config, challengeId, verificationCode) {
  return hashWithSecret(config.SECRET_KEY, `${challengeId}:${verificationCode}`);
}

/** Emails a verification code that is valid only with the returned `challengeId`. */
export async function createChallenge(context, { email: typedEmail, ipAddress }) {
  const { config, clock } = context;
  if (!isValidEmail(typedEmail)) {
    throw new ApiError('INVALID_EMAIL', {
      parameter: 'email',
      reason: 'must be one email address',
    });
  }
  const email = normalizeEmail(typedEmail);
  const challengeId = randomUUID();
  const verificationCode = generateDigits(VERIFICATION_CODE_LENGTH);

  await runInTransaction(context, async (transactionContext) => {
    const { db } = transactionContext;
    const limits = getRequestLimits(config, { email, ipAddress });
    await assertAttemptAllowed(transactionContext, limits);
    await recordAttempt(transactionContext, limits);
    await insertChallenge(db, {
      id: challengeId,
      email,
      codeHash: hashVerificationCode(config, challengeId, verificationCode),
      expiresAt: addMinutes(clock.now(), VERIFICATION_CODE_TTL_MINUTES),
    });
  });

  await sendVerificationEmail(context, { email, verificationCode });
  return { challengeId };
}

/** Exchanges the `verificationCode` of `challengeId` for `{ token, user }`. */
export async function verifyChallenge(context, { challengeId, verificationCode, ipAddress }) {
  const { config, clock } = context;

  const session = await runInTransaction(context, async (transactionContext) => {
    const { db } = transactionContext;
    const challenge = await lockUnexpiredChallenge(db, {
      id: challengeId,
      now: clock.now(),
    });
    if (!challenge || challenge.failureCount >= MAX_FAILURES_PER_CHALLENGE) {
      throw new ApiError('VERIFICATION_CODE_EXPIRED');
    }
    const limits = getFailureLimits({ email: challenge.email, ipAddress });
    await assertAttemptAllowed(transactionContext, limits);

    const codeHash = hashVerificationCode(config, challenge.id, verificationCode);
    if (!timingSafeEqual(codeHash, challenge.codeHash)) {
      await incrementFailureCount(db, challenge.id);
      await recordAttempt(transactionContext, limits);
      return undefined;
    }
    await deleteChallenge(db, challenge.id);
    return createSession(transactionContext, challenge.email);
  });

  // Thrown after the commit, which stores the failure.
  if (!session) throw new ApiError('VERIFICATION_CODE_INCORRECT');
  return session;
}
