import { useMemo, useState } from 'react';
import { useCollection } from '../account/syncHooks';
import { findExistingContactIds, type ContactCandidate } from './contactCandidates';

export interface ContactSelection {
  /** Never includes a customer, so that retrying an interrupted import creates only the rest. */
  selectedCandidates: ContactCandidate[];
  isCustomer(candidate: ContactCandidate): boolean;
  isSelected(candidate: ContactCandidate): boolean;
  setSelected(candidates: readonly ContactCandidate[], shouldSelect: boolean): void;
}

export function useContactSelection(candidates: readonly ContactCandidate[]): ContactSelection {
  const customers = useCollection('customers');
  const existingIds = useMemo(() => findExistingContactIds({ customers }, candidates), [customers, candidates]);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());

  function isSelected({ contactId }: ContactCandidate): boolean {
    return selectedIds.has(contactId) && !existingIds.has(contactId);
  }

  function setSelected(changedCandidates: readonly ContactCandidate[], shouldSelect: boolean): void {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      for (const { contactId } of changedCandidates) {
        if (shouldSelect) nextIds.add(contactId);
        else nextIds.delete(contactId);
      }
      return nextIds;
    });
  }

  return {
    selectedCandidates: candidates.filter(isSelected),
    isCustomer: ({ contactId }) => existingIds.has(contactId),
    isSelected,
    setSelected,
  };
}
