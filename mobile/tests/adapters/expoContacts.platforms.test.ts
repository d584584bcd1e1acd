import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { Platform } from 'react-native';
import { expoContacts } from '../../adapters/expoContacts';

jest.mock('expo-contacts', () => ({
  Contact: { getAllDetails: jest.fn() },
  ContactField: { FULL_NAME: 'fullName', PHONES: 'phones', BIRTHDAY: 'birthday', DATES: 'dates' },
  requestPermissionsAsync: jest.fn(),
}));

async function readContact(fields: object) {
  jest.mocked(Contact.getAllDetails).mockResolvedValue([{ id: '1', fullName: 'Ana', phones: [], ...fields }]);
  return (await expoContacts.listContacts())[0];
}

function buildBirthdayFields(date: object) {
  const anniversary = { label: 'anniversary', date: { day: 1, month: 1 } };
  return Platform.select({ ios: { birthday: date }, android: { dates: [anniversary, { label: 'birthday', date }] } });
}

test.each([
  ['granted', { granted: true }],
  ['limited', { granted: true, accessPrivileges: 'limited' }],
  ['denied', { granted: false, accessPrivileges: 'none' }],
])('requestPermission returns %s', async (expectedPermission, response) => {
  jest.mocked(requestPermissionsAsync).mockResolvedValue(response);

  expect(await expoContacts.requestPermission()).toBe(expectedPermission);
});

test("listContacts asks only for names, phones and the platform's birthday field", async () => {
  await readContact({});

  const birthdayField = Platform.select({ ios: 'birthday', android: 'dates' });
  expect(Contact.getAllDetails).toHaveBeenLastCalledWith(['fullName', 'phones', birthdayField]);
});

test('listContacts puts mobile numbers first', async () => {
  const phones = [{ label: 'home', number: '3456-0100' }, { label: 'work' }, { label: 'mobile', number: '97654-0100' }];

  expect((await readContact({ phones })).phoneTexts).toEqual(['97654-0100', '3456-0100']);
});

test.each([
  [1981, 1981],
  [undefined, null],
  [1604, null],
])('listContacts reads the birth year %s as %s', async (year, expectedYear) => {
  const contact = await readContact(buildBirthdayFields({ day: 31, month: 12, year }));

  expect(contact.birthday).toEqual({ day: 31, month: 12, year: expectedYear });
});

test('listContacts returns a contact that has no details', async () => {
  expect(await readContact({ fullName: null, phones: null })).toEqual({
    id: '1',
    name: '',
    phoneTexts: [],
    birthday: null,
  });
});
