import { useAccount, useCatalog } from '../../lib/account/dataHooks';
import { useSyncState } from '../../lib/account/syncHooks';
import { listSetupSteps } from '../../lib/today/setupSteps';

/** Returns no steps once the checklist is complete or dismissed. */
export function useSetupSteps(): ReturnType<typeof listSetupSteps> {
  const collections = useSyncState((state) => state.collections);
  return listSetupSteps(useAccount(), collections, useCatalog());
}
