import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { isTombstone } from '@freguesia/domain/documents/tombstone';
import { buildThumbnailKey } from '@freguesia/domain/storeUrls';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { AccountData } from '../demo/accountData';
import { seedDocuments } from './seedDocuments';

const DEMO_PHOTO_DIRECTORY = path.resolve(__dirname, '../public/demo-photos');

/** Writes the media documents of each of `ownProducts` whose `photoKey` names a demo photo. */
export function seedPhotos(
  accountReference: DocumentReference,
  ownProducts: AccountData['ownProducts'],
): Promise<void> {
  const photoKeys = new Set(ownProducts.flatMap((product) => (isTombstone(product) ? [] : (product.photoKey ?? []))));
  const mediaDocuments = [...photoKeys].flatMap((photoKey) => {
    const photoPath = path.join(DEMO_PHOTO_DIRECTORY, `${photoKey}.jpg`);
    if (!existsSync(photoPath)) return [];
    // A demo photo is small enough to be its own thumbnail.
    const bytes = readFileSync(photoPath);
    return [photoKey, buildThumbnailKey(photoKey)].map((id) => ({ id, bytes }));
  });
  return seedDocuments(accountReference.collection('media'), mediaDocuments);
}
