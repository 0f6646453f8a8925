import { parseConfig } from '@/functions/src/config';

import { createGatewayConfig } from './example-config';

const { sms, push } = createGatewayConfig('https://gateway.example.com');

const SETTINGS = {
  HASH_SECRET: '0123456789abcdef0123456789abcdef',
  GATEWAY_CONFIG: JSON.stringify({ sms, push }),
  GATEWAY_TIMEOUT_MS: '10000',
  MAX_OTPS_PER_IP_PER_HOUR: '200',
};

function parseGatewayConfig(config) {
  return parseConfig({ ...SETTINGS, GATEWAY_CONFIG: JSON.stringify(config) }).GATEWAY_CONFIG;
}

function parseSmsRequest(fields) {
  return parseGatewayConfig({ sms: { ...sms, request: { ...sms.request, ...fields } } }).sms
    .request;
}

test('the numeric settings are parsed as integers', () => {
  expect(parseConfig(SETTINGS)).toMatchObject({
    GATEWAY_TIMEOUT_MS: 10_000,
    MAX_OTPS_PER_IP_PER_HOUR: 200,
  });
});

test('a trailing newline is not part of HASH_SECRET', () => {
  const config = parseConfig({ ...SETTINGS, HASH_SECRET: `${SETTINGS.HASH_SECRET}\n` });

  expect(config.HASH_SECRET).toBe('0123456789abcdef0123456789abcdef');
});

test('the push relay is optional', () => {
  expect(Object.keys(parseGatewayConfig({ sms }))).toEqual(['sms']);
});

test.each(Object.keys(SETTINGS))('the error names %s when it is missing', (name) => {
  expect(() => parseConfig({ ...SETTINGS, [name]: '' })).toThrow(`${name}:`);
});

test.each([
  ['HASH_SECRET', 'too-short'],
  ['GATEWAY_CONFIG', '[]'],
  ['GATEWAY_TIMEOUT_MS', '10s'],
  ['GATEWAY_TIMEOUT_MS', '30001'],
  ['MAX_OTPS_PER_IP_PER_HOUR', '0'],
  ['MAX_OTPS_PER_IP_PER_HOUR', '1.5'],
  ['MAX_OTPS_PER_IP_PER_HOUR', '10001'],
])('the error names %s when it is "%s"', (name, value) => {
  expect(() => parseConfig({ ...SETTINGS, [name]: value })).toThrow(`${name}:`);
});

test.each([
  'https://sms.example.com/send',
  'http://localhost:8080/',
  'http://127.0.0.1/',
  'http://[::1]:8080/',
])('the URL %s is accepted', (url) => {
  expect(parseSmsRequest({ url }).url).toBe(url);
});

test.each([
  [{ url: 'http://sms.example.com/' }, '.url: expected HTTPS or a loopback host'],
  [{ url: 'http://127.0.0.1.example.com/' }, '.url: expected HTTPS or a loopback host'],
  [{ url: 'ftp://localhost/' }, '.url: expected HTTPS or a loopback host'],
  [{ url: 'sms.example.com/send' }, '.url: expected an absolute URL'],
  [{ url: 'https://{{phone}}.example.com/' }, '.url: expected no placeholder in the host'],
  [{ url: 'https://user:key@sms.example.com/' }, '.url: expected credentials in a header'],
  [{ method: 'GET' }, '.method: expected POST or PUT with a body'],
  [{ form: { to: '{{phone}}' } }, ': expected json or form, not both'],
  [{ json: '{"to":"{{phone}}"}' }, '.json: expected an object or an array'],
  [{ headers: { Authorization: 'key\n' } }, '.headers.Authorization: expected printable ASCII'],
  [{ successPattern: '(' }, '.successPattern: expected a regular expression'],
  [{ succesPattern: 'ok' }, ': Unrecognized key: "succesPattern"'],
])('the SMS request field %j is refused', (fields, problem) => {
  expect(() => parseSmsRequest(fields)).toThrow(`GATEWAY_CONFIG.sms.request${problem}`);
});

test.each([
  [{ hi: sms.messages.otp.hi }, 'en: Invalid input'],
  [{ en: { text: 'Your code is {#var#}', templateId: '1' } }, 'en.text: expected {{code}}'],
  [{ en: { text: '{{name}}: {{code}}', templateId: '1' } }, 'en.text: expected {{code}}'],
  [{ en: { text: '{{code}}' } }, "en: expected a value for the request's {{templateId}}"],
])('the sign-in messages %j are refused', (otp, problem) => {
  const config = { sms: { ...sms, messages: { ...sms.messages, otp } } };

  expect(() => parseGatewayConfig(config)).toThrow(`GATEWAY_CONFIG.sms.messages.otp.${problem}`);
});

test('an unknown placeholder in the push request is refused', () => {
  const request = { ...push.request, json: { to: ['{{deviceToken}}'] } };

  expect(() => parseGatewayConfig({ sms, push: { request } })).toThrow(
    'GATEWAY_CONFIG.push.request: unknown placeholder {{deviceToken}}',
  );
});

test.each([
  ['HASH_SECRET', 'secret-key'],
  ['GATEWAY_CONFIG', '{"key": secret-key}'],
  ['GATEWAY_CONFIG', '{"sms":{"request":{"url":"http://example.com/?key=secret-key"}}}'],
])('the error for %s = %s does not quote the value', (name, value) => {
  expect(() => parseConfig({ ...SETTINGS, [name]: value })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('secret-key') }),
  );
});
