import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export const DOUBLE_TAP_MS = 350;
const GUARD_SIZE = 64;

interface PagePoint {
  pageX: number;
  pageY: number;
}

/** Blocks taps around a point for `DOUBLE_TAP_MS`. */
export const BlockTapsContext = createContext<((point: PagePoint) => void) | null>(null);

/** Keeps the second tap of a double tap from pressing whatever the first one brought under the finger. */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const [point, setPoint] = useState<PagePoint | null>(null);

  useEffect(() => {
    if (!point) return;
    const timeoutId = setTimeout(() => setPoint(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timeoutId);
  }, [point]);

  return (
    <BlockTapsContext value={setPoint}>
      {children}
      {point && <View collapsable={false} style={[styles.guard, { left: point.pageX, top: point.pageY }]} />}
    </BlockTapsContext>
  );
}

const styles = StyleSheet.create({
  guard: { position: 'absolute', width: GUARD_SIZE, height: GUARD_SIZE, margin: -GUARD_SIZE / 2 },
});
