import type { ContactsService, DeviceContact } from '@freguesia/mobile/lib/services';
import type { FailureInjector } from './failureInjector';
import type { Permissions } from './standInPermissions';

/** A limited permission starts with this many contacts, and each `extendLimitedAccess` adds as many. */
const LIMITED_CONTACT_COUNT = 3;

export function createStandInContacts(
  contacts: DeviceContact[],
  permissions: Permissions,
  failures: FailureInjector,
): ContactsService {
  let sharedContactCount = LIMITED_CONTACT_COUNT;
  return {
    requestPermission: async () => permissions.contacts,
    async listContacts() {
      failures.throwIfFailing('contacts');
      if (permissions.contacts === 'denied') throw new Error('listContacts needs the contacts permission');
      return permissions.contacts === 'limited' ? contacts.slice(0, sharedContactCount) : contacts;
    },
    async extendLimitedAccess() {
      sharedContactCount += LIMITED_CONTACT_COUNT;
    },
  };
}
