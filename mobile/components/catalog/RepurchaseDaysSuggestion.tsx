import { suggestRepurchaseDays } from '@freguesia/domain/repurchase/suggestedRepurchaseDays';
import type { ReactElement } from 'react';
import { formatDayCount } from '../../lib/repurchase/repurchaseLabels';
import { Notice } from '../ui/Notice';

interface RepurchaseDaysSuggestionProps {
  name: string;
  category: string | null;
  daysText: string;
  onAccept(daysText: string): void;
}

/** Offers the usual duration while the field is blank. The name counts too: a soap can be in the category "Corpo". */
export function RepurchaseDaysSuggestion({
  name,
  category,
  daysText,
  onAccept,
}: RepurchaseDaysSuggestionProps): ReactElement | null {
  const dayCount = suggestRepurchaseDays(`${category ?? ''} ${name}`);
  if (dayCount === null || daysText.trim() !== '') return null;
  return (
    <Notice
      icon="repeat"
      message={`Produtos assim costumam durar ${formatDayCount(dayCount)}.`}
      action={{ label: `Usar ${formatDayCount(dayCount)}`, onPress: () => onAccept(String(dayCount)) }}
    />
  );
}
