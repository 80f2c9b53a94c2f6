import { CachesDirectoryPath, downloadFile, mkdir, moveFile } from '@dr.pogodin/react-native-fs';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import pLimit from 'p-limit';
import type { PhotoLibrary } from '../../types/services';
import { deleteIfPresent } from './deleteIfPresent';

const DOWNLOAD_DIRECTORY = `${CachesDirectoryPath}/image-download`;

const EXTENSIONS_BY_MIME_TYPE = new Map([
  ['image/jpeg', 'jpg'],
  ['image/jpg', 'jpg'],
  ['image/png', 'png'],
  ['image/gif', 'gif'],
  ['image/webp', 'webp'],
  ['image/avif', 'avif'],
  ['image/heic', 'heic'],
]);

const runExclusively = pLimit(1);

function getMimeType(headers: Record<string, string> = {}): string {
  const contentType = new Headers(headers).get('content-type') ?? '';
  return contentType.replace(/;.*/, '').trim().toLowerCase();
}

/** Resolves to the path of the file, whose extension tells the photo library its format. */
async function downloadImage(url: string): Promise<string> {
  const downloadPath = `${DOWNLOAD_DIRECTORY}/wallflower-${Date.now()}`;
  const { statusCode, headers } = await downloadFile({
    fromUrl: url,
    toFile: downloadPath,
    headers: { Accept: 'image/*' },
  }).promise;
  if (statusCode !== 200) throw new Error(`Download of ${url} returned HTTP ${statusCode}`);

  // The URL's extension is unreliable, because preview URLs convert the format.
  const mimeType = getMimeType(headers);
  const extension = EXTENSIONS_BY_MIME_TYPE.get(mimeType);
  if (!extension) throw new Error(`Download of ${url} has unsupported type "${mimeType}"`);

  const imagePath = `${downloadPath}.${extension}`;
  await moveFile(downloadPath, imagePath);
  return imagePath;
}

async function createAssetFromUrl(url: string): Promise<void> {
  await mkdir(DOWNLOAD_DIRECTORY);
  try {
    await Asset.create(`file://${await downloadImage(url)}`);
  } finally {
    await deleteIfPresent(DOWNLOAD_DIRECTORY);
  }
}

export const photoLibrary: PhotoLibrary = {
  async saveImage(url) {
    const isWriteOnly = true;
    const { granted } = await requestPermissionsAsync(isWriteOnly);
    if (!granted) return 'denied';
    await runExclusively(() => createAssetFromUrl(url));
    return 'saved';
  },
};
