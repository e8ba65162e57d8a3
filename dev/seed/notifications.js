export async function seedNotifications({ admin, anna, stores }) {
  await anna.put('/me/notification-preferences', { offers: true, storeNews: true });
  await admin.post('/admin/announcements', {
    id: 'riverside-bakery',
    title: 'Our new bakery is open',
    body: 'Sourdough and pastries come out of the oven at Riverside every morning.',
    storeCodes: [stores[0].storeCode],
  });
}
