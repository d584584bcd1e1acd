import { toCalendarDate, toLocalDate } from '@freguesia/domain/calendarDate';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { ButtonRow } from '../components/ui/ButtonRow';
import type { DatePickerDialogProps } from '../lib/services';
import { colors, radii, spacing } from '../lib/theme';
import { toPickerLimits } from './datePickerLimits';

/** iOS has a calendar view but no date dialog, so this puts the view in a modal with its own buttons. */
export function IosDatePickerDialog(props: DatePickerDialogProps): ReactElement {
  const { title, initialDate, onClose } = props;
  const [selectedDate, setSelectedDate] = useState(initialDate);
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent animationType="fade" onRequestClose={() => onClose(null)}>
      <Pressable accessible={false} onPress={() => onClose(null)} style={styles.backdrop} />
      <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }]}>
        <AppText role="heading" variant="section">
          {title}
        </AppText>
        <DateTimePicker
          mode="date"
          display="inline"
          locale="pt-BR"
          themeVariant="light"
          accentColor={colors.accent}
          value={toLocalDate(selectedDate)}
          {...toPickerLimits(props)}
          onValueChange={(_event, date) => setSelectedDate(toCalendarDate(date))}
          style={styles.calendar}
        />
        <ButtonRow>
          <Button label="Cancelar" variant="secondary" onPress={() => onClose(null)} />
          <Button label="Usar esta data" onPress={() => onClose(selectedDate)} />
        </ButtonRow>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.text, opacity: 0.4 },
  panel: {
    marginTop: 'auto',
    gap: spacing.sm,
    padding: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  calendar: { alignSelf: 'center' },
});
