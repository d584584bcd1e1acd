import { formatWeekdayDate } from '@freguesia/domain/dateFormat';
import type { DatePickerDialogProps } from '@freguesia/mobile/lib/services';
import { useState, type ReactElement } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { OpenConfirmation, OpenDialogs } from '../standIns/standInDialogs';

function showModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

function ConfirmationDialog(props: OpenConfirmation): ReactElement {
  const { title, message, confirmLabel, cancelLabel = 'Cancelar', isDestructive, onClose } = props;
  return (
    <dialog
      ref={showModal}
      className="preview-dialog"
      role="alertdialog"
      aria-label={title}
      onCancel={() => onClose(false)}
    >
      <h2>{title}</h2>
      <p>{message}</p>
      <div className="actions">
        <button onClick={() => onClose(false)}>{cancelLabel}</button>
        <button className={isDestructive ? 'destructive' : 'primary'} onClick={() => onClose(true)}>
          {confirmLabel}
        </button>
      </div>
    </dialog>
  );
}

function DateDialog({ title, initialDate, minimumDate, maximumDate, onClose }: DatePickerDialogProps): ReactElement {
  const [date, setDate] = useState(initialDate);
  return (
    <dialog ref={showModal} className="preview-dialog" aria-label={title} onCancel={() => onClose(null)}>
      <h2>{title}</h2>
      <p>{date ? formatWeekdayDate(date) : 'Escolha uma data'}</p>
      <form action={() => onClose(date)}>
        <input
          type="date"
          aria-label="Data escolhida"
          required
          min={minimumDate}
          max={maximumDate ?? '9999-12-31'}
          defaultValue={initialDate}
          onChange={(event) => setDate(event.target.validity.valid ? event.target.value : '')}
        />
        <div className="actions">
          <button type="button" onClick={() => onClose(null)}>
            Cancelar
          </button>
          <button className="primary">OK</button>
        </div>
      </form>
    </dialog>
  );
}

/** Draws the dialogs that a phone's system would draw. */
export function PreviewDialogs({ openDialogs }: { openDialogs: StoreApi<OpenDialogs> }): ReactElement {
  const { confirmation, datePicker } = useStore(openDialogs);
  return (
    <>
      {confirmation && <ConfirmationDialog {...confirmation} />}
      {datePicker && <DateDialog {...datePicker} />}
    </>
  );
}
