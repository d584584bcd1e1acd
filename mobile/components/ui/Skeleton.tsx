import { useEffect, type ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { colors, radii } from '../../lib/theme';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

/** A pulsing placeholder. Reanimated stops the pulse when the phone asks for reduced motion. */
export function Skeleton({ height, width = '100%', radius = radii.card }: SkeletonProps): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true)), [opacity]);
  return (
    <Animated.View
      aria-hidden
      style={{ width, height, opacity, borderRadius: radius, backgroundColor: colors.border }}
    />
  );
}
