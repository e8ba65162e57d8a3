import { addCalendarDays } from '@bilberry/domain';
import { getVisibleText, pressButton } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { publishStore } from './support/stores.js';

function getStoreCards(page) {
  return page.getByRole('button', { name: /^Bilberry / });
}

test('Store finder with location', async ({ openApp, admin }) => {
  const position = { lat: 65.68, lng: -18.1 };
  const town = { city: 'Akureyri', lng: position.lng };
  await publishStore(admin, { ...town, name: 'Bilberry Valley', lat: 65.78 });
  await publishStore(admin, { ...town, name: 'Bilberry Fjord', lat: 65.684 });
  await publishStore(admin, { ...town, name: 'Bilberry Hill', lat: 65.7, openingHours: [] });
  await publishStore(admin, { ...town, name: 'Bilberry Out of Range', lat: 66.14 });
  const page = await openApp({ isFirstLaunch: true, deviceState: { position } });
  await pressButton(page, 'Skip');

  await pressButton(page, 'Stores', 'tab');
  await pressButton(page, 'Use my location');

  await expect(getStoreCards(page)).toHaveText([
    /Fjord.*Open 24 hours.*440 m/,
    /Hill.*Closed today.*2\.2 km/,
    /Valley.*Open 24 hours.*11 km/,
  ]);
});

test('Store finder without location', async ({ openApp, admin }) => {
  const town = { city: 'Zürich', lat: 47.37, lng: 8.54, timezone: 'Europe/Zurich' };
  await publishStore(admin, { ...town, name: 'Bilberry Altstadt' });
  await publishStore(admin, { ...town, name: 'Bilberry Seefeld' });
  const page = await openApp({ path: '/stores', deviceState: { locationPermission: 'denied' } });
  await expect(page.getByText(/Location is off for Bilberry/)).toBeVisible();

  await page.getByLabel('Search a town or city').fill('zurich');

  await expect(getStoreCards(page)).toHaveText([/Altstadt/, /Seefeld/]);
});

test('Special opening day', async ({ openApp, admin }) => {
  // Tomorrow is closed too, in case midnight passes during the test.
  const today = new Date().toISOString().slice(0, 10);
  const specialDays = [today, addCalendarDays(today, 1)].map((date) => ({ date, closed: true }));
  const store = await publishStore(admin, { specialDays });

  const page = await openApp({ path: `/stores/${store.id}` });

  const warningColor = 'rgb(143, 83, 0)';
  await expect(getVisibleText(page, 'Closed today')).toHaveCSS('color', warningColor);
});
