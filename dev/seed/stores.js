/** Publishes the stores and returns them. The first one is Anna's favourite. */
export async function seedStores({ admin }) {
  const store = await admin.put('/admin/stores/DUB01', {
    name: 'Bilberry Riverside',
    address: '14 Quay Street',
    city: 'Dublin',
    lat: 53.3472,
    lng: -6.2592,
    timezone: 'Europe/Dublin',
    openingHours: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
      weekday,
      opens: '08:00',
      closes: '21:00',
    })),
  });
  return [store];
}
