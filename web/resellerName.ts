import { getShortName } from '@freguesia/domain/personName';
import type { StoreProfile } from './storeApi';

export function formatStoreTitle(profile: StoreProfile): string {
  return `Loja de ${profile.displayName}`;
}

/** Returns the reseller's short name, or her whole display name when it has no letters. */
export function getResellerName(profile: StoreProfile): string {
  return getShortName(profile.displayName) || profile.displayName;
}
