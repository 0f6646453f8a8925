import type { Language } from '@/domain/languages';
import type { PayoutMethod } from '@/domain/payout-method';
import type { SupportTicket } from '@/domain/support-ticket';
import { buildSteps } from '@/domain/task-steps';
import { createFormatters, formatPhone, joinDetails } from '@/lib/formatters';
import { createI18n } from '@/lib/i18n';

function getFormatters(language: Language = 'en') {
  return createFormatters(createI18n(language).t, language);
}

test.each(['9876543210', '+919876543210'])('formatPhone groups the digits of %s', (phone) => {
  expect(formatPhone(phone)).toBe('+91 98765 43210');
});

test('joinDetails omits the empty details', () => {
  expect(joinDetails('UPI', null, '', undefined, 'Ravi')).toBe('UPI · Ravi');
});

test.each([
  [1, '1 min'],
  [59, '59 min'],
  [60, '1 hr'],
  [95, '1 hr 35 min'],
  [1440, '24 hr'],
])('formatDuration(%d) is %s', (minutes, expected) => {
  expect(getFormatters().formatDuration(minutes)).toBe(expected);
});

test.each([
  [0, '0:00'],
  [9_999, '0:09'],
  [65_000, '1:05'],
  [3_599_999, '59:59'],
  [3_600_000, '1 hr'],
  [7_140_000, '2 hr'],
])('formatCountdown(%d) is %s', (remainingMs, expected) => {
  expect(getFormatters().formatCountdown(remainingMs)).toBe(expected);
});

test.each([
  [2, 'approx. 2.0 km'],
  [0.26, 'approx. 0.3 km'],
])('formatDistance(%d) is %s', (distanceKm, expected) => {
  expect(getFormatters().formatDistance(distanceKm)).toBe(expected);
});

test.each([
  ['en', '12 April 1995'],
  ['hi', '12 अप्रैल 1995'],
  ['hinglish', '12 April 1995'],
] as const)('formatDate in %s gives %s', (language, expected) => {
  expect(getFormatters(language).formatDate('1995-04-12')).toBe(expected);
});

test.each([
  ['en', 'Wed'],
  ['hi', 'बुध'],
] as const)('formatWeekday in %s gives %s', (language, expected) => {
  expect(getFormatters(language).formatWeekday('2026-03-11')).toBe(expected);
});

test('formatTime uses Asia/Kolkata', () => {
  expect(getFormatters().formatTime(new Date('2026-03-11T08:35:00Z'))).toBe('2:05 PM');
});

test.each([
  ['2026-03-10T20:38:00Z', '11 Mar, 2:08 AM'],
  ['2025-12-31T18:30:00Z', '1 Jan, 12:00 AM'],
  ['2025-12-31T18:29:00Z', '31 Dec 2025, 11:59 PM'],
])('in 2026, formatDateTime(%s) is %s', (instant, expected) => {
  jest.useFakeTimers({ now: new Date('2026-03-11T05:00:00Z') });

  expect(getFormatters().formatDateTime(new Date(instant))).toBe(expected);
});

test.each([
  [1, 'within one working day'],
  [3, 'within 3 working days'],
])('formatPayoutTime(%d) is "%s"', (workingDays, expected) => {
  expect(getFormatters().formatPayoutTime(workingDays)).toBe(expected);
});

test('formatCity uses the name in the language', () => {
  expect(getFormatters('hi').formatCity('mumbai')).toBe('मुंबई');
});

test('formatReason translates a preset', () => {
  expect(getFormatters().formatReason('id_blurry')).toBe('ID blurry');
});

test.each(['Gate 2 was closed', 'common.back', '{{minWithdrawal}} $t(common.back)'])(
  'formatReason keeps the free text "%s"',
  (reason) => {
    expect(getFormatters('hi').formatReason(reason)).toBe(reason);
  },
);

test('formatStep translates the template steps and keeps a custom one', () => {
  const steps = buildSteps('photo', 'photo', [{ text: 'hand_over', point: 'pickup' }]);

  expect(steps.map(getFormatters().formatStep)).toEqual([
    'Go to the location',
    'hand_over',
    'Take a photo as proof',
  ]);
});

test.each([
  [{ upiId: 'ravi@okbank', accountLast4: null }, 'ravi@okbank'],
  [{ upiId: null, accountLast4: '0890' }, 'Account ••0890'],
])('formatPayoutMethod(%j) is %s', (method, expected) => {
  expect(getFormatters().formatPayoutMethod(method as PayoutMethod)).toBe(expected);
});

test.each([
  [{ topic: 'worker_message', message: 'Where is my pay?' }, 'Where is my pay?'],
  [{ topic: 'unpaid_balance', message: '' }, 'A deleted account is still owed money.'],
])('formatTicket(%j) is "%s"', (ticket, expected) => {
  expect(getFormatters().formatTicket(ticket as SupportTicket)).toBe(expected);
});

test.each([
  [60, '1 घंटा'],
  [120, '2 घंटे'],
])('formatDuration(%d) in Hindi is %s', (minutes, expected) => {
  expect(getFormatters('hi').formatDuration(minutes)).toBe(expected);
});
