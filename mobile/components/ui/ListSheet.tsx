import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCurrentSheet } from '../../lib/overlays/sheetContext';
import { useAnnouncement } from '../../lib/overlays/useAnnouncement';
import { spacing } from '../../lib/theme';
import { GroupedList, type GroupedListProps } from './GroupedList';
import { IconButton } from './IconButton';
import { FooterBar } from './ScreenLayout';
import { ScreenTitle } from './ScreenTitle';
import { SheetFrame } from './SheetFrame';

interface ListSheetProps<Item> extends GroupedListProps<Item> {
  title: string;
  subtitle?: string;
  /** Stays above the list. */
  searchField?: ReactNode;
  footer?: ReactNode;
}

/** A full-height sheet around a `GroupedList`, for pickers. Open it with `openSheet`. */
export function ListSheet<Item>({
  title,
  subtitle,
  searchField,
  footer,
  ...listProps
}: ListSheetProps<Item>): ReactElement {
  const { closeSheet } = useCurrentSheet();
  const insets = useSafeAreaInsets();
  const renderScrollComponent = useBottomSheetScrollableCreator();
  useAnnouncement(title);
  return (
    <SheetFrame isFullHeight>
      <View style={styles.header}>
        <ScreenTitle
          variant="smallTitle"
          title={title}
          subtitle={subtitle}
          action={<IconButton icon="x" label="Fechar" onPress={closeSheet} />}
        />
        {searchField}
      </View>
      <View style={[styles.list, !footer && { marginBottom: insets.bottom }]}>
        {/* The sheet has no height on its first layout. In normal flow the list could grow and render every row. */}
        <View style={StyleSheet.absoluteFill}>
          <GroupedList {...listProps} renderScrollComponent={renderScrollComponent} />
        </View>
      </View>
      {footer ? <FooterBar bottomInset={insets.bottom}>{footer}</FooterBar> : null}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  list: { flex: 1 },
});
