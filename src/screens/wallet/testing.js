export const VISA = {
  id: 'card-1',
  brand: 'Visa',
  last4: '4242',
  expMonth: 3,
  expYear: 2031,
  isDefault: true,
  isLoyaltyLinked: false,
  isExpired: false,
};

export const MASTERCARD = {
  ...VISA,
  id: 'card-2',
  brand: 'Mastercard',
  last4: '4444',
  isDefault: false,
};

export const PAYMENT = {
  id: 'payment-1',
  status: 'approved',
  amount: '42.80',
  refundedAmount: '0.00',
  storeName: 'Bilberry Riverside',
  card: VISA,
  createdAt: '2027-01-11T10:00:00.000Z',
  purchaseId: null,
  points: null,
};
