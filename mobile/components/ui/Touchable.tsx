import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

/** While a returned promise is pending, further presses are ignored, so a double tap acts once. */
export type PressHandler = () => unknown;

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode | ((isPending: boolean) => ReactNode);
}

/** A local save ends sooner, so it shows no spinner. */
const PENDING_DELAY_MS = 250;

/** The base of every control: a button role, pressed feedback and the double-tap guard. */
export function Touchable({ onPress, style, children, ...props }: TouchableProps): ReactElement {
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function handlePress(): Promise<void> {
    if (isPendingRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;

    isPendingRef.current = true;
    const timeoutId = setTimeout(() => setIsPending(true), PENDING_DELAY_MS);
    try {
      await result;
    } finally {
      clearTimeout(timeoutId);
      isPendingRef.current = false;
      setIsPending(false);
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
