import { createGatewayConfig } from '@/test/gateways/example-config';

import { runScript } from './run-script';

const RUNTIME_ENV = {
  K_SERVICE: 'requestotp',
  GCLOUD_PROJECT: 'demo-paaskaam-production',
  HASH_SECRET: '0123456789abcdef0123456789abcdef',
  GATEWAY_CONFIG: JSON.stringify(createGatewayConfig('https://gateway.example.com')),
  GATEWAY_TIMEOUT_MS: '10000',
  MAX_OTPS_PER_IP_PER_HOUR: '200',
};

function loadEntryPoint(env) {
  return runScript('functions/src/index.ts', [], env);
}

test('an instance starts when every setting is valid', async () => {
  expect(await loadEntryPoint(RUNTIME_ENV)).toMatchObject({ exitCode: 0 });
});

test.each(['HASH_SECRET', 'GATEWAY_CONFIG'])(
  'an instance does not start without %s, and names it',
  async (name) => {
    const result = await loadEntryPoint({ ...RUNTIME_ENV, [name]: undefined });

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(`\n${name}: `) });
  },
);

test('the Firebase CLI can load the module with no settings', async () => {
  expect(await loadEntryPoint({ FUNCTIONS_CONTROL_API: 'true' })).toMatchObject({ exitCode: 0 });
});
