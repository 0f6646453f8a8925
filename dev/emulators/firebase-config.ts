import { readFile } from 'node:fs/promises';

/** The Firebase CLI's default port for each server that it starts. */
const DEFAULT_PORTS = {
  auth: 9099,
  firestore: 8080,
  firestoreWebsocket: 9150,
  functions: 5001,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
};

export type EmulatorPorts = typeof DEFAULT_PORTS;

export interface FirebaseConfig {
  functions: { source: string };
  emulators: Partial<Record<string, { port?: number; websocketPort?: number }>>;
}

export async function readJsonFile<T>(filePath: string): Promise<T> {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

export function getEmulatorPorts({ emulators }: FirebaseConfig): EmulatorPorts {
  const ports = Object.entries(DEFAULT_PORTS).map(([name, defaultPort]) => [
    name,
    emulators[name]?.port ?? defaultPort,
  ]);
  return {
    ...Object.fromEntries(ports),
    firestoreWebsocket: emulators.firestore?.websocketPort ?? DEFAULT_PORTS.firestoreWebsocket,
  };
}
