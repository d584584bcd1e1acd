import { groupBy, splitIntoChunks } from '@freguesia/domain/arrays';
import type { Customer } from '@freguesia/domain/documents/customer';
import { MAX_NOTES_LENGTH, MAX_WRITES_PER_MUTATION } from '@freguesia/domain/limits';
import { formatCount, truncateText } from '@freguesia/domain/text';
import type { Services } from '../services';
import type { MutationDraft } from '../sync/syncState';
import type { ContactCandidate } from './contactCandidates';
import { mergeCustomerDetails } from './customerMerge';
import { buildCreateCustomerWrite } from './customerMutations';

/** Contacts that share a phone become one customer, and so do identical contacts without a phone. */
export function buildImportedCustomers(
  candidates: readonly ContactCandidate[],
  { clock, createId }: Pick<Services, 'clock' | 'createId'>,
): Customer[] {
  const candidatesByPerson = groupBy(candidates, ({ details, searchText }) => details.phone ?? searchText);
  return Array.from(candidatesByPerson.values(), (duplicates) => {
    const details = duplicates.map((candidate) => candidate.details).reduce(mergeCustomerDetails);
    const notes = details.notes && truncateText(details.notes, MAX_NOTES_LENGTH);
    return { ...details, notes, id: createId(), createdAt: clock.now() };
  });
}

/** Each write creates one customer. */
export function buildImportMutations(customers: readonly Customer[]): MutationDraft[] {
  return splitIntoChunks(customers, MAX_WRITES_PER_MUTATION).map((chunk) => ({
    description: `Trazer ${formatCount(chunk.length, 'cliente', 'clientes')} da agenda`,
    writes: chunk.map(buildCreateCustomerWrite),
  }));
}
