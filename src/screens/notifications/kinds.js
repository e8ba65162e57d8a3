/** The icon and colour tone of each notification kind. */
export const KIND_APPEARANCES = {
  offers: { icon: 'pricetag-outline', tone: 'success' },
  storeNews: { icon: 'storefront-outline', tone: 'primary' },
  lists: { icon: 'list-outline', tone: 'primary' },
  orders: { icon: 'bag-handle-outline', tone: 'primary' },
  bookings: { icon: 'ticket-outline', tone: 'warning' },
};
