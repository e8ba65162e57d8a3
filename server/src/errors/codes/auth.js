export const AUTH_ERRORS = {
  INVALID_EMAIL: { statusCode: 400, message: 'Enter an email address like you@example.com.' },
  VERIFICATION_CODE_INCORRECT: {
    statusCode: 400,
    message: 'That code is not right. Check the email and try again.',
  },
  VERIFICATION_CODE_EXPIRED: {
    statusCode: 400,
    message: 'That code no longer works. Ask for a new one.',
  },
  MAIL_UNAVAILABLE: { statusCode: 503, message: 'We could not send the email. Try again shortly.' },
};
