import { use, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { CurrentSheetContext } from '../../lib/overlays/sheetContext';

/** Further presses are ignored until `DOUBLE_TAP_MS` after a returned promise settles, so a double tap acts once. */
export type PressHandler = () => unknown;

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode | ((isPending: boolean) => ReactNode);
}

/** A local save ends sooner, so it shows no spinner. */
const PENDING_DELAY_MS = 250;
/** A local save can end between the two taps. */
const DOUBLE_TAP_MS = 300;

/** The base of every control: a button role, pressed feedback and the double-tap guard. */
export function Touchable({ onPress, style, children, ...props }: TouchableProps): ReactElement {
  const sheet = use(CurrentSheetContext);
  const isLockedRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function handlePress(): Promise<void> {
    if (isLockedRef.current || sheet?.isCloseRequested()) return;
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
