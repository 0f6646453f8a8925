import { parseMessage, parseShortText } from '@/domain/parsers';

describe.each([
  ['parseShortText', parseShortText, 500, 'text_too_long'],
  ['parseMessage', parseMessage, 2000, 'message_too_long'],
])('%s', (_, parseText, maxLength, lengthError) => {
  test.each([
    'ID blurry',
    'गली नं. ४, मंदिर के पास',
    'Gate 2\nShop #5 & 6',
    '👨\u200d👩\u200d👧 ❤\ufe0f',
  ])('keeps %j as typed', (value) => {
    expect(parseText(value)).toEqual({ ok: true, value });
  });

  test.each(['', ' \n ', '\u200b', '\u200d \u200c', '\u3164', '\ufe0f'])(
    'refuses the blank text %j',
    (text) => {
      expect(parseText(text)).toEqual({ ok: false, error: 'field_required' });
    },
  );

  test(`accepts ${maxLength} characters with surrounding spaces`, () => {
    expect(parseText(` ${'क'.repeat(maxLength)} `).ok).toBe(true);
  });

  test(`refuses ${maxLength + 1} characters`, () => {
    expect(parseText('क'.repeat(maxLength + 1))).toEqual({ ok: false, error: lengthError });
  });
});
