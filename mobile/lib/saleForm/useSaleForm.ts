import type { Sale } from '@freguesia/domain/documents/sale';
import { useState } from 'react';
import { useSignedInAccount } from '../account/syncHooks';
import { useSaveMutation } from '../account/useSaveMutation';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import { useShowToast } from '../overlays/toastContext';
import { useServices } from '../servicesContext';
import type { MutationDraft } from '../sync/syncState';
import { calculateKeptPaidCents } from './editCommands';
import type { SaleDraft } from './saleDraft';
import type { SaveContext } from './saleFormMutations';
import { validateDraft, type DraftErrors } from './validateDraft';

interface SaleFormOptions {
  buildInitialDraft(): SaleDraft;
  editedSale: Sale | null;
  buildMutation(draft: SaleDraft, context: SaveContext): MutationDraft;
  onSaved(draft: SaleDraft): void;
}

export interface SaleForm {
  draft: SaleDraft;
  editedSale: Sale | null;
  errors: DraftErrors;
  /** Both apply to the latest draft, so a sheet can keep them. */
  changeDraft(changes: Partial<SaleDraft>): void;
  changeLines(update: (lines: SaleDraft['lines']) => SaleDraft['lines']): void;
  saveSale(): Promise<void>;
}

export function useSaleForm({ buildInitialDraft, editedSale, buildMutation, onSaved }: SaleFormOptions): SaleForm {
  const { clock, createId } = useServices();
  const { sync } = useSignedInAccount();
  const saveMutation = useSaveMutation();
  const showToast = useShowToast();
  const [initialDraft] = useState(buildInitialDraft);
  const [draft, setDraft] = useState(initialDraft);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const hasNewCustomer = draft.customer !== null && !('id' in draft.customer);
  const { allowLeaving } = useLeaveGuard(draft !== initialDraft && (draft.lines.length > 0 || hasNewCustomer));
  const errors = validateDraft(draft, calculateKeptPaidCents(draft, editedSale));
  // A missing customer or product is an error only once she tries to save.
  const showsErrors = isSubmitted || (draft.customer !== null && draft.lines.length > 0);

  async function saveSale(): Promise<void> {
    setIsSubmitted(true);
    // The part with the error may be scrolled out of view.
    const [firstError] = Object.values(errors);
    if (firstError) return showToast({ message: firstError, isError: true });

    const { collections } = sync.store.getState();
    if (!(await saveMutation(buildMutation(draft, { collections, clock, createId })))) return;
    allowLeaving();
    onSaved(draft);
  }

  return {
    draft,
    editedSale,
    errors: showsErrors ? errors : {},
    changeDraft: (changes) => setDraft((current) => ({ ...current, ...changes })),
    changeLines: (update) => setDraft((current) => ({ ...current, lines: update(current.lines) })),
    saveSale,
  };
}
