import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';

import { assertPortFree, LOOPBACK_HOST } from '@/dev/emulators/prerequisites';
import type { PushMessage, SmsMessage } from '@/functions/src/services';

import { PUSH_MAP_NAME, SMS_MAP_NAME } from './gateways';
import type { MapCommand } from './remote-map';

export interface FakeServerOptions {
  port: number;
  onSms?(message: SmsMessage): void;
  onPush?(message: PushMessage): void;
}

export interface FakeServer {
  url: string;
  stop(): Promise<void>;
}

function executeCommand(map: Map<string, unknown>, command: MapCommand): unknown {
  switch (command.operation) {
    case 'get':
      return map.get(command.key) ?? null;
    case 'set':
      map.set(command.key, command.value);
      return null;
    case 'delete':
      map.delete(command.key);
      return null;
    case 'keys':
      return Array.from(map.keys());
    case 'values':
      return Array.from(map.values());
  }
}

/** Starts the loopback server that holds the fake gateways' files and messages in memory. */
export async function startFakeServer(options: FakeServerOptions): Promise<FakeServer> {
  const { port, onSms, onPush } = options;
  const maps = new Map<string, Map<string, unknown>>();

  async function handleRequest(request: IncomingMessage): Promise<unknown> {
    if (request.method === 'DELETE') {
      maps.clear();
      return null;
    }

    const command = (await json(request)) as MapCommand;
    if (command.operation === 'set') {
      if (command.mapName === SMS_MAP_NAME) onSms?.(command.value as SmsMessage);
      if (command.mapName === PUSH_MAP_NAME) onPush?.(command.value as PushMessage);
    }
    const map = maps.get(command.mapName) ?? new Map<string, unknown>();
    maps.set(command.mapName, map);
    return executeCommand(map, command);
  }

  // With no idle timeout, the server never closes a connection that a client is about to reuse.
  const server = createServer({ keepAliveTimeout: 0 }, (request, response) => {
    handleRequest(request).then(
      (result) => response.end(JSON.stringify(result)),
      (error: unknown) => response.writeHead(500).end(String(error)),
    );
  });
  await assertPortFree(port, 'fake gateway server');
  await once(server.listen(port, LOOPBACK_HOST), 'listening');

  return {
    url: `http://${LOOPBACK_HOST}:${port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
