import type { Collections } from '@freguesia/domain/documents/collections';
import type { Customer } from '@freguesia/domain/documents/customer';
import type { Sale } from '@freguesia/domain/documents/sale';
import { useState } from 'react';
import { useCatalog } from '../account/dataHooks';
import { useSyncState } from '../account/syncHooks';
import { useSaveMutation } from '../account/useSaveMutation';
import { findLiveDocument } from '../selectors/liveDocuments';
import { selectCustomerSales } from '../selectors/saleSelectors';
import type { CustomerDetails } from './customerFormSchema';
import { buildMergeMutations, mergeCustomerDetails } from './customerMerge';

interface MergeCandidate {
  customer: Customer;
  sales: readonly Sale[];
}

interface CustomerMerge {
  /** The one with more sales is first, and is the default target. */
  candidates: MergeCandidate[];
  targetId: string;
  setTargetId(customerId: string): void;
  /** The target's details after the merge. */
  details: CustomerDetails;
  saveMerge(): Promise<void>;
}

function listCandidates(collections: Collections, customerIds: readonly string[]): MergeCandidate[] {
  return customerIds
    .flatMap((customerId) => findLiveDocument(collections.customers, customerId) ?? [])
    .map((customer) => ({ customer, sales: selectCustomerSales(collections, customer.id) }))
    .sort((left, right) => right.sales.length - left.sales.length);
}

/** Returns null when another phone has deleted or merged either customer. */
export function useCustomerMerge(customerIds: readonly [string, string], onSaved: () => void): CustomerMerge | null {
  const catalog = useCatalog();
  const saveMutation = useSaveMutation();
  const [selectedId, setTargetId] = useState<string | null>(null);
  const liveCollections = useSyncState((state) => state.collections);
  // Fixed on submit, so that the closing sheet still shows both customers.
  const [submittedCollections, setSubmittedCollections] = useState<Collections | null>(null);
  const collections = submittedCollections ?? liveCollections;

  const candidates = listCandidates(collections, customerIds);
  const [first, second] = candidates.map((candidate) => candidate.customer);
  if (!first || !second) return null;
  const pair = selectedId === second.id ? { target: second, source: first } : { target: first, source: second };

  async function saveMerge(): Promise<void> {
    setSubmittedCollections(collections);
    const drafts = buildMergeMutations(collections, catalog, pair);
    if (await saveMutation(drafts, { successMessage: 'Agora é um cadastro só' })) onSaved();
    else setSubmittedCollections(null);
  }

  const details = mergeCustomerDetails(pair.target, pair.source);
  return { candidates, targetId: pair.target.id, setTargetId, details, saveMerge };
}
