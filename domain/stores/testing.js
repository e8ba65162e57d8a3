export function buildDailyHours(opens, closes) {
  return [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, opens, closes }));
}

/** Returns a store that, unless `fields` differ, is in Rome and open daily 08:00-20:00. */
export function buildRomeStore(fields) {
  return {
    openingHours: buildDailyHours('08:00', '20:00'),
    specialDays: [],
    utcOffsets: [
      { from: '2027-01-01T00:00:00Z', offsetMinutes: 60 },
      { from: '2027-03-28T01:00:00Z', offsetMinutes: 120 },
      { from: '2027-10-31T01:00:00Z', offsetMinutes: 60 },
    ],
    ...fields,
  };
}
