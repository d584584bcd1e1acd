import type { PhoneServices } from '@freguesia/mobile/adapters/phoneServices';
import type { Clock, DeviceContact, ResizedPhoto } from '@freguesia/mobile/lib/services';
import { TextInput } from 'react-native';
import { DEMO_CONTACTS } from './demoContacts';
import type { FailureInjector } from './failureInjector';
import { createStandInContacts } from './standInContacts';
import { createStandInDialogs, type DialogControls } from './standInDialogs';
import { createStandInNotifications, type NotificationControls } from './standInNotifications';
import { DEFAULT_PERMISSIONS, type Permissions } from './standInPermissions';
import { createStandInSharing, type SharingRecords } from './standInSharing';

export interface PhoneOptions {
  permissions?: Partial<Permissions>;
  /** Defaults to `DEMO_CONTACTS`. */
  contacts?: DeviceContact[];
  /** Stands in for the camera and the photo library. Null is a cancellation. */
  choosePhoto(): Promise<ResizedPhoto | null>;
}

export interface PhoneControls extends SharingRecords, NotificationControls, DialogControls {
  contacts: DeviceContact[];
  /** The calls to `DeviceService` that have no result, oldest first. */
  deviceCalls: ('openSystemSettings' | 'playSuccessHaptic')[];
  /** Sets the photo that the next `recoverPendingPhoto` returns. */
  setPendingPhoto(photo: ResizedPhoto): void;
  setFailing: FailureInjector['setFailing'];
}

/** Returns in-memory stand-ins for the services that only a phone has. */
export function createStandInPhone(
  { permissions: initialPermissions, contacts = DEMO_CONTACTS, choosePhoto }: PhoneOptions,
  clock: Clock,
  failures: FailureInjector,
): { services: PhoneServices; controls: PhoneControls } {
  const permissions = { ...DEFAULT_PERMISSIONS, ...initialPermissions };
  const notifications = createStandInNotifications(permissions, clock);
  const sharing = createStandInSharing(failures);
  const dialogs = createStandInDialogs();
  const deviceCalls: PhoneControls['deviceCalls'] = [];
  const pendingPhotos: ResizedPhoto[] = [];

  const services: PhoneServices = {
    photos: {
      async pickPhoto(source) {
        failures.throwIfFailing('photos');
        if (source === 'camera' && permissions.camera === 'denied') return { status: 'denied' };
        const photo = await choosePhoto();
        return photo ? { status: 'picked', photo } : { status: 'cancelled' };
      },
      recoverPendingPhoto: async () => pendingPhotos.pop() ?? null,
    },
    contacts: createStandInContacts(contacts, permissions, failures),
    notifications: notifications.service,
    sharing: sharing.service,
    device: {
      requestConfirmation: dialogs.requestConfirmation,
      async openSystemSettings() {
        deviceCalls.push('openSystemSettings');
      },
      playSuccessHaptic: () => deviceCalls.push('playSuccessHaptic'),
    },
    DatePickerDialog: dialogs.DatePickerDialog,
    SheetTextInput: TextInput,
  };

  const controls: PhoneControls = {
    ...sharing.records,
    ...notifications.controls,
    ...dialogs.controls,
    contacts,
    deviceCalls,
    setPendingPhoto: (photo) => pendingPhotos.push(photo),
    setFailing: failures.setFailing,
  };
  return { services, controls };
}
