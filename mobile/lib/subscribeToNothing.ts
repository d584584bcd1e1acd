import type { Unsubscribe } from './services';

/** The `subscribe` argument of `useSyncExternalStore` while there is no store to follow. */
export function subscribeToNothing(): Unsubscribe {
  return () => undefined;
}
