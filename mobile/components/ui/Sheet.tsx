import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../lib/overlays/useAnnouncement';
import { spacing } from '../../lib/theme';
import { ScreenTitle } from './ScreenTitle';
import { SheetFrame } from './SheetFrame';

interface SheetProps {
  title?: string;
  subtitle?: string;
  /** Asks before discarding typed text. */
  hasChanges?: boolean;
  children: ReactNode;
}

/** A bottom sheet as tall as its content, which scrolls when it does not fit. Open it with `openSheet`. */
export function Sheet({ title, subtitle, hasChanges, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  useAnnouncement(title);
  return (
    <SheetFrame hasChanges={hasChanges}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View style={[styles.content, { paddingBottom: spacing.lg + insets.bottom }]}>
          {title ? <ScreenTitle variant="smallTitle" title={title} subtitle={subtitle} /> : null}
          {children}
        </View>
      </BottomSheetScrollView>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
