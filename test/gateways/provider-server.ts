import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** Starts a loopback stand-in for an SMS provider or a push relay, which records each request. */
export async function startProviderServer() {
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    const recordedRequest = { method, url, headers, body: await text(request) };
    provider.requests.push(recordedRequest);
    provider.handleRequest(response, recordedRequest);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const provider = {
    origin: `http://127.0.0.1:${server.address().port}`,
    requests: [],
    handleRequest: (response) => response.end('{"status":"queued"}'),
    async stop() {
      server.closeAllConnections();
      await new Promise((resolve) => server.close(resolve));
    },
  };
  return provider;
}
