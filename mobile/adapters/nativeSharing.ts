import { setStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking, Share } from 'react-native';
import { runWithTimeout } from '../lib/runWithTimeout';
import type { SharingService } from '../lib/services';

const DOWNLOAD_TIMEOUT_MS = 20_000;

export const nativeSharing: SharingService = {
  // `canOpenURL` is not asked first: on Android 11 and later it is false even for `tel:`.
  openUrl: (url) => Linking.openURL(url),
  async shareText(text) {
    await Share.share({ message: text });
  },
  async sharePhoto(photoUrl) {
    const download = File.downloadFileAsync(photoUrl, new File(Paths.cache, 'produto.jpg'), { idempotent: true });
    const file = await runWithTimeout(download, DOWNLOAD_TIMEOUT_MS);
    await shareAsync(file.uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' });
  },
  async shareTextFile({ fileName, mimeType, text }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
  async copyText(text) {
    await setStringAsync(text);
  },
};
