import { VERIFICATION_CODE_TTL_MINUTES } from '@bilberry/domain';
import { ApiError } from '../../errors/ApiError.js';

export async function sendVerificationEmail({ mailer, log }, { email, verificationCode }) {
  const text = [
    `Your Bilberry code is ${verificationCode}`,
    `Enter it in the app within ${VERIFICATION_CODE_TTL_MINUTES} minutes. Never share it with anyone.`,
    'If you did not ask for a code, you can ignore this email.',
  ].join('\n\n');

  try {
    await mailer.sendMail({ to: email, subject: 'Your Bilberry sign-in code', text });
  } catch (error) {
    // error.message is not logged, because an SMTP reply can quote the recipient.
    log.error({ code: error.code, responseCode: error.responseCode }, 'SMTP delivery failed');
    throw new ApiError('MAIL_UNAVAILABLE');
  }
}
