import { sumBy } from '@freguesia/domain/arrays';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, spacing, type ColorName } from '../../lib/theme';
import { useTextScale } from '../../lib/useTextScale';
import { AppText } from './AppText';
import { Card } from './Card';

export interface Stat {
  label: string;
  value: string;
  color?: ColorName;
}

// Average glyph widths in points, rounded up.
const LABEL_CHARACTER_WIDTH = 6.6;
const VALUE_CHARACTER_WIDTH = 8.8;

/** Returns whether `stats` fit side by side in a card, at this screen width and text size. */
function useStatsFitInRow(stats: readonly Stat[]): boolean {
  const { width } = useWindowDimensions();
  const textScale = useTextScale();
  const textWidth = sumBy(stats, ({ label, value }) =>
    Math.max(label.length * LABEL_CHARACTER_WIDTH, value.length * VALUE_CHARACTER_WIDTH),
  );
  return textWidth * textScale + stats.length * spacing.lg <= width - 2 * spacing.lg;
}

/** Two or three figures in columns, or one per line when the columns would cut them. */
export function StatsCard({ stats }: { stats: readonly Stat[] }): ReactElement {
  const fitsInRow = useStatsFitInRow(stats);
  return (
    <Card style={fitsInRow ? styles.columns : styles.lines}>
      {stats.map(({ label, value, color }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={fitsInRow ? [styles.column, index > 0 && styles.divided] : styles.line}
        >
          <AppText variant="caption" color="muted">
            {label}
          </AppText>
          <AppText variant="section" color={color} style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: 0, paddingHorizontal: 0, paddingVertical: spacing.md },
  column: { flexGrow: 1, alignItems: 'center', gap: 1 },
  divided: { borderLeftWidth: 1, borderColor: colors.border },
  lines: { gap: spacing.xs, paddingVertical: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.md },
  value: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
