import { randomUUID } from 'node:crypto';
import { createApiClient } from '@bilberry/dev/apiClient.js';
import { signInShopper } from '@bilberry/dev/shoppers.js';
import { buildStoredState } from '@bilberry/dev/storedState.js';
import { test as baseTest, expect } from '@playwright/test';
import { blockApi } from './actions.js';

export { expect };

export const test = baseTest.extend({
  /** `{ urls, apiKeys }` of the running stack. */
  stack: ({}, provide) => provide(JSON.parse(process.env.E2E_STACK)),
  guest: ({ stack }, provide) => provide(createApiClient(stack.urls.api)),
  admin: ({ stack }, provide) => provide(createApiClient(stack.urls.api, stack.apiKeys.admin)),
  pos: ({ stack }, provide) => provide(createApiClient(stack.urls.api, stack.apiKeys.pos)),

  /** The seeded shopper with a history. Tests share her, so they must not change her data. */
  anna: ({ stack }, provide) =>
    provide({ ...stack.anna, ...createApiClient(stack.urls.api, stack.anna.token) }),

  /** Signs up a new shopper: `{ user, token }` and API methods such as `get(path)`. */
  createShopper: ({ stack }, provide) =>
    provide((profile) =>
      signInShopper(stack.urls, {
        email: `${randomUUID()}@example.com`,
        displayName: 'Anna',
        ...profile,
      }),
    ),

  /**
   * Opens `path` in a new browser context, which stands for one phone, and returns the page.
   * `shopper` is signed in on it, and `deviceState` sets the fake device. An uncaught error in the
   * page fails the test.
   */
  openApp: async ({ browser, stack }, provide) => {
    const contexts = [];
    const pageErrors = [];

    await provide(
      async ({ path = '/', shopper, deviceState, isFirstLaunch, isApiBlocked } = {}) => {
        const storedState = buildStoredState({ ...shopper, isFirstLaunch });
        const localStorage = Object.entries(storedState).map(([name, value]) => ({ name, value }));
        const context = await browser.newContext({
          baseURL: stack.urls.preview,
          storageState: { cookies: [], origins: [{ origin: stack.urls.preview, localStorage }] },
        });
        contexts.push(context);
        const previewSettings = { apiUrl: stack.urls.api, deviceState };
        await context.addInitScript((globals) => Object.assign(window, globals), {
          previewSettings,
        });

        const page = await context.newPage();
        page.on('pageerror', (error) => pageErrors.push(error.message));
        if (isApiBlocked) await blockApi(page, stack);
        await page.goto(path);
        return page;
      },
    );

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
