import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../lib/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface StepperProps {
  /** Completes "Aumentar …" and "Diminuir …" for screen readers. */
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  onChange(value: number): void;
  suffix?: string;
  /** Fills a `FieldFrame` instead of drawing its own border. */
  isInField?: boolean;
}

const HIT_SLOP = { left: 5, right: 5, top: 3, bottom: 3 };

export function Stepper({
  label,
  value,
  minimum,
  maximum,
  onChange,
  suffix = '',
  isInField,
}: StepperProps): ReactElement {
  return (
    <View style={[styles.stepper, isInField ? styles.inField : styles.pill]}>
      <Touchable
        isRepeatable
        aria-label={`Diminuir ${label}`}
        disabled={value <= minimum}
        hitSlop={HIT_SLOP}
        onPress={() => onChange(value - 1)}
        style={styles.button}
      >
        <Icon name="minus" size={16} />
      </Touchable>
      <AppText variant="button" align="center" aria-live="polite" style={styles.value}>
        {value + suffix}
      </AppText>
      <Touchable
        isRepeatable
        aria-label={`Aumentar ${label}`}
        disabled={value >= maximum}
        hitSlop={HIT_SLOP}
        onPress={() => onChange(value + 1)}
        style={styles.button}
      >
        <Icon name="plus" size={16} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  pill: { borderRadius: radii.pill, borderWidth: 1, borderColor: colors.buttonBorder },
  inField: { flex: 1, marginHorizontal: -8 },
  button: {
    width: sizes.touchTarget - HIT_SLOP.left - HIT_SLOP.right,
    height: sizes.touchTarget - HIT_SLOP.top - HIT_SLOP.bottom,
    alignItems: 'center',
    justifyContent: 'center',
  },
  value: { minWidth: 18 },
});
