import { parseAadhaar, parseDrivingLicence, parseFullName, parsePan } from '@/domain/parsers';

describe('parseFullName', () => {
  test.each([
    ['  Ravi   Kumar ', 'Ravi Kumar'],
    ['Ravi\u00a0Kumar', 'Ravi Kumar'],
    ['Ravi\nKumar', 'Ravi Kumar'],
    ['Ra\u200dvi Kumar', 'Ravi Kumar'],
    ['D`Souza', 'D’Souza'],
    ['D´Souza', 'D’Souza'],
    ['D‘Souza', 'D’Souza'],
  ])('parses %j as %j', (text, value) => {
    expect(parseFullName(text)).toEqual({ ok: true, value });
  });

  test.each([
    ['', 'field_required'],
    ['   ', 'field_required'],
    ['\u200b\u200d', 'field_required'],
    ['\u3164', 'field_required'],
    ['12345', 'name_characters'],
    ['१२३', 'name_characters'],
    ['Ravi 2', 'name_characters'],
    ['Ravi 😀', 'name_characters'],
    ['ravi@ybl', 'name_characters'],
    ['...', 'name_characters'],
    ['<b>Ravi</b>', 'name_characters'],
  ])('refuses %j with %s', (text, error) => {
    expect(parseFullName(text)).toEqual({ ok: false, error });
  });

  test.each([
    'काव्य',
    'K. Ramesh',
    'D’Souza',
    "D'Souza",
    'Raju',
    'ravi KUMAR',
    'Anne-Marie',
    'डॉ॰ पूर्ति शर्मा',
    'ಕಾವ್ಯ',
    'రమేష్',
    'عرفان خان',
    'Ravi Kumar, S/O Suresh',
  ])('keeps %j as typed', (value) => {
    expect(parseFullName(value)).toEqual({ ok: true, value });
  });

  test('keeps the joiner that forms the Marathi eyelash ra', () => {
    expect(parseFullName('कुर्\u200dहाडे')).toEqual({ ok: true, value: 'कुर्\u200dहाडे' });
  });

  test('accepts 100 characters', () => {
    expect(parseFullName('a'.repeat(100)).ok).toBe(true);
  });

  test('refuses 101 characters', () => {
    expect(parseFullName('a'.repeat(101))).toEqual({ ok: false, error: 'name_too_long' });
  });
});

describe('parseAadhaar', () => {
  test.each([
    ['234123412346', '234123412346'],
    ['2341 2341 2346', '234123412346'],
    ['2341-2341-2346', '234123412346'],
    ['२३४१ २३४१ २३४६', '234123412346'],
    ['Aadhaar No.: 2341 2341 2346', '234123412346'],
  ])('parses %j as %j', (text, value) => {
    expect(parseAadhaar(text)).toEqual({ ok: true, value });
  });

  test.each([
    ['234123412347', 'aadhaar_checksum'],
    ['324123412346', 'aadhaar_checksum'],
    ['000000000000', 'aadhaar_checksum'],
    ['', 'aadhaar_format'],
    ['23412341234', 'aadhaar_format'],
    ['2341234123460', 'aadhaar_format'],
    ['XXXX XXXX 2346', 'aadhaar_format'],
    ['9123 4567 8901 2345', 'aadhaar_format'],
  ])('refuses %j with %s', (text, error) => {
    expect(parseAadhaar(text)).toEqual({ ok: false, error });
  });
});

describe('parsePan', () => {
  test.each([
    ['abcpe1234f', 'ABCPE1234F'],
    ['ABCPE 1234 F', 'ABCPE1234F'],
    ['ABCPE-1234-F', 'ABCPE1234F'],
    ['ABCPE१२३४F', 'ABCPE1234F'],
    ['PAN: ABCPE1234F', 'ABCPE1234F'],
  ])('parses %j as %j', (text, value) => {
    expect(parsePan(text)).toEqual({ ok: true, value });
  });

  test.each([
    ['', 'pan_format'],
    ['ABCPE1234', 'pan_format'],
    ['ABCP12345F', 'pan_format'],
    ['ABCPE12345', 'pan_format'],
    ['ABCPE1234FG', 'pan_format'],
    ['1ABCPE1234F', 'pan_format'],
  ])('refuses %j with %s', (text, error) => {
    expect(parsePan(text)).toEqual({ ok: false, error });
  });
});

describe('parseDrivingLicence', () => {
  test.each([
    ['DL-1420110012345', 'DL1420110012345'],
    ['dl14 2011 0012345', 'DL1420110012345'],
    ['DL No: DL-१४२०११००१२३४५', 'DL1420110012345'],
    ['TN33Z20110001540', 'TN33Z20110001540'],
    ['RJ14/DLC/00/12345', 'RJ14DLC0012345'],
    ['MH1234567', 'MH1234567'],
    ['MH11111111111111111111111', 'MH11111111111111111111111'],
  ])('parses %j as %j', (text, value) => {
    expect(parseDrivingLicence(text)).toEqual({ ok: true, value });
  });

  test.each([
    ['', 'driving_licence_format'],
    ['MH123456', 'driving_licence_format'],
    ['MH111111111111111111111111', 'driving_licence_format'],
    ['1420110012345', 'driving_licence_format'],
    ['D1420110012345', 'driving_licence_format'],
    ['not available', 'driving_licence_format'],
    ['DL#1420110012345', 'driving_licence_format'],
  ])('refuses %j with %s', (text, error) => {
    expect(parseDrivingLicence(text)).toEqual({ ok: false, error });
  });
});
