import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { sizes, spacing, type ColorName } from '../../lib/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type PressHandler } from './Touchable';
import { useIsCompactLayout } from './useIsCompactLayout';

export interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked' | 'aria-label'> {
  title: string;
  titleColor?: ColorName;
  /** A small mark after the title, such as `SyncMark`. */
  titleMark?: ReactNode;
  subtitle?: string;
  subtitleColor?: ColorName;
  leading?: ReactNode;
  /** Content at the end of the row. A pressable row without it or `action` shows a chevron; null hides that. */
  trailing?: ReactNode;
  /** A control of its own at the end. It is a sibling of the row's button, so that screen readers reach both. */
  action?: ReactNode;
  onPress?: PressHandler;
  disabled?: boolean;
}

export function ListRow({
  title,
  titleColor,
  titleMark,
  subtitle,
  subtitleColor = 'muted',
  leading,
  trailing,
  action,
  onPress,
  ...touchableProps
}: ListRowProps): ReactElement {
  const isCompact = useIsCompactLayout();
  const contentStyle = [styles.content, isCompact && styles.compactContent];
  const hasChevron = onPress !== undefined && trailing === undefined && !action;
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong" color={titleColor} numberOfLines={isCompact ? 3 : 2}>
            {title}
          </AppText>
          {titleMark}
        </View>
        {subtitle ? (
          <AppText variant="caption" color={subtitleColor} numberOfLines={3}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {hasChevron && <Icon name="chevron-right" color="subtle" />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable {...touchableProps} onPress={onPress} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: 14 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingVertical: 11,
  },
  compactContent: { gap: spacing.sm },
  texts: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  trailing: { alignItems: 'flex-end', gap: 2 },
});
