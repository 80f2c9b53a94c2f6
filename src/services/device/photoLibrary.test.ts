import { downloadFile, unlink } from '@dr.pogodin/react-native-fs';
import { Asset, requestPermissionsAsync, type PermissionResponse } from 'expo-media-library';
import { photoLibrary } from './photoLibrary';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  downloadFile: jest.fn(),
  exists: async () => true,
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
}));

const IMAGE_URL = 'https://images.example/photo.png?format=pjpg';

function setPermission(granted: boolean) {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted } as PermissionResponse);
}

function setResponse(statusCode: number, headers: Record<string, string>) {
  const promise = Promise.resolve({ jobId: 1, bytesWritten: 100, statusCode, headers });
  jest.mocked(downloadFile).mockReturnValue({ jobId: 1, promise });
}

beforeEach(() => {
  jest.resetAllMocks();
  setPermission(true);
  setResponse(200, { 'Content-Type': 'image/jpeg' });
});

it('requests write-only permission', async () => {
  await photoLibrary.saveImage(IMAGE_URL);

  expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
});

it('downloads nothing when permission is denied', async () => {
  setPermission(false);

  await expect(photoLibrary.saveImage(IMAGE_URL)).resolves.toBe('denied');

  expect(downloadFile).not.toHaveBeenCalled();
});

it.each([
  ['Content-Type', 'image/jpeg', /\.jpg$/],
  ['content-type', 'image/gif', /\.gif$/],
  ['Content-Type', 'Image/WebP; charset=binary', /\.webp$/],
])('takes the extension from the header %s: %s', async (name, value, expectedPattern) => {
  setResponse(200, { [name]: value });

  await photoLibrary.saveImage(IMAGE_URL);

  expect(Asset.create).toHaveBeenCalledWith(expect.stringMatching(expectedPattern));
});

it.each([
  [404, 'image/png', 'HTTP 404'],
  [200, 'text/html', 'unsupported type "text/html"'],
])('saves nothing for status %i with type %s', async (statusCode, contentType, expectedMessage) => {
  setResponse(statusCode, { 'Content-Type': contentType });

  await expect(photoLibrary.saveImage(IMAGE_URL)).rejects.toThrow(expectedMessage);

  expect(Asset.create).not.toHaveBeenCalled();
});

it('deletes the download after saving', async () => {
  await expect(photoLibrary.saveImage(IMAGE_URL)).resolves.toBe('saved');

  expect(unlink).toHaveBeenCalledWith('/cache/image-download');
});

it('deletes the download when the photo library rejects it', async () => {
  jest.mocked(Asset.create).mockRejectedValue(new Error('Storage is full'));

  await expect(photoLibrary.saveImage(IMAGE_URL)).rejects.toThrow('Storage is full');

  expect(unlink).toHaveBeenCalledWith('/cache/image-download');
});
