import { useWindowDimensions } from 'react-native';
import { useTextScale } from '../../lib/useTextScale';

const MIN_REGULAR_WIDTH = 350;

/** Returns the screen's width divided by the text scale: 360 points at 130% hold as much text as 277 at 100%. */
export function useScaledWidth(): number {
  return useWindowDimensions().width / useTextScale();
}

/** Returns true on a small phone or with large text, where components give up spacing to keep their text whole. */
export function useIsCompactLayout(): boolean {
  return useScaledWidth() < MIN_REGULAR_WIDTH;
}
