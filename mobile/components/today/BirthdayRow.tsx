import { formatCount } from '@freguesia/domain/text';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useSheets } from '../../lib/overlays/sheetContext';
import { routes } from '../../lib/routes';
import type { BirthdayEntry } from '../../lib/today/todayData';
import { buildBirthdayMessage } from '../../lib/today/todayLabels';
import { MessageSheet } from '../messages/MessageSheet';
import { SyncMark } from '../sync/SyncMark';
import { Avatar } from '../ui/Avatar';
import { TodayRow } from './TodayRow';

export function BirthdayRow({ entry: { customer, age } }: { entry: BirthdayEntry }): ReactElement {
  const { openSheet } = useSheets();
  return (
    <TodayRow
      leading={<Avatar id={customer.id} name={customer.name} />}
      title={customer.name}
      titleMark={<SyncMark collection="customers" documentId={customer.id} />}
      subtitle={age === null ? 'Faz aniversário' : `Faz ${formatCount(age, 'ano', 'anos')}`}
      onPress={() => router.navigate(routes.customer(customer.id))}
      actionLabel="Dar parabéns"
      onAction={() =>
        openSheet(
          <MessageSheet title="Dar parabéns" recipient={customer} initialText={buildBirthdayMessage(customer.name)} />,
        )
      }
    />
  );
}
