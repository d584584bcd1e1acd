import { formatInteger } from '@freguesia/domain/text';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Section } from '../ui/Section';

interface TodaySectionProps<Item> {
  title: string;
  items: readonly Item[];
  /** Must set the row's `key`. */
  renderRow(item: Item): ReactElement;
  /** The screen that "see all" opens. Without it, the other rows unfold in place. */
  listRoute?: string;
}

const VISIBLE_ROW_COUNT = 3;

/** The first rows of `items`, with their count and "see all". It shows nothing without items. */
export function TodaySection<Item>({
  title,
  items,
  renderRow,
  listRoute,
}: TodaySectionProps<Item>): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length === 0) return null;

  const visibleItems = isExpanded ? items : items.slice(0, VISIBLE_ROW_COUNT);
  const linkLabel = items.length === 1 ? 'Ver lista' : `Ver as ${formatInteger(items.length)}`;
  const hasLink = listRoute !== undefined || visibleItems.length < items.length;
  return (
    <Section
      title={title}
      trailing={
        hasLink && (
          <Button
            variant="link"
            size="small"
            label={linkLabel}
            accessibilityLabel={`${linkLabel}: ${title}`}
            onPress={() => (listRoute ? router.navigate(listRoute) : setIsExpanded(true))}
          />
        )
      }
    >
      <RowGroup>{visibleItems.map(renderRow)}</RowGroup>
    </Section>
  );
}
