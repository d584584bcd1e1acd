import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking, Share } from 'react-native';
import { nativeSharing } from '../../adapters/nativeSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('openUrl rejects when no app opens the URL', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('no activity'));

  await expect(nativeSharing.openUrl('tel:+5511976540100')).rejects.toThrow('no activity');
});

test('shareText sends the text as the message, the only field that Android shares', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await nativeSharing.shareText('Oi!');

  expect(shareSpy).toHaveBeenCalledWith({ message: 'Oi!' });
});

test('shareTextFile replaces an earlier file of the same name', async () => {
  const file = { fileName: 'clientes.csv', mimeType: 'text/csv' };
  await nativeSharing.shareTextFile({ ...file, text: 'Nome\nAna\nBia' });

  await nativeSharing.shareTextFile({ ...file, text: 'Nome\nCida' });

  const [sharedUri] = jest.mocked(shareAsync).mock.lastCall;
  expect(await new File(sharedUri).text()).toBe('Nome\nCida');
});

test('sharePhoto shares the downloaded file as an image', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => destination);

  await nativeSharing.sharePhoto('https://example.com/photo.jpg');

  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^file:.*\.jpg$/),
    expect.objectContaining({ mimeType: 'image/jpeg' }),
  );
});

test('sharePhoto rejects when the download fails', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error('status 404'));

  await expect(nativeSharing.sharePhoto('https://example.com/photo.jpg')).rejects.toThrow('status 404');
});
