import { resizePhoto } from '@freguesia/mobile/adapters/photoResizing';
import type { ResizedPhoto } from '@freguesia/mobile/lib/services';

function openFileChooser(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** Stands in for the camera and the photo library with the browser's file chooser and a canvas. */
export async function choosePhotoFile(): Promise<ResizedPhoto | null> {
  const file = await openFileChooser();
  if (!file) return null;

  const bitmap = await createImageBitmap(file);
  return resizePhoto(bitmap, async ({ width, height }, quality) => {
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
    return {
      uri: URL.createObjectURL(blob),
      byteCount: blob.size,
      readBytes: async () => new Uint8Array(await blob.arrayBuffer()),
    };
  });
}
