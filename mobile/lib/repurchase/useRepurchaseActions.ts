import type { CalendarDate } from '@freguesia/domain/calendarDate';
import { formatShortDate } from '@freguesia/domain/dateFormat';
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
  type ReversibleChange,
} from './repurchaseMutations';

/** Each action offers "Desfazer", and resolves to whether it was saved. */
interface RepurchaseActions {
  recordReminder(target: RepurchaseTarget): Promise<boolean>;
  snoozeProducts(target: RepurchaseTarget, untilDate: CalendarDate): Promise<boolean>;
  dismissProducts(target: RepurchaseTarget): Promise<boolean>;
  restoreProducts(target: RepurchaseTarget): Promise<boolean>;
  saveInterval(target: RepurchaseTarget, intervalDays: number | null): Promise<boolean>;
}

export function useRepurchaseActions(): RepurchaseActions {
  const saveMutation = useSaveMutation();
  const today = useToday();

  function saveChange({ drafts, undo }: ReversibleChange, successMessage: string): Promise<boolean> {
    return saveMutation(drafts, { successMessage, undo });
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
