import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../lib/theme';
import { Button } from '../ui/Button';
import { ListRow, type ListRowProps } from '../ui/ListRow';

interface TodayRowProps extends Omit<ListRowProps, 'action'> {
  actionLabel: string;
  onAction(): void;
}

// Screen widths in points at 100% text. Below each, that part would leave too little room for the name.
const MIN_WIDTH_FOR_PICTURE = 350;
const MIN_WIDTH_FOR_INLINE_ACTION = 270;

/** A row that opens its record, with its one action beside or under it. */
export function TodayRow({ actionLabel, onAction, leading, ...rowProps }: TodayRowProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  const button = (
    <Button
      variant="soft"
      size="small"
      label={actionLabel}
      accessibilityLabel={`${actionLabel} ${rowProps.title}`}
      onPress={onAction}
    />
  );
  if (scaledWidth >= MIN_WIDTH_FOR_INLINE_ACTION)
    return <ListRow {...rowProps} leading={scaledWidth >= MIN_WIDTH_FOR_PICTURE && leading} action={button} />;

  return (
    <>
      <ListRow {...rowProps} leading={leading} />
      <View style={styles.stackedAction}>{button}</View>
    </>
  );
}

const styles = StyleSheet.create({ stackedAction: { paddingHorizontal: 14, paddingBottom: spacing.md } });
