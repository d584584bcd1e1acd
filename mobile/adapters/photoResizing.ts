import { MAX_PHOTO_BYTES } from '@freguesia/domain/limits';
import type { MediaFile, ResizedPhoto } from '../lib/services';

export interface ImageSize {
  width: number;
  height: number;
}

/** Encodes one source image as a JPEG of `size` pixels. `quality` is in [0, 1]. */
export type EncodeJpeg = (size: ImageSize, quality: number) => Promise<MediaFile & { byteCount: number }>;

/** Tried in order, until the result is under `MAX_PHOTO_BYTES`. */
const FULL_SIZE_ENCODINGS = [
  { maxSidePx: 1080, quality: 0.8 },
  { maxSidePx: 900, quality: 0.65 },
  { maxSidePx: 640, quality: 0.5 },
];
const THUMBNAIL_ENCODING = { maxSidePx: 400, quality: 0.7 };

/** Scales `size` down, never up, so that its longer side is at most `maxSidePx`. */
function fitSize({ width, height }: ImageSize, maxSidePx: number): ImageSize {
  const scale = Math.min(1, maxSidePx / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

export async function resizePhoto(sourceSize: ImageSize, encodeJpeg: EncodeJpeg): Promise<ResizedPhoto> {
  const thumbnail = await encodeJpeg(fitSize(sourceSize, THUMBNAIL_ENCODING.maxSidePx), THUMBNAIL_ENCODING.quality);
  for (const { maxSidePx, quality } of FULL_SIZE_ENCODINGS) {
    const fullSize = await encodeJpeg(fitSize(sourceSize, maxSidePx), quality);
    if (fullSize.byteCount < MAX_PHOTO_BYTES) return { fullSize, thumbnail };
  }
  throw new RangeError(
    `no encoding of the ${sourceSize.width}x${sourceSize.height} photo is under ${MAX_PHOTO_BYTES} bytes`,
  );
}
