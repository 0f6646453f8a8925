import { EventEmitter } from 'node:events';

import { act } from '@testing-library/react-native/pure';

import { type DeviceSettings, deviceSettings } from '@/dev/fakes/device/settings';
import type { Coordinates, DevicePosition } from '@/domain/geo';
import type { Language } from '@/domain/languages';
import type { PushData } from '@/domain/push';

import { CENTER } from '../locations';

type DeviceEvent = 'appState' | 'connection' | 'position' | 'pushTap' | 'pushToken' | 'speechEnd';

function createDeviceState() {
  return {
    locale: { languageCode: 'en', languageScriptCode: null as string | null },
    position: { ...CENTER, isMocked: false } as DevicePosition,
    isConnected: true,
    pushToken: 'push-token-1',
    pushChannelName: null as string | null,
    unreportedPushTaps: [] as PushData[],
    /** Base64 images by URI, from the camera and the gallery. */
    cacheFiles: new Map<string, string>(),
    /** Base64 content by file name. */
    documentFiles: new Map<string, string>(),
    openedUrls: [] as string[],
    openedSettings: [] as ('app' | 'location')[],
    utterances: [] as { text: string; language: Language }[],
    isSpeaking: false,
    clipboardText: '',
    wakeLockCount: 0,
  };
}

const events = new EventEmitter();

/** The state of the fake phone. It survives a restart of the app, and is reset before each test. */
export const device = createDeviceState();

export function resetDevice() {
  Object.assign(device, createDeviceState());
  deviceSettings.setState({ ...deviceSettings.getInitialState(), locationPermission: 'granted' });
}

export function addDeviceListener(event: DeviceEvent, listener: (value) => void) {
  events.on(event, listener);
  return () => void events.off(event, listener);
}

export function emitDeviceEvent(event: DeviceEvent, value?: unknown) {
  act(() => void events.emit(event, value));
}

export function getDeviceSettings() {
  return deviceSettings.getState();
}

/** The app is not notified, as on a phone. */
export function setDeviceSettings(changes: Partial<DeviceSettings>) {
  deviceSettings.setState(changes);
}

export function moveDevice({ lat, lng }: Coordinates, { isMocked = false } = {}) {
  device.position = { lat, lng, isMocked };
  emitDeviceEvent('position', device.position);
}

export function moveToBackground() {
  emitDeviceEvent('appState', 'background');
}

export function returnToForeground() {
  emitDeviceEvent('appState', 'active');
}

/** A tap before `startApp` is the tap that starts the app. */
export function tapPush(data: PushData) {
  device.unreportedPushTaps.push(data);
  emitDeviceEvent('pushTap');
}

export function rotatePushToken(token: string) {
  device.pushToken = token;
  emitDeviceEvent('pushToken', token);
}

export function finishSpeech() {
  device.isSpeaking = false;
  events.emit('speechEnd');
}
