export type MapCommand = { mapName: string } & (
  | { operation: 'get' | 'delete'; key: string }
  | { operation: 'set'; key: string; value: unknown }
  | { operation: 'keys' | 'values' }
);

/** A `Map` in the fake server's memory. Each function runs in its own process, so none can hold it. */
export interface RemoteMap<T> {
  get(key: string): Promise<T | null>;
  set(key: string, value: T): Promise<void>;
  delete(key: string): Promise<void>;
  keys(): Promise<string[]>;
  /** Resolves to the values in insertion order. */
  values(): Promise<T[]>;
}

async function sendRequest<Result>(serverUrl: string, request: RequestInit): Promise<Result> {
  const response = await fetch(serverUrl, request);
  const body = await response.text();
  if (!response.ok) throw new Error(`the fake server returned status ${response.status}: ${body}`);
  return JSON.parse(body);
}

export function createRemoteMap<T>(serverUrl: string, mapName: string): RemoteMap<T> {
  function sendCommand<Result>(command: MapCommand): Promise<Result> {
    return sendRequest(serverUrl, { method: 'POST', body: JSON.stringify(command) });
  }

  return {
    get: (key) => sendCommand({ mapName, operation: 'get', key }),
    set: (key, value) => sendCommand({ mapName, operation: 'set', key, value }),
    delete: (key) => sendCommand({ mapName, operation: 'delete', key }),
    keys: () => sendCommand({ mapName, operation: 'keys' }),
    values: () => sendCommand({ mapName, operation: 'values' }),
  };
}

export function clearRemoteMaps(serverUrl: string): Promise<void> {
  return sendRequest(serverUrl, { method: 'DELETE' });
}
