import { MAX_PHOTO_BYTES } from '@freguesia/domain/limits';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { resizePhoto, type EncodeJpeg } from './photoResizing';

/** Each file's `uri` is its size in pixels. */
function createEncoder(bytesPerPixel: number): EncodeJpeg {
  return async ({ width, height }) => ({
    uri: `${width}x${height}`,
    byteCount: width * height * bytesPerPixel,
    readBytes: async () => new Uint8Array(),
  });
}

test('resizePhoto keeps the aspect ratio in the photo and its thumbnail', async () => {
  const photo = await resizePhoto({ width: 3000, height: 4000 }, createEncoder(0.1));

  assert.deepEqual([photo.fullSize.uri, photo.thumbnail.uri], ['810x1080', '300x400']);
});

test('resizePhoto does not enlarge a small photo', async () => {
  const photo = await resizePhoto({ width: 320, height: 200 }, createEncoder(0.1));

  assert.equal(photo.fullSize.uri, '320x200');
});

test('resizePhoto shrinks a detailed photo until it is under MAX_PHOTO_BYTES', async () => {
  const photo = await resizePhoto({ width: 4000, height: 4000 }, createEncoder(0.5));

  assert.equal(photo.fullSize.uri, '640x640');
});

test('resizePhoto rejects when no encoding is under MAX_PHOTO_BYTES', async () => {
  await assert.rejects(resizePhoto({ width: 1, height: 1 }, createEncoder(MAX_PHOTO_BYTES)), RangeError);
});
