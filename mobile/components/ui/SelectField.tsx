import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../lib/theme';
import { AppText } from './AppText';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Touchable, type PressHandler } from './Touchable';

interface SelectFieldProps extends FieldFrameProps {
  /** Null shows "Escolher". */
  valueText: string | null;
  icon?: IconName;
  onPress: PressHandler;
}

/** A field that opens a picker. */
export function SelectField({ valueText, icon, onPress, ...frameProps }: SelectFieldProps): ReactElement {
  const text = valueText ?? 'Escolher';
  return (
    <FieldFrame {...frameProps}>
      <Touchable aria-label={`${frameProps.label}: ${text}`} onPress={onPress} style={styles.button}>
        {icon && <Icon name={icon} size={17} />}
        <AppText variant="input" color={valueText ? 'text' : 'subtle'} style={styles.value}>
          {text}
        </AppText>
        {!icon && <Icon name="chevron-down" size={18} color="subtle" />}
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flex: 1 },
});
