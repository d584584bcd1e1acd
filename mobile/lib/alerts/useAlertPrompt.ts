import { useEffect, useState } from 'react';
import { useAccount, useCatalog } from '../account/dataHooks';
import { useSyncState } from '../account/syncHooks';
import { useServices } from '../servicesContext';
import { useToday } from '../useToday';
import { hasAlertEvents } from './alertEvents';
import { useAlertPermission } from './useAlertPermission';

/** The permission belongs to the phone, so her answer is stored there and not in the account. */
const DISMISSED_STORAGE_KEY = 'alerts/promptDismissed';

interface AlertPrompt {
  isVisible: boolean;
  requestPermission(): Promise<void>;
  dismissPrompt(): void;
}

/** The prompt shows from the first event that would alert until she answers or dismisses it. */
export function useAlertPrompt(): AlertPrompt {
  const { storage } = useServices();
  const { permission, requestPermission } = useAlertPermission();
  const source = {
    collections: useSyncState((state) => state.collections),
    catalog: useCatalog(),
    toggles: useAccount(),
  };
  const today = useToday();
  const [isDismissed, setIsDismissed] = useState(true);

  useEffect(() => {
    storage.getItem(DISMISSED_STORAGE_KEY).then(
      (value) => setIsDismissed(value !== null),
      () => setIsDismissed(false),
    );
  }, [storage]);

  function dismissPrompt(): void {
    setIsDismissed(true);
    // If this write fails, the prompt shows again at the next start.
    storage.setItem(DISMISSED_STORAGE_KEY, 'true').catch(() => undefined);
  }

  const isVisible = permission === 'undetermined' && !isDismissed && hasAlertEvents({ ...source, today });
  return { isVisible, requestPermission, dismissPrompt };
}
