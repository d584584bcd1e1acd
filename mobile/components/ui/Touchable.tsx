import { use, useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { CurrentSheetContext } from '../../lib/overlays/sheetContext';
import { BlockTapsContext, DOUBLE_TAP_MS } from './DoubleTapGuard';

/** Further presses are ignored until `DOUBLE_TAP_MS` after a returned promise settles, so a double tap acts once. */
export type PressHandler = () => unknown;

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  onPress: PressHandler;
  /** For a control that is tapped several times in a row on purpose, such as a stepper. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode | ((isPending: boolean) => ReactNode);
}

/** A local save ends sooner, so it shows no spinner. */
const PENDING_DELAY_MS = 250;

/** The base of every control: a button role, pressed feedback and the double-tap guard. */
export function Touchable({ onPress, isRepeatable, style, children, ...props }: TouchableProps): ReactElement {
  const sheet = use(CurrentSheetContext);
  const blockTaps = use(BlockTapsContext);
  const isLockedRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function handlePress(event?: GestureResponderEvent): Promise<void> {
    if (isLockedRef.current || sheet?.isCloseRequested()) return;
    // A press by a screen reader or a keyboard has no position.
    const { pageX, pageY } = event?.nativeEvent ?? {};
    if (pageX && pageY && !isRepeatable) blockTaps?.({ pageX, pageY });

    const result = onPress();
    if (!(result instanceof Promise)) return;

    isLockedRef.current = true;
    const timeoutId = setTimeout(() => setIsPending(true), PENDING_DELAY_MS);
    try {
      await result;
    } finally {
      clearTimeout(timeoutId);
      setIsPending(false);
      setTimeout(() => (isLockedRef.current = false), DOUBLE_TAP_MS);
    }
  }

  return (
    <Pressable
      role="button"
      {...props}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    >
      {typeof children === 'function' ? children(isPending) : children}
    </Pressable>
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.4 } });
