/** A running set of emulators. */
export interface EmulatorTarget {
  projectId: string;
  host: string;
  ports: { auth: number; firestore: number; functions: number };
}

type EmulatorsConfig = Record<keyof EmulatorTarget['ports'], { host: string; port: number }>;

/** `emulators` is the section of that name in a Firebase config file. */
export function createEmulatorTarget(
  projectId: string,
  emulators: EmulatorsConfig,
): EmulatorTarget {
  const { auth, firestore, functions } = emulators;
  return {
    projectId,
    host: firestore.host,
    ports: { auth: auth.port, firestore: firestore.port, functions: functions.port },
  };
}
