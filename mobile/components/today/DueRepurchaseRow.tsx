import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useSheets } from '../../lib/overlays/sheetContext';
import type { RepurchaseCard } from '../../lib/repurchase/repurchaseCards';
import { routes } from '../../lib/routes';
import { describeRepurchase } from '../../lib/today/todayLabels';
import { useToday } from '../../lib/useToday';
import { ReminderSheet } from '../repurchase/ReminderSheet';
import { ProductPhoto } from '../ui/ProductPhoto';
import { TodayRow } from './TodayRow';

export function DueRepurchaseRow({ card }: { card: RepurchaseCard }): ReactElement {
  const today = useToday();
  const { openSheet } = useSheets();
  return (
    <TodayRow
      leading={<ProductPhoto url={card.closestPurchase.product?.thumbnailUrl} size={40} />}
      title={card.customer.name}
      subtitle={describeRepurchase(card, today)}
      onPress={() => router.navigate(routes.customer(card.customer.id))}
      actionLabel="Lembrar"
      onAction={() => openSheet(<ReminderSheet card={card} />)}
    />
  );
}
