import { createURL, parse } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

// An ephemeral session shares no cookies with Safari, so iOS shows no "wants to sign in" alert.
const SESSION_OPTIONS = { preferEphemeralSession: true };

export const browser = {
  /** Returns the deep link to `path` through which a hosted page returns to the app. */
  createReturnUrl: (path) => createURL(path),

  /**
   * Opens `url` in the system's browser sheet. Returns the query parameters of its redirect to
   * `returnUrl`, or none if the sheet was closed. On Android the redirect also arrives as a deep
   * link, and may arrive only that way.
   */
  async openHostedPage(url, returnUrl) {
    const result = await openAuthSessionAsync(url, returnUrl, SESSION_OPTIONS);
    return result.type === 'success' ? parse(result.url).queryParams : {};
  },
};
