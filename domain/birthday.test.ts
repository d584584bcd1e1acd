import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateAgeInYear, getBirthdayDate, getNextBirthdayDate, isValidBirthday } from './birthday';

const LEAP_DAY = { birthDay: 29, birthMonth: 2, birthYear: null };
const NO_BIRTHDAY = { birthDay: null, birthMonth: null, birthYear: null };

test('isValidBirthday accepts 29 February without a year', () => {
  assert.equal(isValidBirthday(LEAP_DAY), true);
});

test('isValidBirthday rejects 29 February of a common year', () => {
  assert.equal(isValidBirthday({ ...LEAP_DAY, birthYear: 1990 }), false);
});

test('isValidBirthday rejects 31 April', () => {
  assert.equal(isValidBirthday({ birthDay: 31, birthMonth: 4, birthYear: null }), false);
});

test('getBirthdayDate moves 29 February to 28 February in a common year', () => {
  assert.equal(getBirthdayDate(LEAP_DAY, 2027), '2027-02-28');
});

test('getBirthdayDate keeps 29 February in a leap year', () => {
  assert.equal(getBirthdayDate(LEAP_DAY, 2028), '2028-02-29');
});

test('getNextBirthdayDate returns startDate when it is the birthday', () => {
  assert.equal(getNextBirthdayDate(LEAP_DAY, '2027-02-28'), '2027-02-28');
});

test('getNextBirthdayDate moves to the next year after the birthday', () => {
  assert.equal(getNextBirthdayDate(LEAP_DAY, '2027-03-01'), '2028-02-29');
});

test('getNextBirthdayDate returns null without a birthday', () => {
  assert.equal(getNextBirthdayDate(NO_BIRTHDAY, '2027-03-01'), null);
});

test('calculateAgeInYear subtracts birthYear', () => {
  assert.equal(calculateAgeInYear({ ...LEAP_DAY, birthYear: 1992 }, 2027), 35);
});

test('calculateAgeInYear returns null without birthYear', () => {
  assert.equal(calculateAgeInYear(LEAP_DAY, 2027), null);
});
