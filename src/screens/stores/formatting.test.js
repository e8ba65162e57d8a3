import { describeOpeningStatus, formatDistance, formatIntervals } from './formatting';
import { RIVERSIDE } from './testing';

/** Returns the badge on Monday 11 January at `time`, for a store open daily during `intervals`. */
function describeStatusAt(time, intervals, specialDays = []) {
  const openingHours = RIVERSIDE.openingHours.flatMap(({ weekday }) =>
    intervals.map((interval) => ({
      weekday,
      opens: interval.slice(0, 5),
      closes: interval.slice(6),
    })),
  );
  return describeOpeningStatus(
    { ...RIVERSIDE, openingHours, specialDays },
    new Date(`2027-01-11T${time}Z`),
  );
}

test.each([
  ['15:00', ['09:00-14:00', '16:30-20:00'], 'Closed · opens 16:30', 'error'],
  ['03:00', ['00:00-24:00'], 'Open 24 hours', 'success'],
  ['12:00', ['10:00-21:00'], 'Open · closes 21:00', 'success'],
  ['20:45', ['10:00-21:00'], 'Open · closes 21:00', 'warning'],
  ['12:00', ['10:00-24:00'], 'Open · closes midnight', 'success'],
  ['21:00', ['08:00-21:00'], 'Closed · opens tomorrow 08:00', 'error'],
  ['12:00', [], 'Closed today', 'error'],
])(
  'describeOpeningStatus at %s with hours %j is "%s" in the %s tone',
  (time, intervals, label, tone) => {
    expect(describeStatusAt(time, intervals)).toEqual({ label, tone });
  },
);

test('describeOpeningStatus highlights a closed special day', () => {
  const badge = describeStatusAt('12:00', ['10:00-21:00'], [{ date: '2027-01-11', closed: true }]);

  expect(badge).toEqual({ label: 'Closed today', tone: 'warning' });
});

test('describeOpeningStatus names the date of an opening after tomorrow', () => {
  const badge = describeStatusAt('22:00', ['10:00-21:00'], [{ date: '2027-01-12', closed: true }]);

  expect(badge.label).toBe('Closed · opens Wed 13 Jan');
});

test.each([
  [0.447, '450 m'],
  [0.998, '1 km'],
  [1.24, '1.2 km'],
  [38.4, '38 km'],
])('formatDistance formats %d km as "%s"', (distanceKm, expected) => {
  expect(formatDistance(distanceKm)).toBe(expected);
});

test.each([
  [[], 'Closed'],
  [[{ opens: '00:00', closes: '24:00' }], 'Open 24 hours'],
  [
    [
      { opens: '10:00', closes: '14:00' },
      { opens: '16:30', closes: '24:00' },
    ],
    '10:00 – 14:00, 16:30 – midnight',
  ],
])('formatIntervals formats %j as "%s"', (intervals, expected) => {
  expect(formatIntervals(intervals, ', ')).toBe(expected);
});
