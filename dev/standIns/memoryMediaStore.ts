import { buildThumbnailKey } from '@freguesia/domain/storeUrls';
import type { MediaFile, MediaStore, ResizedPhoto } from '@freguesia/mobile/lib/services';
import type { FailureInjector } from './failureInjector';
import type { MemoryNetwork } from './memoryNetwork';

const THUMBNAIL_SUFFIX = buildThumbnailKey('');
const EMPTY_JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

/** Returns a picked photo that displays as one of the demo photos. */
export function createDemoPhoto(photoBaseUrl: string): ResizedPhoto {
  const file: MediaFile = { uri: `${photoBaseUrl}/candle.jpg`, readBytes: async () => EMPTY_JPEG_BYTES };
  return { fullSize: file, thumbnail: file };
}

/** A key that was never stored resolves to the demo photo of that name. */
export function createMemoryMediaStore(
  photoBaseUrl: string,
  network: MemoryNetwork,
  failures: FailureInjector,
): MediaStore & { listKeys(): string[] } {
  const urisByKey = new Map<string, string>();
  return {
    async put(key, file) {
      network.throwIfOffline();
      failures.throwIfFailing('upload');
      if (urisByKey.has(key)) throw new Error(`key ${key} is already stored, and media is immutable`);
      urisByKey.set(key, file.uri);
      return file.uri;
    },
    url: (key) => urisByKey.get(key) ?? `${photoBaseUrl}/${key.replace(THUMBNAIL_SUFFIX, '')}.jpg`,
    async remove(key) {
      network.throwIfOffline();
      urisByKey.delete(key);
    },
    listKeys: () => [...urisByKey.keys()],
  };
}
