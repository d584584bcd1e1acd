import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastContext, type Toast } from '../../lib/overlays/toastContext';
import { colors, radii, sizes, spacing } from '../../lib/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 88;

/** Shows one toast at a time above `children`, sheets included. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(
      () => setToast(null),
      toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [toast]);

  function runAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <KeyboardStickyView
          style={[styles.position, !toast.action && styles.passive, { bottom: insets.bottom + BOTTOM_OFFSET }]}
        >
          <View role="status" style={[styles.toast, toast.isError && styles.error]}>
            <Icon name={toast.isError ? 'alert-circle' : 'check-circle'} size={18} color="inverse" />
            <AppText variant="bodyMedium" color="inverse" style={styles.message}>
              {toast.message}
            </AppText>
            {toast.action && (
              <Touchable onPress={runAction} style={styles.action}>
                <AppText variant="bodyStrong" color={toast.isError ? 'inverse' : 'accentLight'}>
                  {toast.action.label}
                </AppText>
              </Touchable>
            )}
          </View>
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  passive: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.input,
    backgroundColor: colors.text,
    boxShadow: '0 6px 20px rgba(28, 25, 23, 0.25)',
  },
  error: { backgroundColor: colors.danger },
  message: { flex: 1, paddingVertical: 14 },
  action: {
    justifyContent: 'center',
    alignItems: 'flex-end',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
  },
});
