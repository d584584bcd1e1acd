import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { describeListEntry } from '../../lib/customers/customerLabels';
import type { CustomerListEntry, CustomerListOptions } from '../../lib/customers/customerList';
import { routes } from '../../lib/routes';
import { useToday } from '../../lib/useToday';
import { SyncMark } from '../sync/SyncMark';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { MoneyText } from '../ui/MoneyText';

interface CustomerRowProps {
  entry: CustomerListEntry;
  options: CustomerListOptions;
}

/** Returns undefined when she has no status, which leaves the row's chevron. */
function renderStatus({ balance, isDueForRepurchase }: CustomerListEntry): ReactElement | undefined {
  if (balance.toReceiveCents > 0) {
    return (
      <>
        <MoneyText amountCents={balance.toReceiveCents} />
        {balance.overdueCents > 0 ? <Badge label="Em atraso" tone="danger" /> : <Badge label="Em aberto" />}
      </>
    );
  }
  return isDueForRepurchase ? <Badge label="Hora de repor" tone="warning" /> : undefined;
}

export function CustomerRow({ entry, options }: CustomerRowProps): ReactElement {
  const today = useToday();
  const { id, name } = entry.customer;

  return (
    <ListRow
      title={name}
      titleMark={<SyncMark collection="customers" documentId={id} />}
      subtitle={describeListEntry(entry, options, today)}
      leading={<Avatar id={id} name={name} />}
      trailing={renderStatus(entry)}
      onPress={() => router.navigate(routes.customer(id))}
    />
  );
}
