export * from './lifecycle';
export { advanceTime, holdTimers, shiftClock } from './clock';
export { expectConsoleOutput } from './console-output';
export * from './device';
export { createImageFile, deviceServices } from './device-services';
export { setAirplaneMode, setFirestoreConnected } from './firestore-connection';
export * from './flows';
export * from './interactions';
export * from './requests';
