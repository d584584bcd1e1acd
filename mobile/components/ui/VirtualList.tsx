import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../lib/theme';
import { useContentBottomPadding } from './ScreenLayout';

export interface VirtualListProps<Item> extends Omit<
  FlashListProps<Item>,
  'ListHeaderComponent' | 'ListEmptyComponent'
> {
  /** Scrolls with the list. Its children are evenly spaced. */
  header?: ReactNode;
  emptyState?: ReactElement;
}

// By default FlashList keeps the visible rows in position, which would hide a new first row or scroll on a search.
const SCROLL_ANCHORING = { disabled: true };

/** A FlashList with the screen's padding and keyboard behavior. */
export function VirtualList<Item>({ header, emptyState, ...listProps }: VirtualListProps<Item>): ReactElement {
  const paddingBottom = useContentBottomPadding();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={emptyState}
      {...listProps}
    />
  );
}

/** The `ItemSeparatorComponent` of a list of cards. */
export function CardSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.md },
  separator: { height: spacing.md },
});
