import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../lib/theme';
import { Button } from '../ui/Button';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { useIsCompactLayout, useScaledWidth } from '../ui/useIsCompactLayout';

interface TodayRowProps extends Omit<ListRowProps, 'action'> {
  actionLabel: string;
  onAction(): void;
}

/** Below this scaled width, a button beside the name would leave it too little room. */
const MIN_WIDTH_FOR_INLINE_ACTION = 270;

/** A row that opens its record, with its one action beside or under it. */
export function TodayRow({ actionLabel, onAction, leading, ...rowProps }: TodayRowProps): ReactElement {
  const scaledWidth = useScaledWidth();
  const isCompact = useIsCompactLayout();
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
    return <ListRow {...rowProps} leading={!isCompact && leading} action={button} />;

  return (
    <>
      <ListRow {...rowProps} leading={leading} />
      <View style={styles.stackedAction}>{button}</View>
    </>
  );
}

const styles = StyleSheet.create({ stackedAction: { paddingHorizontal: 14, paddingBottom: spacing.md } });
