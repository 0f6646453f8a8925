import { randomUUID } from 'node:crypto';

import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Button, Modal, TextInput, View } from 'react-native';

import { createFakePermission } from '@/dev/fakes/device/settings';
import { FAKE_OPERATOR } from '@/dev/fakes/operator';
import { getDistanceKm } from '@/domain/geo';
import type {
  DatePickerProps,
  LocationService,
  MapViewProps,
  PushService,
  Services,
  SpeechService,
  ViewfinderProps,
} from '@/lib/services';

import { createJpeg } from '../jpeg';

import { addDeviceListener, device, finishSpeech, getDeviceSettings } from './device';

/** Writes a JPEG with unique bytes to the cache directory, and returns its URI. */
export function createImageFile() {
  const uri = `file:///cache/${randomUUID()}.jpg`;
  device.cacheFiles.set(uri, createJpeg().toString('base64'));
  return uri;
}

function Viewfinder({ ref, facing, onReady }: ViewfinderProps) {
  const reportReady = useEffectEvent(onReady);
  useEffect(() => reportReady(), []);
  useImperativeHandle(ref, () => ({ takePhoto: async () => createImageFile() }));
  return <View testID={`${facing}-camera`} />;
}

function MapView(points: MapViewProps) {
  return <View testID="map" {...points} />;
}

function DatePicker({ value, labels, onConfirm, onCancel }: DatePickerProps) {
  return (
    <Modal>
      <TextInput aria-label={labels.title} value={value} onChangeText={onConfirm} />
      <Button accessibilityLabel={labels.cancel} title={labels.cancel} onPress={onCancel} />
    </Modal>
  );
}

function createLocation(): LocationService {
  return {
    ...createFakePermission('locationPermission'),
    isApproximate: async () => getDeviceSettings().isLocationApproximate,
    isEnabled: async () => getDeviceSettings().isLocationEnabled,
    async getPosition() {
      const { isLocationEnabled, locationPermission } = getDeviceSettings();
      if (isLocationEnabled && locationPermission === 'granted') return device.position;
      throw new Error(
        `isLocationEnabled is ${isLocationEnabled}, permission is ${locationPermission}`,
      );
    },
    async watchPosition(distanceMeters, onPosition) {
      let reportedPosition = device.position;
      return addDeviceListener('position', (position) => {
        if (getDistanceKm(reportedPosition, position) * 1000 < distanceMeters) return;
        reportedPosition = position;
        onPosition(position);
      });
    },
  };
}

function createPush(): PushService {
  return {
    ...createFakePermission('pushPermission'),
    createChannel: async (channelName) => void (device.pushChannelName = channelName),
    getToken: async () => device.pushToken,
    watchToken: (onToken) => addDeviceListener('pushToken', onToken),
    watchTaps(onTap) {
      const reportTaps = () => device.unreportedPushTaps.splice(0).forEach((data) => onTap(data));
      reportTaps();
      return addDeviceListener('pushTap', reportTaps);
    },
  };
}

function createSpeech(): SpeechService {
  return {
    speakText(text, language) {
      device.utterances.push({ text, language });
      device.isSpeaking = true;
      return new Promise((resolve) => {
        const unsubscribe = addDeviceListener('speechEnd', () => resolve(unsubscribe()));
      });
    },
    stopSpeaking: async () => finishSpeech(),
  };
}

function createDeviceServices(): Omit<Services, 'firebase'> {
  return {
    operator: { ...FAKE_OPERATOR },
    location: createLocation(),
    camera: { ...createFakePermission('cameraPermission'), Viewfinder },
    imagePicker: { pickImage: async () => createImageFile(), getPendingImage: async () => null },
    photos: {
      deleteOriginals: async () => device.cacheFiles.clear(),
      async compressPhoto(uri) {
        const base64 = device.cacheFiles.get(uri);
        if (base64 === undefined) throw new Error(`no file exists at ${uri}`);
        return base64;
      },
    },
    files: {
      writeFile: async (fileName, base64) => void device.documentFiles.set(fileName, base64),
      readFile: async (fileName) => device.documentFiles.get(fileName) ?? null,
      deleteFile: async (fileName) => void device.documentFiles.delete(fileName),
    },
    network: {
      watchConnection(onChange) {
        onChange(device.isConnected);
        return addDeviceListener('connection', onChange);
      },
    },
    push: createPush(),
    speech: createSpeech(),
    links: {
      openUrl: async (url) => void device.openedUrls.push(url),
      openAppSettings: async () => void device.openedSettings.push('app'),
      openLocationSettings: async () => void device.openedSettings.push('location'),
    },
    MapView,
    DatePicker,
  };
}

/** Each service is created again before each test, so a `jest.spyOn` needs no restore. */
export const deviceServices = createDeviceServices();

export function resetDeviceServices() {
  Object.assign(deviceServices, createDeviceServices());
}
