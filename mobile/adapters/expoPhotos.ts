import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { PhotoService, ResizedPhoto } from '../lib/services';
import { resizePhoto } from './photoResizing';

/** Each JPEG is encoded from decoded pixels, so it holds none of the source's EXIF data, such as its location. */
async function resizePickedPhoto(result: ImagePickerResult): Promise<ResizedPhoto | null> {
  const asset = result.assets?.[0];
  if (!asset) return null;

  const sourceContext = ImageManipulator.manipulate(asset.uri);
  // The picker's own width and height can be 0. The decoded image has the true, upright size.
  const sourceImage = await sourceContext.renderAsync();
  try {
    return await resizePhoto(sourceImage, async (size, quality) => {
      const image = await ImageManipulator.manipulate(sourceImage).resize(size).renderAsync();
      const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      const file = new File(uri);
      return { uri, byteCount: file.size, readBytes: () => file.bytes() };
    });
  } finally {
    // A decoded camera photo takes about 50 MB of native memory.
    sourceImage.release();
    sourceContext.release();
  }
}

/** Returns null when a permission is denied. */
async function launchCamera(): Promise<ImagePickerResult | null> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) return null;
  try {
    return await launchCameraAsync({ mediaTypes: 'images' });
  } catch (error) {
    // On Android 9 and older, the launch itself also asks for the storage permission.
    if ((error as { code?: string }).code === 'ERR_USER_REJECTED_PERMISSIONS') return null;
    throw error;
  }
}

export const expoPhotos: PhotoService = {
  async pickPhoto(source) {
    // The system's photo picker needs no permission.
    const result = source === 'camera' ? await launchCamera() : await launchImageLibraryAsync({ mediaTypes: 'images' });
    if (!result) return { status: 'denied' };
    const photo = await resizePickedPhoto(result);
    return photo ? { status: 'picked', photo } : { status: 'cancelled' };
  },
  async recoverPendingPhoto() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? resizePickedPhoto(result) : null;
  },
};
