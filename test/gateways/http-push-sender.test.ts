import { createHttpPushSender, pushConfigSchema } from '@/functions/src/gateways/http-push-sender';

import { createGatewayConfig } from './example-config';
import { startProviderServer } from './provider-server';

const MESSAGE = {
  token: 'device:token',
  title: 'नया काम',
  body: '₹120 कमाएँ',
  data: { event: 'task_nearby', subjectId: 'task-1' },
};

let provider;
let pushSender;

beforeEach(async () => {
  provider = await startProviderServer();
  const config = pushConfigSchema.parse(createGatewayConfig(provider.origin).push);
  pushSender = createHttpPushSender(config, 10_000);
});

afterEach(() => provider.stop());

test('the relay receives the token, the texts, the data and the channel ID', async () => {
  await pushSender.send(MESSAGE);

  expect(JSON.parse(provider.requests[0].body)).toEqual({
    token: 'device:token',
    notification: { title: 'नया काम', body: '₹120 कमाएँ' },
    data: { event: 'task_nearby', subjectId: 'task-1' },
    android: { priority: 'high', notification: { channel_id: 'updates' } },
  });
});

test('send rejects when the relay refuses the message', async () => {
  provider.handleRequest = (response) => response.writeHead(404).end();

  await expect(pushSender.send(MESSAGE)).rejects.toThrow('status 404');
});

test('send succeeds when no relay is configured', async () => {
  await expect(createHttpPushSender(undefined, 10_000).send(MESSAGE)).resolves.toBeUndefined();
});
