import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../lib/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type PressHandler } from './Touchable';
import { useIsCompactLayout } from './useIsCompactLayout';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: PressHandler;
  icon?: IconName;
  role?: 'radio' | 'checkbox' | 'button';
  /** Shares the row's width with the other chips, for a choice in a form. */
  isStretched?: boolean;
}

/** Brings the 38-point chip to a 44-point target. */
const HIT_SLOP = 3;

export function Chip({ label, isSelected, onPress, icon, role = 'radio', isStretched }: ChipProps): ReactElement {
  const isCompact = useIsCompactLayout();
  const color = isSelected ? 'inverse' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={HIT_SLOP}
      onPress={onPress}
      style={[styles.chip, isCompact && styles.compact, isStretched && styles.stretched, isSelected && styles.selected]}
    >
      <AppText variant="label" color={color}>
        {label}
      </AppText>
      {icon && <Icon name={icon} size={15} color={color} />}
    </Touchable>
  );
}

/** One line of chips that scrolls from edge to edge of a padded screen. */
export function ChipScroller({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

export interface OptionGroupProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: NoInfer<Value>): unknown;
}

/** A single choice. It wraps, unless it is inside a `ChipScroller`. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isStretched,
}: OptionGroupProps<Value> & Pick<ChipProps, 'isStretched'>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          isStretched={isStretched}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 38,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  compact: { paddingHorizontal: 10 },
  stretched: { flexGrow: 1, justifyContent: 'center', minWidth: sizes.touchTarget, paddingHorizontal: 6 },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -HIT_SLOP },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: HIT_SLOP },
});
