import {
  addMilliseconds,
  DAY_MS,
  getIndiaDate,
  getIndiaTime,
  getWeekDates,
  isCalendarDate,
} from '@/domain/time';

test.each([
  ['2026-03-10T18:29:59.999Z', '2026-03-10'],
  ['2026-03-10T18:30:00.000Z', '2026-03-11'],
  ['2026-03-11T02:08:00+05:30', '2026-03-11'],
  ['2026-12-31T20:00:00Z', '2027-01-01'],
])('getIndiaDate at %s is %s', (instant, expected) => {
  expect(getIndiaDate(new Date(instant))).toBe(expected);
});

test('getIndiaTime gives the clock time in Asia/Kolkata', () => {
  expect(getIndiaTime(new Date('2026-07-01T04:45:00Z')).format('HH:mm')).toBe('10:15');
});

test.each(['2026-03-30T00:00:00+05:30', '2026-04-01T12:00:00+05:30', '2026-04-05T23:59:59+05:30'])(
  'getWeekDates at %s is Monday 30 March to Sunday 5 April',
  (instant) => {
    expect(getWeekDates(new Date(instant))).toEqual([
      '2026-03-30',
      '2026-03-31',
      '2026-04-01',
      '2026-04-02',
      '2026-04-03',
      '2026-04-04',
      '2026-04-05',
    ]);
  },
);

test.each([
  ['1995-04-12', true],
  ['2000-02-29', true],
  ['2001-02-29', false],
  ['1995-04-31', false],
  ['1995-13-01', false],
  ['1995-4-12', false],
  ['12/04/1995', false],
  ['1995-04-12T00:00:00Z', false],
  ['Invalid Date', false],
  ['', false],
])('isCalendarDate(%j) is %s', (text, expected) => {
  expect(isCalendarDate(text)).toBe(expected);
});

test('addMilliseconds subtracts a negative duration', () => {
  expect(addMilliseconds(new Date('2026-03-01T00:00:00Z'), -DAY_MS)).toEqual(
    new Date('2026-02-28T00:00:00Z'),
  );
});
