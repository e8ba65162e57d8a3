// One hour ahead of the test phone, which is in London.
const UTC_OFFSETS = [{ from: '2027-01-01T00:00:00.000Z', offsetMinutes: 60 }];
const TEST_WEEK = { validFrom: '2027-01-11', validTo: '2027-01-17' };

const AVOCADO_PROMOTION = {
  id: 'promotion-1',
  label: 'Avocado',
  price: '0.99',
  wasPrice: '1.49',
  productName: 'Avocado',
  category: 'Fruit',
  tags: [],
  ...TEST_WEEK,
};

const BUTTER_PROMOTION = {
  id: 'promotion-2',
  label: 'Butter',
  price: '2.19',
  wasPrice: null,
  category: 'Dairy',
  tags: [],
  validFrom: '2027-01-11',
  validTo: '2027-01-11',
};

const PROMOTIONS = [AVOCADO_PROMOTION, BUTTER_PROMOTION];
const FLYER = { id: 'flyer-1', title: 'Fresh picks', lowestPrice: '0.99', ...TEST_WEEK };

export const OFFER_ROUTES = {
  'GET /promotions': { items: PROMOTIONS, utcOffsets: UTC_OFFSETS },
  'GET /flyers': { items: [FLYER], utcOffsets: UTC_OFFSETS },
  'GET /flyers/flyer-1': {
    ...FLYER,
    pages: [1, 2].map((pageNumber) => ({
      imageUrl: `https://images.bilberry.example/${pageNumber}.webp`,
      hotspots: [],
    })),
    promotions: PROMOTIONS,
    utcOffsets: UTC_OFFSETS,
  },
};
