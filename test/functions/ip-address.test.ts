import { getClientAddress } from '@/functions/src/ip-address';

test.each([
  ['203.0.113.7', '203.0.113.7'],
  ['198.51.100.1, 203.0.113.7', '203.0.113.7'],
  ['::ffff:203.0.113.7', '::ffff:203.0.113.7'],
  ['2001:db8:1:2:a:b:c:d', '2001:db8:1:2::/64'],
  ['2001:db8:1:2::9', '2001:db8:1:2::/64'],
  ['2001:db8::9', '2001:db8:0:0::/64'],
  ['2001:db8::2:a:b:c:d', '2001:db8:0:2::/64'],
  [undefined, 'unknown'],
])('getClientAddress(%j) returns %s', (forwardedFor, expectedAddress) => {
  expect(getClientAddress(forwardedFor)).toBe(expectedAddress);
});
