import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, type ColorName, type Tone } from '../../lib/theme';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Touchable, type PressHandler } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: PressHandler;
  color?: ColorName;
  /** Draws a filled circle behind the icon. */
  tone?: Tone;
  disabled?: boolean;
  isRepeatable?: boolean;
}

export function IconButton({ icon, label, color, tone, ...touchableProps }: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} {...touchableProps} style={styles.button}>
      {tone ? (
        <IconCircle icon={icon} tone={tone} size={sizes.touchTarget} />
      ) : (
        <Icon name={icon} size={24} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
