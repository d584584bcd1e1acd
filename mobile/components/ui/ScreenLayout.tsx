import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../../lib/theme';

interface ScreenLayoutProps {
  /** Stays at the top, such as `NavigationBar`. */
  header?: ReactNode;
  /** Stays at the bottom, and rises with the keyboard. */
  footer?: ReactNode;
  /** On a tab, the tab bar covers the bottom inset. */
  isTab?: boolean;
  /** A `ScrollContent`, a `VirtualList` or a `GroupedList`. */
  children: ReactNode;
}

const FOOTER_HEIGHT = sizes.button + 2 * spacing.md;

/** The height of the home bar, when the screen's content scrolls under it. */
const BottomInsetContext = createContext(0);

/** Returns the padding after the last item of a screen's scrolling content. */
export function useContentBottomPadding(): number {
  return spacing.xl + useContext(BottomInsetContext);
}

export function ScreenLayout({ header, footer, isTab, children }: ScreenLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      <BottomInsetContext value={isTab || footer ? 0 : insets.bottom}>
        <View style={styles.body}>{children}</View>
      </BottomInsetContext>
      {footer ? (
        <KeyboardStickyView enabled={!isTab} offset={{ opened: insets.bottom }}>
          <FooterBar bottomInset={isTab ? 0 : insets.bottom}>{footer}</FooterBar>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

export function FooterBar({ bottomInset, children }: { bottomInset: number; children: ReactNode }): ReactElement {
  return <View style={[styles.footer, { paddingBottom: spacing.md + bottomInset }]}>{children}</View>;
}

/** Padded, evenly spaced content that scrolls, and keeps the focused field and its error above the footer. */
export function ScrollContent({ isCentered, children }: { isCentered?: boolean; children: ReactNode }): ReactElement {
  const paddingBottom = useContentBottomPadding();
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOOTER_HEIGHT + spacing.xxl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scroller}
    >
      <View style={[styles.content, { paddingBottom }, isCentered && styles.centered]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  scroller: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  centered: { justifyContent: 'center' },
});
