import { jest } from '@jest/globals';

const picker = {
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
};

/** Gives an address that tells what was done to the picture. */
const manipulate = (uri) => {
  const result = { uri, width: 1, height: 1 };
  return {
    resize: (size) => Object.assign(result, size, { uri: `${uri} ${Object.entries(size)}` }),
    renderAsync: async () => ({ saveAsync: async () => result, release: () => {} }),
    release: () => {},
  };
};

jest.unstable_mockModule('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.unstable_mockModule('expo-image-picker', () => picker);
jest.unstable_mockModule('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate },
  SaveFormat: {},
}));
const { mayOfferCamera, pickPhoto } = await import('../services/device/photoPicker.js');

test('with the camera denied, the library still gives a resized photo and its own time', async () => {
  picker.getCameraPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: true });
  expect(await mayOfferCamera()).toBe(true);

  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  picker.getCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  expect(await pickPhoto('camera')).toEqual({ problem: 'denied' });
  expect(await mayOfferCamera()).toBe(false);
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();

  const exif = { DateTimeOriginal: '2026:12:05 07:30:00', GPSLatitude: 0, GPSLongitude: 0 };
  picker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'fish', width: 3024, height: 4032, exif }],
  });
  expect(await pickPhoto('library')).toEqual({
    takenAtMs: Date.parse('2026-12-05T12:30Z'),
    position: null,
    uris: { full: 'fish height,1600', thumbnail: 'fish height,1600 height,320' },
  });
});

test('backing out is told apart from a picture that cannot be read', async () => {
  picker.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true });
  expect(await pickPhoto('library')).toEqual({ problem: 'cancelled' });
  picker.launchImageLibraryAsync.mockRejectedValueOnce(new Error('Failed to read picked image'));
  expect(await pickPhoto('library')).toEqual({ problem: 'unreadable' });
});
