import type { DeviceContact } from '@freguesia/mobile/lib/services';
import { generateCustomer } from '../demo/generatedCustomers';
import { createRandom } from '../demo/random';

/** Demo data: an address book of up to 10,000 contacts, each with a number that no demo customer has. */
export function generateContacts(contactCount: number, seed = 1): DeviceContact[] {
  const random = createRandom(seed);
  return Array.from({ length: contactCount }, (_, index) => {
    const { name, birthDay, birthMonth, birthYear } = generateCustomer(random, index, 0);
    return {
      id: `contact-${index}`,
      name,
      phoneTexts: [`+55 (21) 97654-${String(index).padStart(4, '0')}`],
      birthday: birthDay && birthMonth ? { day: birthDay, month: birthMonth, year: birthYear } : null,
    };
  });
}
