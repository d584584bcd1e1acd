import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, type ColorName } from '../../lib/theme';

interface ProgressBarProps {
  label: string;
  /** Clamped to [0, 1]. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({ label, fraction, color = 'accent' }: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', borderRadius: radii.pill, backgroundColor: colors.inset },
  fill: { height: 6, borderRadius: radii.pill },
});
