import { getMonthName, MONTH_NAMES } from '@freguesia/domain/dateFormat';
import { capitalizeText } from '@freguesia/domain/text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EMPTY_BIRTHDAY, type BirthdayValues } from '../../lib/customers/customerFormSchema';
import { useSheets } from '../../lib/overlays/sheetContext';
import { sizes, spacing } from '../../lib/theme';
import { useTextScale } from '../../lib/useTextScale';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldFrame';
import { OptionSheet } from '../ui/OptionSheet';
import { SelectField } from '../ui/SelectField';
import { TextField } from '../ui/TextField';

const MONTH_OPTIONS = MONTH_NAMES.map((name, index) => ({ value: index + 1, label: capitalizeText(name) }));
/** Minimum widths at the default text size. With large text the year wraps to its own line. */
const FIELD_WIDTHS = { day: 56, month: 132, year: 80 };

interface BirthdayFieldsProps {
  value: BirthdayValues;
  error?: string;
  onChange(value: BirthdayValues): void;
}

export function BirthdayFields({ value, error, onChange }: BirthdayFieldsProps): ReactElement {
  const { openSheet } = useSheets();
  const fontScale = useTextScale();
  const isEmpty = value.dayText === '' && value.month === null && value.yearText === '';

  function openMonthOptions(): void {
    openSheet(
      <OptionSheet
        label="Mês do aniversário"
        options={MONTH_OPTIONS}
        value={value.month}
        onChange={(month) => onChange({ ...value, month })}
      />,
    );
  }

  return (
    <View role="group" aria-label="Aniversário" style={styles.group}>
      <View style={styles.heading}>
        <AppText variant="bodyStrong">Aniversário</AppText>
        {!isEmpty && (
          <Button
            variant="link"
            size="small"
            label="Limpar"
            accessibilityLabel="Limpar aniversário"
            onPress={() => onChange(EMPTY_BIRTHDAY)}
          />
        )}
      </View>
      <View style={styles.fields}>
        <TextField
          label="Dia"
          kind="integer"
          value={value.dayText}
          onChangeText={(dayText) => onChange({ ...value, dayText })}
          containerStyle={[styles.field, { flexBasis: FIELD_WIDTHS.day * fontScale }]}
        />
        <SelectField
          label="Mês"
          valueText={value.month === null ? null : capitalizeText(getMonthName(value.month))}
          onPress={openMonthOptions}
          containerStyle={[styles.field, { flexBasis: FIELD_WIDTHS.month * fontScale }]}
        />
        <TextField
          label="Ano"
          kind="integer"
          value={value.yearText}
          onChangeText={(yearText) => onChange({ ...value, yearText })}
          containerStyle={[styles.field, { flexBasis: FIELD_WIDTHS.year * fontScale }]}
        />
      </View>
      {error ? (
        <FieldError message={error} />
      ) : (
        <AppText variant="caption" color="subtle">
          Se não souber o ano, deixe em branco.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  field: { flexGrow: 1 },
});
