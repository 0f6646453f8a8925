import { inspect } from 'node:util';

import fc from 'fast-check';

import { requestTemplateSchema } from '@/functions/src/gateways/request-template';
import { sendRequest } from '@/functions/src/gateways/send-request';

import { startProviderServer } from './provider-server';

const TEXT = 'कोड "1" & a=b+c/d?e#f 100% \\ $& {{phone}}\r\nX-Extra: 1 🙂';

let provider;

beforeEach(async () => {
  provider = await startProviderServer();
});

afterEach(() => provider.stop());

function sendTemplate({ path = '/', ...fields }, values = {}, timeoutMs = 10_000) {
  const template = { method: 'POST', url: `${provider.origin}${path}`, ...fields };
  return sendRequest(requestTemplateSchema.parse(template), values, timeoutMs);
}

describe.each([
  {
    position: 'a query parameter',
    template: { method: 'GET', path: '/?value={{text}}' },
    decodeValues: ({ url }) => [...new URL(url, provider.origin).searchParams.values()],
  },
  {
    position: 'a path segment',
    template: { path: '/{{text}}' },
    decodeValues: ({ url }) => url.slice(1).split('/').map(decodeURIComponent),
  },
  {
    position: 'a header',
    template: { headers: { 'X-Value': '{{text}}' } },
    decodeValues: ({ headers }) => [decodeURIComponent(headers['x-value'])],
  },
  {
    position: 'a form field',
    template: { form: { value: '{{text}}' } },
    decodeValues: ({ body }) => [...new URLSearchParams(body).values()],
  },
  {
    position: 'a nested JSON string',
    template: { json: { messages: [{ value: '{{text}}' }] } },
    decodeValues: ({ body }) => Object.values(JSON.parse(body).messages[0]),
  },
])('in $position', ({ template, decodeValues }) => {
  test('Hindi, delimiters and placeholder syntax arrive as one unchanged value', async () => {
    await sendTemplate(template, { text: TEXT, phone: '9876543210' });

    expect(decodeValues(provider.requests[0])).toEqual([TEXT]);
  });

  test('any Unicode text arrives as one unchanged value', async () => {
    const property = fc.asyncProperty(fc.string({ unit: 'binary', minLength: 3 }), async (text) => {
      await sendTemplate(template, { text });

      expect(decodeValues(provider.requests.at(-1))).toEqual([text]);
    });

    await fc.assert(property, { seed: 1, numRuns: 20 });
  });
});

test('the request has the method, path and headers of the template', async () => {
  await sendTemplate({
    method: 'PUT',
    path: '/v1?key=a%2Bb',
    headers: { Authorization: 'Basic a+b==' },
  });

  expect(provider.requests).toMatchObject([
    { method: 'PUT', url: '/v1?key=a%2Bb', headers: { authorization: 'Basic a+b==' }, body: '' },
  ]);
});

test('a JSON body keeps its numbers, booleans and nulls', async () => {
  await sendTemplate({ json: { route: 4, flash: false, schedule: null } });

  expect(provider.requests[0].body).toBe('{"route":4,"flash":false,"schedule":null}');
});

test.each([
  [{ json: {} }, 'application/json'],
  [{ form: {} }, 'application/x-www-form-urlencoded;charset=UTF-8'],
  [
    { json: {}, headers: { 'Content-Type': 'application/vnd.api+json' } },
    'application/vnd.api+json',
  ],
])('the template %j has the content type %s', async (template, contentType) => {
  await sendTemplate(template);

  expect(provider.requests[0].headers['content-type']).toBe(contentType);
});

test.each(['.', '..'])('the URL value "%s" is refused before any request', async (token) => {
  const sending = sendTemplate({ path: '/devices/{{token}}/messages' }, { token });

  await expect(sending).rejects.toThrow('a URL value must not be a dot segment');
  expect(provider.requests).toEqual([]);
});

test('status 202 with a body that matches successPattern is a success', async () => {
  provider.handleRequest = (response) => response.writeHead(202).end('{"status":"queued"}');

  await expect(sendTemplate({ successPattern: '"queued"' })).resolves.toBeUndefined();
});

test('status 204 is a success when the template has no successPattern', async () => {
  provider.handleRequest = (response) => response.writeHead(204).end();

  await expect(sendTemplate({})).resolves.toBeUndefined();
});

describe.each([
  {
    failure: 'status 200 with an error in the body',
    handleRequest: (response, request) => response.end(JSON.stringify({ error: request })),
    message: 'gateway response with status 200 does not match successPattern',
  },
  {
    failure: 'status 500 with a body that matches successPattern',
    handleRequest: (response, { url }) => response.writeHead(500, url).end(`"queued" ${url}`),
    message: 'gateway response has status 500, expected 2xx',
  },
  {
    failure: 'a redirect',
    handleRequest: (response, { url }) => response.writeHead(307, { Location: url }).end(),
    message: 'gateway response has status 307, expected 2xx',
  },
  {
    failure: 'a closed connection',
    handleRequest: (response) => response.destroy(),
    message: 'gateway request failed with UND_ERR_SOCKET',
  },
  {
    failure: 'a response that is not HTTP',
    handleRequest: (response, { url }) => response.socket.end(url),
    message: 'gateway request failed with',
  },
])('$failure', ({ handleRequest, message }) => {
  const template = {
    path: '/?key=secret-key&to={{phone}}&code={{code}}',
    successPattern: '"queued"',
  };
  const values = { phone: '9876543210', code: '475939' };

  beforeEach(() => {
    provider.handleRequest = handleRequest;
  });

  test('is a failure, with no second request', async () => {
    await expect(sendTemplate(template, values)).rejects.toThrow(message);

    expect(provider.requests).toHaveLength(1);
  });

  test('gives an error with no phone number, code or credential', async () => {
    const error = await sendTemplate(template, values).catch((rejection) => rejection);

    expect(inspect(error, { depth: null })).not.toMatch(/9876543210|475939|secret-key/);
  });
});

test.each([
  ['sends no response', () => {}],
  ['never ends the response body', (response) => response.write('{')],
])('the request times out when the provider %s', async (_behavior, handleRequest) => {
  provider.handleRequest = handleRequest;

  await expect(sendTemplate({}, {}, 100)).rejects.toThrow('gateway request timed out after 100 ms');
});
