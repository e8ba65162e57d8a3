/** The notification of each status, in the sequence of an order. Some differ by fulfilment. */
const STATUS_TEXTS = {
  placed: { title: 'Thanks for your order', phrase: 'is confirmed' },
  preparing: { title: "We're picking your order", phrase: 'is being picked and packed' },
  ready: {
    pickup: { title: 'Your order is ready to collect', phrase: 'is waiting for you in store' },
    delivery: { title: 'Your order is packed', phrase: 'will leave the store soon' },
  },
  dispatched: { title: 'Your order is on its way', phrase: 'is with the driver' },
  completed: {
    pickup: { title: 'Order collected', phrase: 'has been collected' },
    delivery: { title: 'Order delivered', phrase: 'has been delivered' },
  },
  cancelled: { title: 'Order cancelled', phrase: 'has been cancelled' },
};

export const ORDER_STATUSES = Object.keys(STATUS_TEXTS);

export function buildOrderNotification({ orderId, userId, fulfilment, status }) {
  const { title, phrase } = STATUS_TEXTS[status][fulfilment] ?? STATUS_TEXTS[status];
  return {
    userId,
    kind: 'orders',
    deduplicationKey: `order:${orderId}:${status}`,
    title,
    body: `Order ${orderId} ${phrase}.`,
    path: `/shop?orderId=${encodeURIComponent(orderId)}`,
  };
}
