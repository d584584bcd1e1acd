import { useRequireConnection } from '../account/syncHooks';
import { useSharing } from '../useSharing';

/** Returns an action that downloads the photo and sends it as a file. */
export function useSharePhoto(): (photoUrl: string) => Promise<void> {
  const { sharePhoto } = useSharing();
  const requireConnection = useRequireConnection();

  return async (photoUrl) => {
    if (requireConnection()) await sharePhoto(photoUrl);
  };
}
