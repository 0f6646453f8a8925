import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type { ComponentType, Ref } from 'react';

import type { Coordinates, DevicePosition } from '@/domain/geo';
import type { Language } from '@/domain/languages';
import type { PushData } from '@/domain/push';
import type { CalendarDate } from '@/domain/time';

export type Unsubscribe = () => void;

/** `undetermined` means that the system prompt can still be shown. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PermissionService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export interface OperatorConfig {
  /** In a format that a `tel:` URL accepts. */
  supportPhone: string;
  supportEmail: string;
  /** The payout time that the app promises. */
  payoutWorkingDays: number;
}

export interface LocationService extends PermissionService {
  /** Resolves to whether the phone's location services are switched on. */
  isEnabled(): Promise<boolean>;
  /** Resolves to whether the permission covers only an approximate location. */
  isApproximate(): Promise<boolean>;
  /** May never settle: the caller applies a timeout. */
  getPosition(): Promise<DevicePosition>;
  watchPosition(
    distanceMeters: number,
    onPosition: (position: DevicePosition) => void,
  ): Promise<Unsubscribe>;
}

export interface ViewfinderHandle {
  /** Resolves to the URI of a temporary image file. */
  takePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  facing: 'front' | 'back';
  /** `takePhoto` must not be called before this. */
  onReady(): void;
  onError(): void;
}

export interface CameraService extends PermissionService {
  /** Fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

export interface ImagePickerService {
  /** Resolves to the URI of a temporary image file, or to null when the user cancels. */
  pickImage(): Promise<string | null>;
  /** Resolves to the image that was picked while Android had terminated the app, or to null. */
  getPendingImage(): Promise<string | null>;
}

export interface PhotoService {
  /** Resolves to a base64 JPEG within `MAX_PHOTO_EDGE_PX` and `MAX_PHOTO_BYTES`. */
  compressPhoto(uri: string): Promise<string>;
  /** Deletes the temporary files of the camera and the image picker. */
  deleteOriginals(): Promise<void>;
}

/** Files that survive a restart and the clearing of the cache directory. */
export interface FileService {
  writeFile(fileName: string, base64: string): Promise<void>;
  /** Resolves to the content in base64, or to null when the file does not exist. */
  readFile(fileName: string): Promise<string | null>;
  /** Succeeds when the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
}

export interface NetworkService {
  /** Calls `onChange` with the current state, then after each change. */
  watchConnection(onChange: (isConnected: boolean) => void): Unsubscribe;
}

export interface PushService extends PermissionService {
  /** Creates or renames the Android channel, without which Android 13 shows no permission prompt. */
  createChannel(channelName: string): Promise<void>;
  getToken(): Promise<string>;
  watchToken(onToken: (token: string) => void): Unsubscribe;
  /** Reports each tap once, including the tap that started the app. */
  watchTaps(onTap: (data: PushData) => void): Unsubscribe;
}

export interface SpeechService {
  /** Resolves when the speech ends or is stopped. */
  speakText(text: string, language: Language): Promise<void>;
  stopSpeaking(): Promise<void>;
}

export interface LinkService {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  /** Opens the screen that has the phone's location switch. */
  openLocationSettings(): Promise<void>;
}

export interface MapViewProps {
  pickup: Coordinates;
  drop: Coordinates | null;
}

export interface DatePickerProps {
  value: CalendarDate;
  maximumDate: CalendarDate;
  labels: { title: string; confirm: string; cancel: string };
  onConfirm(date: CalendarDate): void;
  onCancel(): void;
}

/** What an entry point hands to the app: the backend, and all that needs a phone. */
export interface Services {
  firebase: FirebaseClient;
  operator: OperatorConfig;
  location: LocationService;
  camera: CameraService;
  imagePicker: ImagePickerService;
  photos: PhotoService;
  files: FileService;
  network: NetworkService;
  push: PushService;
  speech: SpeechService;
  links: LinkService;
  /** Fills its parent, with both pins in view. */
  MapView: ComponentType<MapViewProps>;
  /** A modal dialog that is open while it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
}
