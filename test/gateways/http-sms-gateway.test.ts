import { createHttpSmsGateway, smsConfigSchema } from '@/functions/src/gateways/http-sms-gateway';

import { createGatewayConfig } from './example-config';
import { startProviderServer } from './provider-server';

let provider;
let config;

beforeEach(async () => {
  provider = await startProviderServer();
  config = createGatewayConfig(provider.origin).sms;
});

afterEach(() => provider.stop());

function sendSms(fields) {
  const gateway = createHttpSmsGateway(smsConfigSchema.parse(config), 10_000);
  return gateway.send({
    phone: '9876543210',
    template: 'otp',
    language: 'en',
    code: '012345',
    ...fields,
  });
}

test.each([
  [
    'otp',
    'en',
    '1000000000000000001',
    '012345 is your PaasKaam sign-in code. Do not share it with anyone.',
  ],
  [
    'otp',
    'hi',
    '1000000000000000002',
    'PaasKaam में साइन इन करने का कोड 012345 है। इसे किसी को न बताएँ।',
  ],
  [
    'proofCode',
    'en',
    '1000000000000000004',
    'Your PaasKaam code is 012345. Give it to the worker only when the task is done.',
  ],
])(
  'the %s message in %s has its own text and template ID',
  async (template, language, templateId, text) => {
    await sendSms({ template, language });

    expect(JSON.parse(provider.requests[0].body)).toEqual({
      sender: 'PSKAAM',
      to: '919876543210',
      message: text,
      template_id: templateId,
    });
  },
);

test('a language with no registered text gets the English message', async () => {
  delete config.messages.otp.hi;

  await sendSms({ language: 'hi' });

  expect(JSON.parse(provider.requests[0].body).template_id).toBe('1000000000000000001');
});

test('a provider that stores the text can be sent the code alone', async () => {
  config.request = { method: 'GET', url: `${provider.origin}/otp/{{phone}}/{{code}}` };

  await sendSms();

  expect(provider.requests[0].url).toBe('/otp/9876543210/012345');
});

test('send rejects when the provider refuses the message', async () => {
  provider.handleRequest = (response) => response.end('{"status":"no_credit"}');

  await expect(sendSms()).rejects.toThrow('does not match successPattern');
});
