import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../lib/theme';
import { AppText } from './AppText';
import { CardSegment } from './Card';
import { VirtualList, type VirtualListProps } from './VirtualList';

interface Group<Item> {
  /** Unique in the list. An empty title shows no heading. */
  title: string;
  items: readonly Item[];
}

type Row<Item> = { type: 'heading'; title: string } | { type: 'item'; item: Item; isFirst: boolean; isLast: boolean };

export interface GroupedListProps<Item> extends Pick<
  VirtualListProps<unknown>,
  'header' | 'emptyState' | 'ListFooterComponent' | 'renderScrollComponent'
> {
  groups: readonly Group<Item>[];
  /** Unique across all groups. */
  getKey(item: Item): string;
  renderRow(item: Item): ReactElement;
}

function flattenGroups<Item>(groups: readonly Group<Item>[]): Row<Item>[] {
  const rows: Row<Item>[] = [];
  for (const { title, items } of groups) {
    if (title && items.length > 0) rows.push({ type: 'heading', title });
    items.forEach((item, index) =>
      rows.push({ type: 'item', item, isFirst: index === 0, isLast: index === items.length - 1 }),
    );
  }
  return rows;
}

/** A virtualized list in which each group is a card of rows under a small heading. */
export function GroupedList<Item>({ groups, getKey, renderRow, ...listProps }: GroupedListProps<Item>): ReactElement {
  const rows = useMemo(() => flattenGroups(groups), [groups]);
  return (
    <VirtualList
      {...listProps}
      data={rows}
      getItemType={(row) => row.type}
      keyExtractor={(row) => (row.type === 'heading' ? `heading:${row.title}` : getKey(row.item))}
      renderItem={({ item: row, index }) =>
        row.type === 'heading' ? (
          <AppText
            variant="overline"
            color="muted"
            role="heading"
            style={[styles.heading, index === 0 && styles.firstHeading]}
          >
            {row.title}
          </AppText>
        ) : (
          <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
            {renderRow(row.item)}
          </CardSegment>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm, paddingHorizontal: 2 },
  firstHeading: { paddingTop: spacing.xs },
});
