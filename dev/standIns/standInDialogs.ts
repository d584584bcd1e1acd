import type { CalendarDate } from '@freguesia/domain/calendarDate';
import type { ConfirmationRequest, DatePickerDialogProps, Services } from '@freguesia/mobile/lib/services';
import { useEffect } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface OpenConfirmation extends ConfirmationRequest {
  onClose(isConfirmed: boolean): void;
}

export interface OpenDialogs {
  confirmation: OpenConfirmation | null;
  datePicker: DatePickerDialogProps | null;
}

export interface DialogControls {
  /** The system dialogs that are waiting for an answer. The browser preview draws them. */
  openDialogs: StoreApi<OpenDialogs>;
  /** Every confirmation requested, oldest first. */
  confirmations: ConfirmationRequest[];
  answerConfirmation(isConfirmed: boolean): void;
  /** Null cancels the dialog. Throws when `date` is one that the system's picker would not offer. */
  pickDate(date: CalendarDate | null): void;
}

interface StandInDialogs {
  requestConfirmation: Services['device']['requestConfirmation'];
  DatePickerDialog: Services['DatePickerDialog'];
  controls: DialogControls;
}

export function createStandInDialogs(): StandInDialogs {
  const openDialogs = createStore<OpenDialogs>(() => ({ confirmation: null, datePicker: null }));
  const confirmations: ConfirmationRequest[] = [];

  async function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
    confirmations.push(request);
    const isConfirmed = await new Promise<boolean>((resolve) => {
      openDialogs.setState({ confirmation: { ...request, onClose: resolve } });
    });
    openDialogs.setState({ confirmation: null });
    return isConfirmed;
  }

  function DatePickerDialog(props: DatePickerDialogProps): null {
    useEffect(() => {
      openDialogs.setState({ datePicker: props });
      return () => openDialogs.setState({ datePicker: null });
    }, [props]);
    return null;
  }

  function answerConfirmation(isConfirmed: boolean): void {
    const { confirmation } = openDialogs.getState();
    if (!confirmation) throw new Error('answerConfirmation needs an open confirmation dialog');
    confirmation.onClose(isConfirmed);
  }

  function pickDate(date: CalendarDate | null): void {
    const { datePicker } = openDialogs.getState();
    if (!datePicker) throw new Error('pickDate needs an open date picker dialog');
    const { minimumDate, maximumDate } = datePicker;
    if (date && (date < (minimumDate ?? date) || date > (maximumDate ?? date))) {
      throw new RangeError(`date must be in [${minimumDate}, ${maximumDate}], received ${date}`);
    }
    datePicker.onClose(date);
  }

  return {
    requestConfirmation,
    DatePickerDialog,
    controls: { openDialogs, confirmations, answerConfirmation, pickDate },
  };
}
