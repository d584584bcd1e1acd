import { z } from 'zod';
import type { KeyValueStorage, MediaFile, ResizedPhoto } from '../services';
import { buildKeyPrefix } from '../sync/storageKeys';

/** Keeps the bytes of each product's unsent photo, since the picker's files are in a cache that the system clears. */
interface UnsentPhotoStorage {
  savePhoto(productRef: string, photo: ResizedPhoto): Promise<void>;
  removePhoto(productRef: string): Promise<void>;
  /** Returns the readable photos by `productRef`. */
  loadPhotos(): Promise<Map<string, ResizedPhoto>>;
}

async function encodeFile(file: MediaFile): Promise<string> {
  return btoa(Array.from(await file.readBytes(), (byte) => String.fromCharCode(byte)).join(''));
}

function decodeFile(base64: string): MediaFile {
  return {
    uri: `data:image/jpeg;base64,${base64}`,
    readBytes: async () => Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)),
  };
}

const storedFileSchema = z.string().transform(decodeFile);
const storedPhotoSchema = z.object({ fullSize: storedFileSchema, thumbnail: storedFileSchema });

/** No method rejects: without storage, an unsent photo still lasts until the app is closed. */
export function createUnsentPhotoStorage(storage: KeyValueStorage, accountId: string): UnsentPhotoStorage {
  const keyPrefix = `${buildKeyPrefix(accountId, 'photos')}unsent/`;
  let lastOperation = Promise.resolve();

  /** Operations run in order, so that a slow save cannot restore a photo that was removed after it. */
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation).catch(() => undefined);
    return lastOperation;
  }

  return {
    savePhoto: (productRef, { fullSize, thumbnail }) =>
      enqueueOperation(async () => {
        const storedPhoto = { fullSize: await encodeFile(fullSize), thumbnail: await encodeFile(thumbnail) };
        await storage.setItem(keyPrefix + productRef, JSON.stringify(storedPhoto));
      }),
    removePhoto: (productRef) => enqueueOperation(() => storage.removeItem(keyPrefix + productRef)),
    async loadPhotos() {
      const photos = new Map<string, ResizedPhoto>();
      async function loadPhoto(key: string): Promise<void> {
        const json = await storage.getItem(key);
        if (json) photos.set(key.slice(keyPrefix.length), storedPhotoSchema.parse(JSON.parse(json)));
      }
      await enqueueOperation(async () => {
        const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
        await Promise.allSettled(keys.map(loadPhoto));
      });
      return photos;
    },
  };
}
