import exampleConfig from '@/functions/gateway-config.example.json';

/** Returns the documented example of `GATEWAY_CONFIG`, with both requests sent to `origin`. */
export function createGatewayConfig(origin) {
  const { sms, push } = structuredClone(exampleConfig);
  sms.request.url = `${origin}/sms`;
  push.request.url = `${origin}/push`;
  return { sms, push };
}
