import { Contact, ContactField, requestPermissionsAsync, type ContactDetails } from 'expo-contacts';
import { Platform } from 'react-native';
import type { ContactsService, DeviceContact } from '../lib/services';

type ContactRecord = { id: string } & Partial<Pick<ContactDetails, 'fullName' | 'phones' | 'birthday' | 'dates'>>;

/** Android rejects the `birthday` field, and keeps a birthday among the labelled dates. */
const BIRTHDAY_FIELD = Platform.OS === 'ios' ? ContactField.BIRTHDAY : ContactField.DATES;
/** An address book synced from iCloud holds the year 1604 for a birthday saved without one. */
const UNKNOWN_YEAR = 1604;

function readBirthday({ birthday, dates }: ContactRecord): DeviceContact['birthday'] {
  const date = birthday ?? dates?.find(({ label }) => label === 'birthday')?.date;
  if (!date) return null;
  return { day: date.day, month: date.month, year: date.year && date.year !== UNKNOWN_YEAR ? date.year : null };
}

function readPhoneTexts(record: ContactRecord): string[] {
  const phones = record.phones ?? [];
  const mobilePhones = phones.filter(({ label }) => label === 'mobile');
  const otherPhones = phones.filter(({ label }) => label !== 'mobile');
  return [...mobilePhones, ...otherPhones].flatMap(({ number }) => (number ? [number] : []));
}

function toDeviceContact(record: ContactRecord): DeviceContact {
  return {
    id: record.id,
    name: record.fullName ?? '',
    phoneTexts: readPhoneTexts(record),
    birthday: readBirthday(record),
  };
}

export const expoContacts: ContactsService = {
  async requestPermission() {
    const { granted, accessPrivileges } = await requestPermissionsAsync();
    if (!granted) return 'denied';
    return accessPrivileges === 'limited' ? 'limited' : 'granted';
  },
  async listContacts() {
    const records = await Contact.getAllDetails([ContactField.FULL_NAME, ContactField.PHONES, BIRTHDAY_FIELD]);
    return records.map(toDeviceContact);
  },
  async extendLimitedAccess() {
    await Contact.presentAccessPicker();
  },
};
