export type { EmulatorPorts } from './firebase-config';
export { assertPortFree, LOOPBACK_HOST } from './prerequisites';
export { type EmulatorOptions, type Emulators, startEmulators } from './start-emulators';
export { exitOnStartupError, StartupError } from './startup-error';
