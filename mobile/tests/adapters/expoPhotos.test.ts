import * as ImagePicker from 'expo-image-picker';
import { expoPhotos } from '../../adapters/expoPhotos';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 1000 })) }));
jest.mock('expo-image-manipulator', () => {
  const createContext = ({ width, height }) => ({
    resize: createContext,
    release() {},
    renderAsync: async () => ({
      width,
      height,
      release() {},
      saveAsync: async ({ format }) => ({ uri: `file:///${width}x${height}.${format}` }),
    }),
  });
  return {
    ImageManipulator: { manipulate: () => createContext({ width: 3000, height: 4000 }) },
    SaveFormat: { JPEG: 'jpeg' },
  };
});

const picker = jest.mocked(ImagePicker);
const PICKER_RESULT = { canceled: false, assets: [{ uri: 'file:///original.heic', width: 0, height: 0 }] };
const EXPECTED_PHOTO = { fullSize: { uri: 'file:///810x1080.jpeg' }, thumbnail: { uri: 'file:///300x400.jpeg' } };

test('pickPhoto returns resized JPEG files instead of the original', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(PICKER_RESULT);

  expect(await expoPhotos.pickPhoto('library')).toMatchObject({ status: 'picked', photo: EXPECTED_PHOTO });
});

test('pickPhoto returns cancelled when the camera is closed', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await expoPhotos.pickPhoto('camera')).toEqual({ status: 'cancelled' });
});

test('pickPhoto returns denied without the camera permission', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await expoPhotos.pickPhoto('camera')).toEqual({ status: 'denied' });
});

test('pickPhoto returns denied when the launch is refused the storage permission', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await expoPhotos.pickPhoto('camera')).toEqual({ status: 'denied' });
});

test('recoverPendingPhoto resizes the pending result', async () => {
  picker.getPendingResultAsync.mockResolvedValue(PICKER_RESULT);

  expect(await expoPhotos.recoverPendingPhoto()).toMatchObject(EXPECTED_PHOTO);
});

test.each([null, { code: 'ERR_FAILED' }])('recoverPendingPhoto returns null for the result %j', async (result) => {
  picker.getPendingResultAsync.mockResolvedValue(result);

  expect(await expoPhotos.recoverPendingPhoto()).toBeNull();
});
