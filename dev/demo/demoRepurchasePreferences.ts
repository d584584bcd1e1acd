import { addDays, type CalendarDate } from '@freguesia/domain/calendarDate';
import { buildNewRepurchasePreference, type RepurchasePreference } from '@freguesia/domain/documents/customer';
import { DEMO_PRODUCT_REFS } from './demoCatalog';

export function buildDemoRepurchasePreferences(today: CalendarDate): RepurchasePreference[] {
  const preferences = [
    // Snoozed.
    {
      customerId: 'katia-moura',
      productRef: DEMO_PRODUCT_REFS.bodyLotion,
      snoozedSaleId: 'sale-katia-moura-50',
      snoozedUntilDate: addDays(today, 10),
    },
    // Reminded, and still in the cooldown.
    {
      customerId: 'simone-araujo',
      productRef: DEMO_PRODUCT_REFS.hairMask,
      remindedSaleId: 'sale-simone-araujo-63',
      reminderDates: [addDays(today, -2)],
    },
    // Reminded, and due again after the cooldown.
    {
      customerId: 'helena-duarte',
      productRef: DEMO_PRODUCT_REFS.nightCream,
      remindedSaleId: 'sale-helena-duarte-86',
      reminderDates: [addDays(today, -9)],
    },
    // Reminded, and then bought.
    { customerId: 'sonia-alves', productRef: DEMO_PRODUCT_REFS.soapBox, reminderDates: [addDays(today, -1)] },
    { customerId: 'vera-campos', productRef: DEMO_PRODUCT_REFS.nightCream, reminderDates: [addDays(today, -3)] },
  ];
  return preferences.map(buildNewRepurchasePreference);
}
