import type { NotificationPermission } from '@freguesia/mobile/lib/services';

export interface Permissions {
  contacts: 'granted' | 'limited' | 'denied';
  camera: 'granted' | 'denied';
  notifications: NotificationPermission;
  /** What `notifications` becomes when it is requested while `undetermined`. */
  notificationPromptAnswer: 'granted' | 'denied';
}

export const DEFAULT_PERMISSIONS: Permissions = {
  contacts: 'granted',
  camera: 'granted',
  notifications: 'granted',
  notificationPromptAnswer: 'granted',
};
