import type { CalendarDate } from '@freguesia/domain/calendarDate';
import { formatShortDate } from '@freguesia/domain/dateFormat';
import type { InstalmentPlan } from '@freguesia/domain/instalments';
import { MAX_INSTALMENT_COUNT } from '@freguesia/domain/limits';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PreviewInstalment } from '../../lib/saleForm/previewInstalments';
import { colors, radii, spacing } from '../../lib/theme';
import { useToday } from '../../lib/useToday';
import { AppText } from '../ui/AppText';
import { DateField } from '../ui/DateField';
import { FieldFrame } from '../ui/FieldFrame';
import { FieldRow } from '../ui/FieldRow';
import { MoneyText } from '../ui/MoneyText';
import { Stepper } from '../ui/Stepper';

interface InstalmentPlanFieldsProps {
  plan: InstalmentPlan;
  /** What `plan` results in. */
  instalments: readonly PreviewInstalment[];
  minimumDueDate?: CalendarDate;
  onChange(changes: Partial<InstalmentPlan>): void;
}

export function InstalmentPlanFields({
  plan,
  instalments,
  minimumDueDate,
  onChange,
}: InstalmentPlanFieldsProps): ReactElement {
  const today = useToday();
  return (
    <>
      <FieldRow>
        <FieldFrame label="Parcelas">
          <Stepper
            isInField
            label="parcelas"
            suffix="x"
            value={plan.instalmentCount}
            minimum={1}
            maximum={MAX_INSTALMENT_COUNT}
            onChange={(instalmentCount) => onChange({ instalmentCount })}
          />
        </FieldFrame>
        <DateField
          label="Primeiro vencimento"
          value={plan.firstDueDate}
          minimumDate={minimumDueDate}
          onChange={(firstDueDate) => onChange({ firstDueDate })}
        />
      </FieldRow>
      {instalments.length > 0 && (
        <View role="list" aria-label="Parcelas a receber" style={styles.schedule}>
          {instalments.map(({ instalmentNumber, dueDate, amountCents, ordinal = `${instalmentNumber}ª` }) => (
            <View key={instalmentNumber} role="listitem" accessible style={styles.instalment}>
              <AppText color="muted">{`${ordinal} · ${formatShortDate(dueDate, today)}`}</AppText>
              <MoneyText amountCents={amountCents} />
            </View>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  schedule: {
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.inset,
  },
  instalment: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
});
