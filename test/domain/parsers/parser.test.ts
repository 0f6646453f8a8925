import { parseOrThrow, parsePhone } from '@/domain/parsers';

test('parseOrThrow returns the parsed value', () => {
  expect(parseOrThrow(parsePhone, '+91 98765 43210')).toBe('9876543210');
});

test("parseOrThrow throws the parser's error code and omits the input", () => {
  expect(() => parseOrThrow(parsePhone, '5876543210')).toThrow(
    expect.objectContaining({
      code: 'phone_prefix',
      message: 'parsePhone returned "phone_prefix"',
    }),
  );
});
