import type { Network } from '@freguesia/domain/documents/catalog';
import type { Collections } from '@freguesia/domain/documents/collections';
import type { DocumentCache } from './documentCache';
import { fetchRemainingPages, type PagedLoad } from './pagedLoad';
import { createRetryingTask, type RetryingTask } from './retryingTask';
import type { SyncContext } from './syncContext';

/** Returns the networks with an enabled link whose cached products are not those of their `catalogVersion`. */
export function listOutdatedNetworks({ networks, networkLinks }: Collections, cache: DocumentCache): Network[] {
  return [...networks.values()].filter(
    ({ id, catalogVersion }) =>
      networkLinks.get(id)?.enabled && cache.getCursor(`networkProducts/${id}`)?.catalogVersion !== catalogVersion,
  );
}

export function listLoadingNetworkIds(collections: Collections, cache: DocumentCache): string[] {
  return listOutdatedNetworks(collections, cache)
    .map(({ id }) => id)
    .filter((id) => !cache.getCursor(`networkProducts/${id}`));
}

/** Returns the task that fetches the changed products of one outdated network in each run. */
export function createCatalogTask(context: SyncContext, getCollections: () => Collections): RetryingTask {
  const { cache, stopSignal } = context;
  const unfinishedLoads = new WeakMap<Network, PagedLoad>();

  async function loadOutdatedCatalog(): Promise<void> {
    const [network] = listOutdatedNetworks(getCollections(), cache);
    if (!network) return;

    // An import writes its products before the network, so the network's time is a cursor that needs no overlap.
    const cursorName = `networkProducts/${network.id}` as const;
    const updatedAtMicros = cache.collections.networks.getEntry(network.id)?.updatedAtMicros ?? 0;
    const load = unfinishedLoads.get(network) ?? {
      source: { collection: 'networkProducts', networkId: network.id },
      sinceMicros: (cache.getCursor(cursorName)?.updatedAtMicros ?? 0) + 1,
      entries: [],
    };
    unfinishedLoads.set(network, load);
    await fetchRemainingPages(context, load);
    unfinishedLoads.delete(network);
    context.putEntries('networkProducts', load.entries);
    cache.setCursor(cursorName, { updatedAtMicros, catalogVersion: network.catalogVersion });
  }

  return createRetryingTask({ run: loadOutdatedCatalog, onSettled: context.commitChanges, stopSignal });
}
