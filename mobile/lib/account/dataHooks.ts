import type { Account } from '@freguesia/domain/documents/account';
import { ACCOUNT_DOCUMENT_ID } from '@freguesia/domain/documents/collections';
import type { Customer } from '@freguesia/domain/documents/customer';
import type { Sale } from '@freguesia/domain/documents/sale';
import { buildStoreUrl } from '@freguesia/domain/storeUrls';
import { selectCatalog, type Catalog } from '../selectors/catalogSelectors';
import { findCustomer } from '../selectors/customerSelectors';
import { selectCustomerSales } from '../selectors/saleSelectors';
import { useServices } from '../servicesContext';
import { useCollection, useSignedInAccount, useSyncState } from './syncHooks';

export function useAccount(): Account {
  const account = useCollection('account').get(ACCOUNT_DOCUMENT_ID);
  if (!account || account.status === 'deleted') throw new Error('useAccount was called without an account document');
  return account;
}

export function useStoreUrl(): string {
  return buildStoreUrl(useServices().settings.storeBaseUrl, useAccount().storeSlug);
}

export function useCatalog(): Catalog {
  const { mediaStore } = useSignedInAccount();
  return useSyncState(({ collections }) => selectCatalog(collections, mediaStore));
}

/** Follows merges. Returns null for a deleted or unknown customer. */
export function useCustomer(customerId: string): Customer | null {
  return useSyncState(({ collections }) => findCustomer(collections, customerId));
}

/** Newest first, opening balances included. */
export function useCustomerSales(customerId: string): readonly Sale[] {
  return useSyncState(({ collections }) => selectCustomerSales(collections, customerId));
}
