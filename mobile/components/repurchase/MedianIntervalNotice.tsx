import type { Customer } from '@freguesia/domain/documents/customer';
import type { ReactElement } from 'react';
import { formatDayCount } from '../../lib/repurchase/repurchaseLabels';
import type { ProductUsage } from '../../lib/repurchase/repurchaseSelectors';
import { useRepurchaseActions } from '../../lib/repurchase/useRepurchaseActions';
import { Notice } from '../ui/Notice';

interface MedianIntervalNoticeProps {
  customer: Customer;
  usage: ProductUsage;
  onSaved?(): void;
}

/** Shows the customer's observed interval, with one tap to adopt it. */
export function MedianIntervalNotice({ customer, usage, onSaved }: MedianIntervalNoticeProps): ReactElement | null {
  const { saveInterval } = useRepurchaseActions(onSaved);
  const { medianIntervalDays } = usage;
  if (medianIntervalDays === null) return null;

  const action = {
    label: `Usar ${medianIntervalDays}`,
    onPress: () => saveInterval({ customer, purchases: [usage] }, medianIntervalDays),
  };
  return (
    <Notice
      icon="repeat"
      message={`Costuma comprar a cada ${formatDayCount(medianIntervalDays)}`}
      action={medianIntervalDays === usage.intervalDays ? undefined : action}
    />
  );
}
