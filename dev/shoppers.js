import { createApiClient } from './apiClient.js';
import { readVerificationCode } from './mailbox.js';

/** The seeded accounts. They sign in like any other: the code arrives in the mailbox. */
export const TEST_LOGINS = {
  anna: { email: 'anna@example.com', displayName: 'Anna Rossi' },
  marco: { email: 'marco@example.com', displayName: 'Marco' },
};

/** Signs in with the emailed code. Returns `{ user, token }` and the API client's methods. */
export async function signInShopper(urls, { email, ...profile }) {
  const guest = createApiClient(urls.api);
  const { challengeId } = await guest.post('/auth/codes', { email });
  const verificationCode = await readVerificationCode(urls.mailbox, email);
  const { token } = await guest.post('/auth/sessions', { challengeId, verificationCode });
  const client = createApiClient(urls.api, token);
  return { ...client, token, user: await client.patch('/me', profile) };
}
