import { ID_NUMBER_PARSERS, maskIdNumber } from '@/domain/verification';

test.each([
  ['234123412346', 'XXXXXXXX2346'],
  ['ABCPE1234F', 'XXXXXX234F'],
  ['DL1420110012345', 'XXXXXXXXXXX2345'],
])('maskIdNumber(%j) is %j', (idNumber, expected) => {
  expect(maskIdNumber(idNumber)).toBe(expected);
});

test.each([
  ['aadhaar', 'aadhaar_format'],
  ['pan', 'pan_format'],
  ['driving_licence', 'driving_licence_format'],
] as const)('the %s parser refuses a malformed number with %s', (idType, error) => {
  expect(ID_NUMBER_PARSERS[idType]('1234')).toEqual({ ok: false, error });
});
