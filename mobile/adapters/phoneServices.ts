import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence, type Persistence, type ReactNativeAsyncStorage } from 'firebase/auth';
import { Platform } from 'react-native';
import type { Services } from '../lib/services';
import { AndroidDatePickerDialog } from './AndroidDatePickerDialog';
import { expoContacts } from './expoContacts';
import { expoPhotos } from './expoPhotos';
import { IosDatePickerDialog } from './IosDatePickerDialog';
import { nativeDevice } from './nativeDevice';
import { nativeSharing } from './nativeSharing';
import { createNotifeeNotifications } from './notifeeNotifications';

// Only the SDK's React Native build exports it, and the published types describe the browser build.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export type PhoneServices = Pick<
  Services,
  'photos' | 'contacts' | 'notifications' | 'sharing' | 'device' | 'DatePickerDialog' | 'SheetTextInput'
>;

export function createAuthPersistence(): Persistence {
  return getReactNativePersistence(AsyncStorage);
}

/** Call it at the top level of an entry point: Android delivers a notification tap before any component mounts. */
export function createPhoneServices(): PhoneServices {
  return {
    photos: expoPhotos,
    contacts: expoContacts,
    notifications: createNotifeeNotifications(AsyncStorage),
    sharing: nativeSharing,
    device: nativeDevice,
    DatePickerDialog: Platform.OS === 'ios' ? IosDatePickerDialog : AndroidDatePickerDialog,
    // The library types its ref as possibly undefined, where React's convention is null.
    SheetTextInput: BottomSheetTextInput as Services['SheetTextInput'],
  };
}
