import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../lib/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type PressHandler } from './Touchable';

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
}

/** Brings the 38-point chip to a 44-point target. */
const HIT_SLOP = 3;

export function Chip({ label, isSelected, onPress, icon, role = 'radio' }: ChipProps): ReactElement {
  const color = isSelected ? 'inverse' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={HIT_SLOP}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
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
}: OptionGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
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
  selected: { borderColor: colors.text, backgroundColor: colors.text },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -HIT_SLOP },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: HIT_SLOP },
});
