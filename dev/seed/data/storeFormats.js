const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const MONDAY_TO_SATURDAY = [1, 2, 3, 4, 5, 6];
const SUNDAY = [0];

function repeatInterval(weekdays, opens, closes) {
  return weekdays.map((weekday) => ({ weekday, opens, closes }));
}

/** What the stores of each `format` in stores.csv have in common. */
export const STORE_FORMATS = {
  supermarket: {
    openingHours: [
      ...repeatInterval(MONDAY_TO_SATURDAY, '08:00', '21:00'),
      ...repeatInterval(SUNDAY, '09:00', '19:00'),
    ],
    departments: ['Bakery', 'Butcher', 'Deli', 'Fishmonger', 'Off-licence'],
    services: ['Click and collect', 'Parking', 'Cash machine', 'Step-free access'],
  },
  superstore: {
    openingHours: [
      ...repeatInterval(MONDAY_TO_SATURDAY, '07:00', '23:00'),
      ...repeatInterval(SUNDAY, '08:00', '22:00'),
    ],
    departments: ['Bakery', 'Butcher', 'Deli', 'Fishmonger', 'Florist', 'Pharmacy', 'Sushi bar'],
    services: ['Click and collect', 'Home delivery', 'Parking', 'Car charging', 'Café'],
  },
  market: {
    openingHours: [
      ...repeatInterval(MONDAY_TO_SATURDAY, '09:00', '14:00'),
      ...repeatInterval(MONDAY_TO_SATURDAY, '16:30', '20:00'),
    ],
    departments: ['Bakery', 'Cheese counter', 'Greengrocer', 'Wine cellar'],
    services: ['Refill station', 'Gift hampers'],
  },
  express: {
    openingHours: repeatInterval(EVERY_DAY, '07:00', '01:00'),
    departments: ['Bakery', 'Food to go'],
    services: ['Self-checkout', 'Parcel lockers', 'Bottle return'],
  },
  station: {
    openingHours: repeatInterval(EVERY_DAY, '00:00', '24:00'),
    departments: ['Bakery', 'Food to go', 'Newsagent'],
    services: ['Self-checkout', 'Coffee to go', 'Cash machine', 'Step-free access'],
  },
};
