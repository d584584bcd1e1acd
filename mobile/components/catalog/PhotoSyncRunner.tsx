import { useEffect } from 'react';
import { usePhotoSync } from '../../lib/catalog/photoHooks';

/** Keeps uploading unsent photos and removing unused ones, whichever screen is open. */
export function PhotoSyncRunner(): null {
  const { uploads, removals } = usePhotoSync();
  useEffect(() => uploads.start(), [uploads]);
  useEffect(() => removals.start(), [removals]);
  return null;
}
