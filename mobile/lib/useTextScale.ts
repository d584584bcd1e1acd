import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from './theme';

/** Returns the scale of the app's text. The system's `fontScale` reaches 3.57 on iOS, past `MAX_FONT_SCALE`. */
export function useTextScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
