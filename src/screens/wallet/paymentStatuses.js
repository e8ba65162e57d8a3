/** How each status looks: `label` in a list, and `title` with `hint` on the pay screen. */
export const PAYMENT_STATUSES = {
  pending: {
    label: 'Confirming',
    tone: 'warning',
    icon: 'hourglass-outline',
    title: 'Confirming your payment',
    hint: "We're waiting for your bank. This can take a few seconds.",
  },
  approved: {
    label: 'Paid',
    tone: 'success',
    icon: 'checkmark',
    title: 'Paid',
    hint: 'Thank you for shopping with us.',
  },
  declined: {
    label: 'Declined',
    tone: 'error',
    icon: 'close',
    title: 'Payment declined',
    hint: "You haven't been charged. Try another card or pay another way.",
  },
  cancelled: {
    label: 'Cancelled',
    tone: 'warning',
    icon: 'arrow-undo-outline',
    title: 'Payment cancelled',
    hint: "You won't be charged for this payment.",
  },
};
