import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../lib/theme';
import { Button } from '../ui/Button';
import { ListRow, type ListRowProps } from '../ui/ListRow';

interface TodayRowProps extends Omit<ListRowProps, 'action'> {
  actionLabel: string;
  onAction(): void;
}

/** The screen width, in points at 100% text, below which a button beside the name would cut it. */
const MIN_INLINE_ACTION_WIDTH = 310;

/** A row that opens its record, with its one action beside or under it. */
export function TodayRow({ actionLabel, onAction, ...rowProps }: TodayRowProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const button = (
    <Button
      variant="soft"
      size="small"
      label={actionLabel}
      accessibilityLabel={`${actionLabel} ${rowProps.title}`}
      onPress={onAction}
    />
  );
  if (width / fontScale >= MIN_INLINE_ACTION_WIDTH) return <ListRow {...rowProps} action={button} />;

  return (
    <>
      <ListRow {...rowProps} />
      <View style={styles.stackedAction}>{button}</View>
    </>
  );
}

const styles = StyleSheet.create({ stackedAction: { paddingHorizontal: 14, paddingBottom: spacing.md } });
