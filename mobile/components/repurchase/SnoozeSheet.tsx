import { addDays } from '@freguesia/domain/calendarDate';
import { getProductName } from '@freguesia/domain/repurchase/latestPurchases';
import type { ReactElement } from 'react';
import { usePickDate } from '../../lib/overlays/datePickerContext';
import { useCurrentSheet } from '../../lib/overlays/sheetContext';
import { getCardListingDate, type RepurchaseCard } from '../../lib/repurchase/repurchaseCards';
import { formatDayCount } from '../../lib/repurchase/repurchaseLabels';
import { useRepurchaseActions } from '../../lib/repurchase/useRepurchaseActions';
import { useToday } from '../../lib/useToday';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { RowGroup } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { ProductPhoto } from '../ui/ProductPhoto';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';

const SNOOZE_DAY_COUNTS = [7, 15, 30];

export function SnoozeSheet({ card }: { card: RepurchaseCard }): ReactElement {
  const { snoozeProducts, dismissProducts } = useRepurchaseActions(useCurrentSheet().closeSheet);
  const pickDate = usePickDate();
  const startDate = getCardListingDate(card, useToday());

  async function snoozeUntilPickedDate(): Promise<void> {
    const minimumDate = addDays(startDate, 1);
    const date = await pickDate({ title: 'Adiar até', initialDate: minimumDate, minimumDate });
    if (date) await snoozeProducts(card, date);
  }

  return (
    <Sheet title="Adiar por quanto tempo?" subtitle={`${card.customer.name} volta para a lista depois.`}>
      <ButtonRow>
        {SNOOZE_DAY_COUNTS.map((dayCount) => (
          <Button
            key={dayCount}
            variant="soft"
            size="medium"
            label={formatDayCount(dayCount)}
            onPress={() => snoozeProducts(card, addDays(startDate, dayCount))}
          />
        ))}
      </ButtonRow>
      <Button
        variant="secondary"
        size="medium"
        icon="calendar"
        label="Escolher a data"
        onPress={snoozeUntilPickedDate}
      />
      <Section title="Não usa mais?">
        <RowGroup>
          {card.purchases.map((purchase) => (
            <ListRow
              key={purchase.productRef}
              leading={<ProductPhoto url={purchase.product?.thumbnailUrl} size={40} />}
              title={getProductName(purchase)}
              subtitle="Parar de lembrar"
              aria-label={`Não usa mais ${getProductName(purchase)}`}
              trailing={<Icon name="x-circle" color="subtle" />}
              onPress={() => dismissProducts({ customer: card.customer, purchases: [purchase] })}
            />
          ))}
        </RowGroup>
      </Section>
    </Sheet>
  );
}
