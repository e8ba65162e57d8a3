import QRCode from 'qrcode';
import { TEST_LOGINS } from './shoppers.js';

export async function printSummary({ urls, apiKeys, phoneApiUrl, expoUrl }) {
  const emails = Object.values(TEST_LOGINS).map((login) => login.email);
  console.log(`
${await QRCode.toString(expoUrl, { type: 'terminal', small: true })}
Bilberry is running. Press Ctrl-C to stop.

  Phone            ${expoUrl} (scan the code with Expo Go for SDK 57)
                   An iPhone needs \`npx expo login\` first: see docs/phone-builds.md.
  Browser preview  ${urls.preview}
  API              ${urls.api} (from a phone: ${phoneApiUrl})
  API reference    ${urls.api}/docs
  Mailbox          ${urls.mailbox}
  POS simulator    ${urls.posSimulator}

  Test logins      ${emails.join(', ')}, or any new address
                   The sign-in code appears here and in the mailbox.
  Admin API key    ${apiKeys.admin}
  POS API key      ${apiKeys.pos}
`);
}
