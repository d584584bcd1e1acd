import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../lib/theme';
import { Skeleton } from '../ui/Skeleton';

const TILE_COUNT = 4;

export function ProductGridSkeleton(): ReactElement {
  const tileWidth = Math.floor((useWindowDimensions().width - 2 * spacing.lg - spacing.md) / 2);
  return (
    <View style={styles.grid}>
      {Array.from({ length: TILE_COUNT }, (_, index) => (
        <View key={index} style={[styles.tile, { width: tileWidth }]}>
          <Skeleton height={tileWidth} />
          <Skeleton height={14} width="85%" />
          <Skeleton height={14} width="45%" />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xl },
  tile: { gap: spacing.sm },
});
