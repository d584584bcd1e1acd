import type { CalendarDate } from '@freguesia/domain/calendarDate';
import type { CallableName, CallableRequest, CallableResponse } from '@freguesia/domain/callableApi';
import type { ComponentType, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import type { SyncTransport } from './sync/syncTransport';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
}

export interface ConnectivityService {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AuthService {
  /** Returns the account id. Rejects with the `CodedError` `unreachable`. */
  signInWithToken(token: string): Promise<string>;
  signOut(): Promise<void>;
  /** Calls `listener` once the stored user is restored, which a stalled network delays, then on each change. */
  subscribe(listener: (accountId: string | null) => void): Unsubscribe;
}

/** Rejects with a `CodedError<CallableErrorCode>`. */
export type CallFunction = <Name extends CallableName>(
  name: Name,
  request: CallableRequest<Name>,
) => Promise<CallableResponse<Name>>;

/** A JPEG on the phone. */
export interface MediaFile {
  uri: string;
  readBytes(): Promise<Uint8Array>;
}

export interface MediaStore {
  /** Stores `file` and returns its URL. Rejects when offline. */
  put(key: string, file: MediaFile): Promise<string>;
  url(key: string): string;
  remove(key: string): Promise<void>;
}

/** A photo resized on the phone, without metadata. */
export interface ResizedPhoto {
  fullSize: MediaFile;
  thumbnail: MediaFile;
}

export type PhotoPickResult = { status: 'picked'; photo: ResizedPhoto } | { status: 'cancelled' | 'denied' };

export interface PhotoService {
  pickPhoto(source: 'camera' | 'library'): Promise<PhotoPickResult>;
  /** Returns the photo that was being picked when Android ended the activity, if any. */
  recoverPendingPhoto(): Promise<ResizedPhoto | null>;
}

export interface DeviceContact {
  id: string;
  name: string;
  /** As saved in the address book, mobile numbers first. */
  phoneTexts: string[];
  birthday: { day: number; month: number; year: number | null } | null;
}

export interface ContactsService {
  requestPermission(): Promise<'granted' | 'limited' | 'denied'>;
  listContacts(): Promise<DeviceContact[]>;
  /** Opens the system picker that adds contacts to a limited permission. */
  extendLimitedAccess(): Promise<void>;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ScheduledNotification {
  id: string;
  /** Milliseconds since the Unix epoch. */
  timestamp: number;
  title: string;
  body: string;
  /** The app route that a tap opens. */
  route: string;
}

export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  listScheduled(): Promise<ScheduledNotification[]>;
  /** Replaces any scheduled notification with the same id. */
  schedule(notification: ScheduledNotification): Promise<void>;
  cancel(notificationIds: string[]): Promise<void>;
  /** Cancels scheduled notifications and removes displayed ones. */
  cancelAll(): Promise<void>;
  /** Calls `listener` on each tap, including the one that started the app. */
  subscribeToPresses(listener: (route: string) => void): Unsubscribe;
}

export interface TextFile {
  fileName: string;
  mimeType: string;
  text: string;
}

/** Each method rejects when the system cannot do it. */
export interface SharingService {
  openUrl(url: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Downloads the image at `photoUrl` and shares it as a file. */
  sharePhoto(photoUrl: string): Promise<void>;
  shareTextFile(file: TextFile): Promise<void>;
  copyText(text: string): Promise<void>;
}

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancelar". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface DeviceService {
  /** Shows the system's alert dialog and resolves to whether it was confirmed. */
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  playSuccessHaptic(): void;
}

export interface DatePickerDialogProps {
  title: string;
  initialDate: CalendarDate;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  /** Called once, with null when the dialog is cancelled. */
  onClose(date: CalendarDate | null): void;
}

/** Everything outside the app's own logic. An entry point builds it and passes it to `App`. */
export interface Services {
  /** `storeBaseUrl` has no trailing slash. */
  settings: { storeBaseUrl: string; supportEmail: string; appVersion: string };
  clock: Clock;
  /** Returns a random UUID. */
  createId(): string;
  storage: KeyValueStorage;
  connectivity: ConnectivityService;
  auth: AuthService;
  callFunction: CallFunction;
  createSyncTransport(accountId: string): SyncTransport;
  createMediaStore(accountId: string): MediaStore;
  photos: PhotoService;
  contacts: ContactsService;
  notifications: NotificationService;
  sharing: SharingService;
  device: DeviceService;
  /** Open while mounted. */
  DatePickerDialog: ComponentType<DatePickerDialogProps>;
  /** The text input that keeps a bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
}
