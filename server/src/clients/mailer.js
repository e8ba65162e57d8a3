import nodemailer from 'nodemailer';

// Below the app's 15 s request timeout, so that the shopper receives the server's error.
const SMTP_TIMEOUT_MS = 8000;

export function createMailer({ SMTP_URL, MAIL_FROM }) {
  return nodemailer.createTransport(
    {
      url: SMTP_URL,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: MAIL_FROM },
  );
}
