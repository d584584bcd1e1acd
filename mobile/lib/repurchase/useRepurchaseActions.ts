import type { CalendarDate } from '@freguesia/domain/calendarDate';
import { formatShortDate } from '@freguesia/domain/dateFormat';
import type { UndoableChange } from '../account/mutationDrafts';
import { useSaveMutation } from '../account/useSaveMutation';
import { useToday } from '../useToday';
import { formatDayCount } from './repurchaseLabels';
import {
  buildDismissalChange,
  buildIntervalChange,
  buildReminderChange,
  buildRestoreChange,
  buildSnoozeChange,
  type RepurchaseTarget,
} from './repurchaseMutations';

/** Each action offers "Desfazer". */
interface RepurchaseActions {
  recordReminder(target: RepurchaseTarget): Promise<void>;
  snoozeProducts(target: RepurchaseTarget, untilDate: CalendarDate): Promise<void>;
  dismissProducts(target: RepurchaseTarget): Promise<void>;
  restoreProducts(target: RepurchaseTarget): Promise<void>;
  saveInterval(target: RepurchaseTarget, intervalDays: number | null): Promise<void>;
}

export function useRepurchaseActions(onSaved?: () => void): RepurchaseActions {
  const saveMutation = useSaveMutation();
  const today = useToday();

  async function saveChange({ drafts, undo }: UndoableChange, successMessage: string): Promise<void> {
    if (await saveMutation(drafts, { successMessage, undo })) onSaved?.();
  }

  return {
    recordReminder: (target) => saveChange(buildReminderChange(target, today), 'Lembrete anotado'),
    snoozeProducts: (target, untilDate) =>
      saveChange(buildSnoozeChange(target, untilDate), `Adiada até ${formatShortDate(untilDate, today)}`),
    dismissProducts: (target) => saveChange(buildDismissalChange(target), 'Produto tirado da lista'),
    restoreProducts: (target) => saveChange(buildRestoreChange(target), 'Vamos lembrar de novo'),
    saveInterval: (target, intervalDays) =>
      saveChange(
        buildIntervalChange(target, intervalDays),
        intervalDays === null ? 'Voltou à duração do produto' : `Agora dura ${formatDayCount(intervalDays)}`,
      ),
  };
}
