import { MailDev } from 'maildev';

/** Starts an SMTP server with a web inbox, on loopback only. `onEmail` receives each message. */
export async function startMailbox({ smtpPort, webPort, onEmail }) {
  const maildev = new MailDev({
    smtp: smtpPort,
    ip: '127.0.0.1',
    web: webPort,
    webIp: '127.0.0.1',
    silent: true,
  });
  const { smtp } = await maildev.start();
  if (onEmail) smtp.on('new', onEmail);
  return {
    smtpUrl: `smtp://127.0.0.1:${smtpPort}`,
    url: `http://127.0.0.1:${webPort}`,
    close: () => maildev.stop(),
  };
}

export function extractVerificationCode(message) {
  return /\d{8}/.exec(message.text)?.[0];
}

/** Returns the code in the newest message to `email`. */
export async function readVerificationCode(mailboxUrl, email) {
  const response = await fetch(`${mailboxUrl}/api/email`);
  const messages = await response.json();
  return extractVerificationCode(messages.findLast((message) => message.to[0].address === email));
}
