import type { DemoOptions } from '@freguesia/dev/demo/accountData';
import { buildDemoPhotoBaseUrl, buildDevStoreBaseUrl, LOOPBACK_HOST } from '@freguesia/dev/devSettings';
import { buildStoreUrl } from '@freguesia/domain/storeUrls';

/** Returns the argument of the builders in dev/demo. */
export function getDemoOptions(): DemoOptions {
  return { now: Date.now(), photoBaseUrl: buildDemoPhotoBaseUrl(LOOPBACK_HOST) };
}

export function getStoreUrl(storeSlug: string): string {
  return buildStoreUrl(buildDevStoreBaseUrl(LOOPBACK_HOST), storeSlug);
}
