import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../../lib/overlays/useAnnouncement';
import { colors, radii, sizes, spacing } from '../../lib/theme';
import { AppText } from './AppText';

export interface FieldFrameProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

/** The label, the bordered box and the error or hint that every form field has. */
export function FieldFrame({
  label,
  isLabelHidden,
  hint,
  error,
  containerStyle,
  isFocused,
  children,
}: FieldFrameProps & { isFocused?: boolean; children: ReactNode }): ReactElement {
  return (
    <View style={[styles.field, containerStyle]}>
      {!isLabelHidden && (
        <AppText variant="label" color="muted" aria-hidden>
          {label}
        </AppText>
      )}
      <View style={styles.box}>
        <View style={[styles.border, isFocused && styles.focused, Boolean(error) && styles.invalid]} />
        {children}
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <AppText variant="caption" color="subtle">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <AppText variant="label" color="danger" role="alert">
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingHorizontal: 14,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
  // Drawn as an overlay, so that its width can change without moving the text.
  border: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  focused: { borderWidth: 2, borderColor: colors.accent },
  invalid: { borderWidth: 2, borderColor: colors.danger },
});
