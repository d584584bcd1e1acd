import type { Customer } from '@freguesia/domain/documents/customer';
import { useRef, useState } from 'react';
import { describeSaveError } from '../account/failureMessages';
import { useSignedInAccount } from '../account/syncHooks';
import { useServices } from '../servicesContext';
import type { ContactCandidate } from './contactCandidates';
import { buildImportedCustomers, buildImportMutations } from './contactImport';

type ImportState =
  | { status: 'idle' }
  | { status: 'saving'; savedCount: number; totalCount: number }
  | { status: 'failed'; message: string }
  | { status: 'done'; customerIds: readonly string[]; duplicateCount: number };

interface ContactImport {
  importState: ImportState;
  importContacts(candidates: readonly ContactCandidate[]): Promise<void>;
}

function yieldToRenderer(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Queues the customers on the phone one mutation at a time, so it needs no connection. */
export function useContactImport(): ContactImport {
  const services = useServices();
  const { sync } = useSignedInAccount();
  const [importState, setImportState] = useState<ImportState>({ status: 'idle' });
  // Kept across attempts, so that the summary includes what was saved before a failure.
  const savedCustomerIds = useRef<string[]>([]);

  async function saveCustomers(customers: readonly Customer[]): Promise<void> {
    let savedCount = 0;
    for (const draft of buildImportMutations(customers)) {
      setImportState({ status: 'saving', savedCount, totalCount: customers.length });
      await yieldToRenderer();
      await sync.enqueueMutation(draft);
      savedCustomerIds.current.push(...draft.writes.map((write) => write.documentId));
      savedCount += draft.writes.length;
    }
  }

  async function importContacts(candidates: readonly ContactCandidate[]): Promise<void> {
    const customers = buildImportedCustomers(candidates, services);
    try {
      await saveCustomers(customers);
      services.device.playSuccessHaptic();
      const duplicateCount = candidates.length - customers.length;
      setImportState({ status: 'done', customerIds: savedCustomerIds.current, duplicateCount });
    } catch (error) {
      setImportState({ status: 'failed', message: describeSaveError(error) });
    }
  }

  return { importState, importContacts };
}
