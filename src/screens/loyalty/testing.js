export const CARD = { cardNumber: '2990004817266', pointsBalance: 1240, linkedCardNumbers: [] };

export const REWARD = {
  id: 'reward-1',
  name: 'Teapot',
  description: '',
  pointsCost: 500,
  imageUrl: null,
};

export const REDEMPTION = {
  id: 'redemption-1',
  status: 'pending',
  failureReason: null,
  redemptionCode: '123456789012',
  rewardName: 'Teapot',
  imageUrl: null,
  points: 500,
  expiresAt: '2027-01-25T10:00:00.000Z',
};

export const PURCHASE = {
  id: 'purchase-1',
  storeName: 'Bilberry Riverside',
  storeDate: '2027-01-04',
  storeTime: '17:42',
  amount: '42.80',
  discount: '0.00',
  points: 42,
  refundedAmount: '0.00',
  refundedPoints: 0,
};

export const LOYALTY_ROUTES = {
  'GET /loyalty/card': CARD,
  'GET /rewards': { items: [REWARD] },
  'GET /redemptions': { items: [] },
  'GET /purchases': { items: [] },
};
